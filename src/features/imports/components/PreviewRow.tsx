import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ImportColumn, ImportRow, ImportRowError } from "@/api/generated/types.gen";
import { Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";

export function PreviewRow({ row }: { row: ImportRow }): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();

	function formatValue(column: ImportColumn, value: string | null): string {
		if (value === null) return t("common.none");
		if (column === "expires_on") return formatDate(value);
		return column === "employment_type"
			? t(`common.employmentType.${value}`, { defaultValue: value })
			: value;
	}

	function describeError({ column, code, value, otherRowNumber }: ImportRowError): string {
		const cause = t(`imports.rowErrors.${code}`, { value, otherRowNumber });
		return column
			? t("imports.row.error", { column: t(`imports.columns.${column}`), cause })
			: cause;
	}

	const cardDetails = [row.role, row.site, row.expiresOn && formatDate(row.expiresOn)];
	const notes = [
		row.action === "invite" && cardDetails.filter(Boolean).join(" · "),
		row.skipReason && t(`imports.skipReasons.${row.skipReason}`),
		...row.changes.map(({ column, from, to }) =>
			t("imports.row.change", {
				column: t(`imports.columns.${column}`),
				from: formatValue(column, from),
				to: formatValue(column, to),
			}),
		),
	].filter((note) => typeof note === "string" && note !== "");

	return (
		<View accessible style={styles.row}>
			<View style={styles.heading}>
				<Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
					{row.fullName || row.email || t("imports.row.unnamed")}
				</Text>
				<Text variant="monoSmall" color="textMuted">
					{t("imports.row.number", { rowNumber: row.rowNumber })}
				</Text>
			</View>
			{row.fullName && row.email ? (
				<Text variant="caption" color="textMuted" numberOfLines={1}>
					{row.email}
				</Text>
			) : null}
			{notes.length > 0 && (
				<Text variant="footnote" color="textSecondary">
					{notes.join("\n")}
				</Text>
			)}
			{row.errors.map((error) => (
				<Text key={error.column} variant="footnote" color="danger">
					{describeError(error)}
				</Text>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
	heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
	name: { flex: 1 },
});
