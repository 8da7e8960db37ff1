import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from "@tanstack/react-query";

/**
 * Options for `useInfiniteQuery` on a `{ items, nextCursor }` route. The generated
 * `…InfiniteOptions` functions omit the cursor rules and lose the page's type.
 */
export function createPagedOptions<Page extends { nextCursor: string | null }>(
	queryKey: QueryKey,
	fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: Page }>,
): UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, string | undefined> {
	return {
		queryKey,
		queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
		initialPageParam: undefined,
		getNextPageParam: (page) => page.nextCursor,
	};
}
