import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Screen, TitleHeader } from "@/components/ui";
import { type AuditFilter, getAuditQuery, hasCriteria, mergeFilter } from "./auditFilter";
import { ActiveFilters } from "./components/ActiveFilters";
import { EntryList } from "./components/EntryList";
import { ExportButton } from "./components/ExportButton";
import { FilterSheet } from "./components/FilterSheet";
import { GroupChips } from "./components/GroupChips";

export function AuditLogScreen(): ReactElement {
	const { t } = useTranslation();
	const [filter, setFilter] = useState<AuditFilter>({});
	const [isFilterOpen, setIsFilterOpen] = useState(false);
	const auditQuery = getAuditQuery(filter);
	const hasSheetCriteria = hasCriteria({ ...filter, group: undefined });

	const header = (
		<TitleHeader
			title={t("audit.title")}
			actions={
				<>
					<IconButton
						icon={SlidersHorizontal}
						variant={hasSheetCriteria ? "primary" : "secondary"}
						label={t("audit.filter.title")}
						onPress={() => setIsFilterOpen(true)}
					/>
					<ExportButton auditQuery={auditQuery} />
				</>
			}
		>
			<GroupChips
				group={filter.group}
				onChange={(group) => setFilter(mergeFilter(filter, { group }))}
			/>
		</TitleHeader>
	);

	return (
		<Screen header={header}>
			<EntryList
				auditQuery={auditQuery}
				header={hasSheetCriteria && <ActiveFilters filter={filter} onChange={setFilter} />}
				onClearFilter={hasCriteria(filter) ? () => setFilter({}) : undefined}
				onShowPerson={(person) => setFilter({ person })}
			/>
			<FilterSheet
				isOpen={isFilterOpen}
				onClose={() => setIsFilterOpen(false)}
				filter={filter}
				onApply={setFilter}
			/>
		</Screen>
	);
}
