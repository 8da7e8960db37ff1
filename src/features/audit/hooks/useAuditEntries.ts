import { useIsFocused } from "@react-navigation/native";
import {
	type InfiniteData,
	type UseInfiniteQueryResult,
	useInfiniteQuery,
} from "@tanstack/react-query";
import { useApiClient } from "@/api/ApiClientContext";
import { createPagedOptions } from "@/api/createPagedOptions";
import type { ListAuditEntriesResponse } from "@/api/generated";
import { listAuditEntriesInfiniteQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { listAuditEntries } from "@/api/generated/sdk.gen";
import type { AuditQuery } from "../auditFilter";

export function useAuditEntries(
	query: AuditQuery,
): UseInfiniteQueryResult<InfiniteData<ListAuditEntriesResponse>> {
	const client = useApiClient();
	return useInfiniteQuery({
		...createPagedOptions(listAuditEntriesInfiniteQueryKey({ client, query }), (cursor, signal) =>
			listAuditEntries({ client, query: { ...query, cursor }, signal }),
		),
		// The tab stays mounted: this refetches on each return to it, and never while it is hidden.
		subscribed: useIsFocused(),
		staleTime: 0,
	});
}
