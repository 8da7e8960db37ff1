import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import type { ApiClient } from "@/api/client";
import { listPeople } from "@/api/generated/sdk.gen";
import type { PersonSummary } from "@/api/generated/types.gen";
import { limitSelection } from "@/components/bulk/limitSelection";
import type { PeopleFilter } from "../peopleFilter";

/** The server's limits for one bulk action and for one page. */
const MAX_SELECTION_SIZE = 1000;
const MAX_PAGE_SIZE = 200;

type PeopleSelection = {
	/** Null outside selection mode. */
	selectedPeople: PersonSummary[] | null;
	isSelectingAll: boolean;
	start(): void;
	cancel(): void;
	togglePerson(person: PersonSummary): void;
	/** Adds everyone who matches `filter`, including the pages that are not loaded. */
	selectAll(filter: PeopleFilter): void;
};

/** Stops once it has more people than a selection can hold. */
async function fetchMatchingPeople(
	client: ApiClient,
	filter: PeopleFilter,
): Promise<PersonSummary[]> {
	const people: PersonSummary[] = [];
	let cursor: string | undefined;
	do {
		const { data } = await listPeople({
			client,
			query: { ...filter, cursor, limit: MAX_PAGE_SIZE },
		});
		people.push(...data.items);
		cursor = data.nextCursor ?? undefined;
	} while (cursor && people.length <= MAX_SELECTION_SIZE);
	return people;
}

export function usePeopleSelection(): PeopleSelection {
	const client = useApiClient();
	const [selectedPeople, setSelectedPeople] = useState<PersonSummary[] | null>(null);

	function selectPeople(people: PersonSummary[]): void {
		setSelectedPeople(limitSelection(people, MAX_SELECTION_SIZE));
	}

	const matches = useMutation({
		mutationFn: (filter: PeopleFilter) => fetchMatchingPeople(client, filter),
		meta: { isReadOnly: true },
	});

	function addPeople(people: PersonSummary[]): void {
		const peopleById = new Map(
			[...(selectedPeople ?? []), ...people].map((person) => [person.id, person]),
		);
		selectPeople([...peopleById.values()]);
	}

	return {
		selectedPeople,
		isSelectingAll: matches.isPending,
		selectAll: (filter) => matches.mutate(filter, { onSuccess: addPeople }),
		start: () => setSelectedPeople(selectedPeople ?? []),
		cancel() {
			// Drops the result of a selectAll that is still loading.
			matches.reset();
			setSelectedPeople(null);
		},
		togglePerson(person) {
			const current = selectedPeople ?? [];
			const others = current.filter(({ id }) => id !== person.id);
			selectPeople(others.length < current.length ? others : [...current, person]);
		},
	};
}
