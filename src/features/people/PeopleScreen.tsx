import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { PersonSummary } from "@/api/generated/types.gen";
import { Banner, Button, EmptyState, PagedList, Screen, TitleHeader } from "@/components/ui";
import { BulkActions } from "./components/BulkActions";
import { PeopleActions } from "./components/PeopleActions";
import { PeopleFilters } from "./components/PeopleFilters";
import { PersonRow } from "./components/PersonRow";
import { usePeopleList } from "./hooks/usePeopleList";
import { usePeopleSelection } from "./hooks/usePeopleSelection";
import { differsOnlyInSearch, type PeopleFilter } from "./peopleFilter";

export function PeopleScreen(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [filter, setFilter] = useState<PeopleFilter>({});
	const { query, people, counts } = usePeopleList(filter);
	const selection = usePeopleSelection();
	const { selectedPeople } = selection;
	const selectedIds = selectedPeople && new Set(selectedPeople.map(({ id }) => id));

	function openPerson(summary: PersonSummary): void {
		navigation.navigate("Person", { membershipId: summary.id, summary });
	}

	// A selection outlives a search, which is how it gathers people, but not another filter.
	function changeFilter(nextFilter: PeopleFilter): void {
		if (!differsOnlyInSearch(filter, nextFilter)) selection.cancel();
		setFilter(nextFilter);
	}

	const isRenewalFilter = filter.state === "expiring" || filter.state === "expired";
	const selectAllBanner = people.length > 0 && (selectedPeople || isRenewalFilter) && (
		<Banner
			tone="primary"
			icon={ListChecks}
			message={t(isRenewalFilter ? "people.bulk.renewalHint" : "people.bulk.selectAllHint")}
			action={{
				label: t(selection.isSelectingAll ? "common.loading" : "people.bulk.selectAll"),
				onPress: () => selection.selectAll(filter),
			}}
		/>
	);

	return (
		<Screen
			header={
				<TitleHeader
					title={t("navigation.People")}
					actions={<PeopleActions filter={filter} onSelect={selection.start} />}
				>
					<PeopleFilters filter={filter} counts={counts} onChange={changeFilter} />
				</TitleHeader>
			}
		>
			<PagedList
				// Scrolls back to the top for another state.
				key={filter.state}
				query={query}
				items={people}
				header={selectAllBanner}
				hasBulkActionBar={selectedPeople !== null}
				getKey={(person) => person.id}
				renderItem={(person) => (
					<PersonRow
						person={person}
						listedState={filter.state}
						isSelected={selectedIds?.has(person.id)}
						onPress={() => (selectedPeople ? selection.togglePerson(person) : openPerson(person))}
						onLongPress={() => selection.togglePerson(person)}
					/>
				)}
				emptyState={
					<EmptyState
						icon={SearchX}
						title={t("people.noMatches.title")}
						message={t("people.noMatches.message")}
					>
						<Button
							variant="secondary"
							size="compact"
							label={t("people.filters.clear")}
							onPress={() => changeFilter({})}
						/>
					</EmptyState>
				}
			/>
			{selectedPeople && <BulkActions people={selectedPeople} onFinish={selection.cancel} />}
		</Screen>
	);
}
