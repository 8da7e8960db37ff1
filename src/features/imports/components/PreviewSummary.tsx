import CalendarDays from "lucide-react-native/icons/calendar-days";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportPreview } from "@/api/generated/types.gen";
import { Banner, Columns, LabelledValue, Panel, Text } from "@/components/ui";

const MAX_LISTED_NAMES = 30;
const NAME_LIST_PAIRS = [
	["newSites", "newRoles"],
	["ignoredColumns", "ignoredSheets"],
] as const;

type PreviewSummaryProps = { preview: ImportPreview; onChangeDateOrder?(): void };

export function PreviewSummary({ preview, onChangeDateOrder }: PreviewSummaryProps): ReactElement {
	const { t } = useTranslation();
	const { counts, dateOrder } = preview;
	const totals = {
		invite: counts.invite,
		update: counts.update,
		leftAlone: counts.unchanged + counts.skip,
	};

	function formatNames(names: string[]): string {
		const listedNames = names.slice(0, MAX_LISTED_NAMES).join(", ");
		const count = names.length - MAX_LISTED_NAMES;
		return count > 0 ? t("imports.preview.andMore", { names: listedNames, count }) : listedNames;
	}

	return (
		<>
			<Panel>
				<Columns>
					{(["invite", "update", "leftAlone"] as const).map((total) => (
						<View key={total} accessible>
							<Text variant="name" color={totals[total] > 0 ? "textPrimary" : "textMuted"}>
								{t("imports.preview.total", { total: totals[total] })}
							</Text>
							<Text variant="caption" color="textMuted">
								{t(`imports.actions.${total}`)}
							</Text>
						</View>
					))}
				</Columns>
				{NAME_LIST_PAIRS.map((pair) => pair.filter((list) => preview[list].length > 0))
					.filter((lists) => lists.length > 0)
					.map((lists) => (
						<Columns key={lists[0]}>
							{lists.map((list) => (
								<LabelledValue
									key={list}
									label={t(`imports.preview.${list}`)}
									value={formatNames(preview[list])}
								/>
							))}
						</Columns>
					))}
			</Panel>
			{dateOrder && (
				<Banner
					icon={CalendarDays}
					message={t(`imports.dateOrder.settled.${dateOrder}`)}
					action={onChangeDateOrder && { label: t("common.edit"), onPress: onChangeDateOrder }}
				/>
			)}
			{counts.error > 0 && (
				<Banner
					tone="warning"
					icon={TriangleAlert}
					title={t("imports.preview.errorCount", { count: counts.error })}
					message={t("imports.preview.errorAdvice")}
				/>
			)}
		</>
	);
}
