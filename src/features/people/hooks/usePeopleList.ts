import { useIsFocused } from "@react-navigation/native";
import {
	keepPreviousData,
	type UseInfiniteQueryResult,
	useInfiniteQuery,
	useQuery,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import { createPagedOptions } from "@/api/createPagedOptions";
import {
	getPeopleCountsOptions,
	listPeopleInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { listPeople } from "@/api/generated/sdk.gen";
import type { PeopleCounts, PersonSummary } from "@/api/generated/types.gen";
import type { PeopleFilter } from "../peopleFilter";

const SEARCH_DELAY_MS = 200;

type PeopleList = {
	query: Omit<UseInfiniteQueryResult, "refetch"> & { refetch(): Promise<unknown> };
	people: PersonSummary[];
	counts: PeopleCounts | undefined;
};

export function usePeopleList(filter: PeopleFilter): PeopleList {
	const client = useApiClient();
	// A tab stays mounted: subscribing anew on focus refetches stale data.
	const subscribed = useIsFocused();
	const [search, setSearch] = useState(filter.search);
	useEffect(() => {
		const timer = setTimeout(() => setSearch(filter.search), SEARCH_DELAY_MS);
		return () => clearTimeout(timer);
	}, [filter.search]);

	const query = { ...filter, search: search || undefined };
	const counts = useQuery({ ...getPeopleCountsOptions({ client }), subscribed });
	const list = useInfiniteQuery({
		...createPagedOptions(listPeopleInfiniteQueryKey({ client, query }), (cursor, signal) =>
			listPeople({ client, query: { ...query, cursor }, signal }),
		),
		placeholderData: keepPreviousData,
		subscribed,
	});

	return {
		query: { ...list, refetch: () => Promise.all([list.refetch(), counts.refetch()]) },
		people: list.data?.pages.flatMap((page) => page.items) ?? [],
		counts: counts.data,
	};
}
