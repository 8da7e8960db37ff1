import type { UseQueryResult } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ImportAction, ImportPreview } from "@/api/generated/types.gen";
import {
	Banner,
	Button,
	ConfirmationSheet,
	FilterChips,
	PagedList,
	Screen,
	StackHeader,
	useBottomInset,
} from "@/components/ui";
import { spacing } from "@/theme";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";

/** The first one that has rows is listed at first. */
const ACTIONS: ImportAction[] = ["error", "invite", "update", "skip", "unchanged"];

type PreviewListProps = {
	query: UseQueryResult<ImportPreview>;
	preview: ImportPreview;
	fileRow: ReactNode;
	/** Present when the user chose the order. */
	onChangeDateOrder?(): void;
	onApply(): void;
};

export function PreviewList({
	query,
	preview,
	fileRow,
	onChangeDateOrder,
	onApply,
}: PreviewListProps): ReactElement {
	const { t } = useTranslation();
	const bottomInset = useBottomInset();
	const { counts } = preview;
	const options = ACTIONS.filter((value) => counts[value] > 0).map((value) => ({
		value,
		label: t(`imports.actions.${value}`),
		count: counts[value],
	}));
	const [chosenAction, setChosenAction] = useState<ImportAction>();
	const action =
		(options.find(({ value }) => value === chosenAction) ?? options[0])?.value ?? "invite";
	const [isConfirming, setIsConfirming] = useState(false);
	const writeCount = counts.invite + counts.update;
	const applyLabel = t("imports.preview.apply", { count: writeCount });
	const consequences = (["invite", "update", "error"] as const)
		.filter((kind) => counts[kind] > 0)
		.map((kind) => t(`imports.confirm.${kind}`, { count: counts[kind] }));

	return (
		<Screen header={<StackHeader title={t("imports.title")} />}>
			<PagedList
				query={query}
				items={preview.rows.filter((row) => row.action === action)}
				getKey={(row) => String(row.rowNumber)}
				renderItem={(row) => <PreviewRow row={row} />}
				emptyState={null}
				header={
					<>
						{fileRow}
						{writeCount === 0 && counts.error === 0 && (
							<Banner tone="success" icon={CircleCheck} message={t("imports.preview.upToDate")} />
						)}
						<PreviewSummary preview={preview} onChangeDateOrder={onChangeDateOrder} />
						<FilterChips<ImportAction>
							label={t("imports.preview.filter")}
							options={options}
							value={action}
							onChange={setChosenAction}
						/>
					</>
				}
			/>
			{writeCount > 0 && (
				<View style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>
					<Button
						label={applyLabel}
						isLoading={query.isFetching}
						onPress={() => setIsConfirming(true)}
					/>
				</View>
			)}
			<ConfirmationSheet
				isOpen={isConfirming}
				title={t("imports.confirm.title", { count: writeCount })}
				message={consequences.join(" ")}
				confirmLabel={t("imports.confirm.action")}
				onConfirm={onApply}
				onClose={() => setIsConfirming(false)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
