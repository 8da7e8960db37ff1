import { StackActions, useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportPreview } from "@/api/generated/types.gen";
import { Button, EmptyState, ProgressBar, Text, useAnnouncement } from "@/components/ui";

export function ImportProgressView({ progress }: { progress: number }): ReactElement {
	const { t } = useTranslation();
	const title = t("imports.progress.title");
	useAnnouncement(title);
	return (
		<EmptyState icon={FileUp} title={title} message={t("imports.progress.message")}>
			<ProgressBar progress={progress} label={title} />
			<Text variant="monoSmall" color="textMuted" align="center">
				{t("imports.progress.percent", { percent: Math.floor(progress * 100) })}
			</Text>
		</EmptyState>
	);
}

export function ImportResult({ counts }: Pick<ImportPreview, "counts">): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const title = t("imports.result.title");
	useAnnouncement(title);
	const outcomes = (["invite", "update", "error"] as const)
		.filter((kind) => counts[kind] > 0)
		.map((kind) => t(`imports.result.${kind}`, { count: counts[kind] }));

	return (
		<EmptyState icon={CircleCheck} tone="success" title={title} message={outcomes.join(" ")}>
			<Button size="compact" label={t("common.done")} onPress={() => navigation.goBack()} />
			{counts.invite > 0 && (
				<Button
					variant="secondary"
					size="compact"
					label={t("imports.result.invitations")}
					onPress={() => navigation.dispatch(StackActions.popTo("Invitations"))}
				/>
			)}
		</EmptyState>
	);
}
