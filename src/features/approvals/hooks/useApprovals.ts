import { useIsFocused } from "@react-navigation/native";
import {
	type InfiniteData,
	type UseInfiniteQueryResult,
	useInfiniteQuery,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { useApiClient } from "@/api/ApiClientContext";
import { createPagedOptions } from "@/api/createPagedOptions";
import {
	getApprovalCountOptions,
	listApprovalsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { listApprovals } from "@/api/generated/sdk.gen";
import type { ApprovalRequest, ListApprovalsResponse } from "@/api/generated/types.gen";
import { useMembership } from "@/stores/AccountContext";

const POLL_INTERVAL_MS = 60_000;

/** The number of pending requests; 0 for a member who is not an admin. */
export function useApprovalCount(): number {
	const client = useApiClient();
	const { appRole } = useMembership();
	const { data } = useQuery({
		...getApprovalCountOptions({ client }),
		enabled: appRole === "admin",
		refetchInterval: POLL_INTERVAL_MS,
		meta: { isSilent: true },
	});
	return data?.count ?? 0;
}

export function useApprovalRequests(): {
	query: UseInfiniteQueryResult;
	requests: ApprovalRequest[];
} {
	const client = useApiClient();
	const query = useInfiniteQuery({
		...createPagedOptions(listApprovalsInfiniteQueryKey({ client }), (cursor, signal) =>
			listApprovals({ client, query: { cursor }, signal }),
		),
		// A tab stays mounted: subscribing anew on focus refetches a stale list.
		subscribed: useIsFocused(),
	});
	return { query, requests: query.data?.pages.flatMap((page) => page.items) ?? [] };
}

/** Returns a function that takes decided requests off the list without waiting for a refetch. */
export function useRemoveRequests(): (ids: string[]) => void {
	const client = useApiClient();
	const queryClient = useQueryClient();
	return (ids) => {
		queryClient.setQueryData<InfiniteData<ListApprovalsResponse>>(
			listApprovalsInfiniteQueryKey({ client }),
			(data) =>
				data && {
					...data,
					pages: data.pages.map((page) => ({
						...page,
						items: page.items.filter(({ id }) => !ids.includes(id)),
					})),
				},
		);
		void queryClient.invalidateQueries({ queryKey: listApprovalsInfiniteQueryKey({ client }) });
		void queryClient.invalidateQueries(getApprovalCountOptions({ client }));
	};
}
