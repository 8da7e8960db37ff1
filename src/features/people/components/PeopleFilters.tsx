import { useQuery } from "@tanstack/react-query";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import { listSitesOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { PeopleCounts } from "@/api/generated/types.gen";
import { MAX_SEARCH_LENGTH } from "@/components/card/fieldSchemas";
import { useEmploymentTypeOptions } from "@/components/card/useEmploymentTypeOptions";
import { RemovableFilters } from "@/components/filters/RemovableFilters";
import {
	Button,
	IconButton,
	SearchField,
	SegmentedControl,
	SelectField,
	Sheet,
} from "@/components/ui";
import { spacing } from "@/theme";
import { isNarrowed, type PeopleFilter } from "../peopleFilter";
import { StateChips } from "./StateChips";

type PeopleFiltersProps = {
	filter: PeopleFilter;
	counts: PeopleCounts | undefined;
	onChange(filter: PeopleFilter): void;
};

export function PeopleFilters({ filter, counts, onChange }: PeopleFiltersProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const employmentTypes = useEmploymentTypeOptions();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const sites = useQuery(listSitesOptions({ client })).data?.items ?? [];
	const updateFilter = (changes: PeopleFilter): void => onChange({ ...filter, ...changes });

	const labelsByField = {
		siteId: sites.find(({ id }) => id === filter.siteId)?.name,
		employmentType: employmentTypes.find(({ value }) => value === filter.employmentType)?.label,
	};

	return (
		<>
			<View style={styles.row}>
				<View style={styles.search}>
					<SearchField
						placeholder={t("people.searchPlaceholder")}
						maxLength={MAX_SEARCH_LENGTH}
						value={filter.search ?? ""}
						onChangeText={(search) => updateFilter({ search })}
					/>
				</View>
				<IconButton
					icon={SlidersHorizontal}
					label={t("people.filters.title")}
					onPress={() => setIsSheetOpen(true)}
				/>
			</View>
			<StateChips
				state={filter.state}
				// The counts cover the whole organisation, so they would misdescribe a narrowed list.
				counts={isNarrowed(filter) ? undefined : counts}
				onChange={(state) => updateFilter({ state })}
			/>
			{(filter.siteId || filter.employmentType) && (
				<View style={[styles.row, styles.activeFilters]}>
					<RemovableFilters
						labelsByField={labelsByField}
						onRemove={(field) => updateFilter({ [field]: undefined })}
					/>
				</View>
			)}
			<Sheet
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				title={t("people.filters.title")}
			>
				<SelectField
					label={t("common.fields.site")}
					placeholder={t("people.filters.allSites")}
					options={sites.map(({ id, name }) => ({ value: id, label: name }))}
					value={filter.siteId}
					onChange={(siteId) => updateFilter({ siteId })}
					onClear={() => updateFilter({ siteId: undefined })}
				/>
				<SegmentedControl
					label={t("common.fields.employmentType")}
					options={[{ value: "all", label: t("common.all") }, ...employmentTypes]}
					value={filter.employmentType ?? "all"}
					onChange={(value) =>
						updateFilter({ employmentType: value === "all" ? undefined : value })
					}
				/>
				<Button label={t("common.done")} onPress={() => setIsSheetOpen(false)} />
			</Sheet>
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
	search: { flex: 1 },
	activeFilters: { flexWrap: "wrap", marginTop: -spacing.sm },
});
