import { StackActions, useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileUp from "lucide-react-native/icons/file-up";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportPreview } from "@/api/generated/types.gen";
import {
	Button,
	EmptyState,
	ListGroup,
	ListRow,
	ProgressBar,
	Text,
	useAnnouncement,
} from "@/components/ui";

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

const OUTCOMES = [
	{ action: "invite", icon: Mail, tone: "primary" },
	{ action: "update", icon: Pencil, tone: "neutral" },
	{ action: "error", icon: TriangleAlert, tone: "warning" },
] as const;

export function ImportResult({ counts }: Pick<ImportPreview, "counts">): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const title = t("imports.result.title");
	useAnnouncement(title);

	return (
		<>
			<EmptyState icon={CircleCheck} tone="success" title={title} />
			<ListGroup>
				{OUTCOMES.filter(({ action }) => counts[action] > 0).map(({ action, icon, tone }) => (
					<ListRow
						key={action}
						icon={icon}
						tone={tone}
						title={t(`imports.result.${action}`, { count: counts[action] })}
						subtitle={t(`imports.result.next.${action}`)}
					/>
				))}
			</ListGroup>
			<Button label={t("common.done")} onPress={() => navigation.goBack()} />
			{counts.invite > 0 && (
				<Button
					variant="secondary"
					label={t("imports.result.invitations")}
					onPress={() => navigation.dispatch(StackActions.popTo("Invitations"))}
				/>
			)}
		</>
	);
}
