import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import type { ApiClient } from "@/api/client";
import { listPeople } from "@/api/generated/sdk.gen";
import type { PersonSummary } from "@/api/generated/types.gen";
import { showToast } from "@/components/ui";
import type { PeopleFilter } from "../peopleFilter";

/** The server's limits for one bulk action and for one page. */
const MAX_SELECTION_SIZE = 1000;
const MAX_PAGE_SIZE = 200;

type PeopleSelection = {
	/** Null outside selection mode. */
	selectedPeople: PersonSummary[] | null;
	start(): void;
	cancel(): void;
	togglePerson(person: PersonSummary): void;
	/** Selects everyone who matches `filter`, including the pages that are not loaded. */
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
	const { t } = useTranslation();
	const client = useApiClient();
	const [selectedPeople, setSelectedPeople] = useState<PersonSummary[] | null>(null);

	function selectPeople(people: PersonSummary[]): void {
		if (people.length > MAX_SELECTION_SIZE) {
			showToast({ message: t("people.bulk.limit", { limit: MAX_SELECTION_SIZE }) });
		}
		setSelectedPeople(people.slice(0, MAX_SELECTION_SIZE));
	}

	const { mutate: selectAll } = useMutation({
		mutationFn: (filter: PeopleFilter) => fetchMatchingPeople(client, filter),
		meta: { isReadOnly: true },
		onSuccess: selectPeople,
	});

	return {
		selectedPeople,
		selectAll,
		start: () => setSelectedPeople(selectedPeople ?? []),
		cancel: () => setSelectedPeople(null),
		togglePerson(person) {
			const current = selectedPeople ?? [];
			const others = current.filter(({ id }) => id !== person.id);
			selectPeople(others.length < current.length ? others : [...current, person]);
		},
	};
}
