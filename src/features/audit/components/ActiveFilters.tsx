import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RemovableFilters } from "@/components/filters/RemovableFilters";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";
import type { AuditFilter } from "../auditFilter";

type ActiveFiltersProps = { filter: AuditFilter; onChange(filter: AuditFilter): void };

/** One removable chip for each criterion that the filter sheet has set. */
export function ActiveFilters({ filter, onChange }: ActiveFiltersProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const { action, person, site, from, to, isFlagged } = filter;
	const labelsByField = {
		action: action && t(`audit.actions.${action}`),
		person: person?.name,
		site: site?.name,
		from: from && t("audit.filter.fromDate", { date: formatDate(from) }),
		to: to && t("audit.filter.toDate", { date: formatDate(to) }),
		isFlagged: isFlagged && t("audit.flagged"),
	};

	return (
		<View style={styles.chips}>
			<RemovableFilters
				labelsByField={labelsByField}
				onRemove={(field) => onChange({ ...filter, [field]: undefined })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
