import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import type { ErrorCode } from "./generated/types.gen";
import { hasErrorCode, isServerUnreachable } from "./problem";

const STALE_TIME_MS = 10_000;

type RequestMeta = {
	/** The caller presents every failure itself: no toast. */
	isSilent?: boolean;
	/** The caller presents these problems itself, for example beside a field. */
	handledCodes?: ErrorCode[];
};

declare module "@tanstack/react-query" {
	interface Register {
		queryMeta: RequestMeta;
		/** `isReadOnly` skips the refetch that follows a successful mutation. */
		mutationMeta: RequestMeta & { isReadOnly?: boolean };
	}
}

/**
 * `retry` is present when repeating the request may succeed. Returns a function that withdraws
 * the report.
 */
type ReportFailure = (error: unknown, retry?: () => void) => () => void;

export function createQueryClient(reportFailure: ReportFailure): QueryClient {
	const withdrawalsByMutation = new WeakMap<object, () => void>();

	function handleError(
		error: unknown,
		{ isSilent, handledCodes = [] }: RequestMeta = {},
		retry: () => Promise<unknown>,
	): (() => void) | undefined {
		// The session reacts to these two by leaving the screen.
		if (hasErrorCode(error, "unauthenticated", "membership_not_approved")) return;
		if (isSilent || hasErrorCode(error, ...handledCodes)) return;
		// A failed retry is reported by this function again.
		const retryRequest = (): void => void retry().catch(() => {});
		return reportFailure(error, isServerUnreachable(error) ? retryRequest : undefined);
	}

	const queryClient: QueryClient = new QueryClient({
		// "always": a request fails at once when offline, instead of being replayed later.
		defaultOptions: {
			queries: {
				networkMode: "always",
				retry: false,
				refetchOnReconnect: true,
				staleTime: STALE_TIME_MS,
			},
			mutations: { networkMode: "always" },
		},
		queryCache: new QueryCache({
			onError(error, query) {
				// A refused query shows its screen's empty or error state instead of a toast.
				if (!isServerUnreachable(error)) return;
				handleError(error, query.meta, () =>
					queryClient.refetchQueries({
						type: "active",
						predicate: ({ state }) => state.status === "error",
					}),
				);
			},
		}),
		mutationCache: new MutationCache({
			onError(error, variables, _result, mutation) {
				const withdraw = handleError(error, mutation.meta, () => mutation.execute(variables));
				if (withdraw && isServerUnreachable(error)) withdrawalsByMutation.set(mutation, withdraw);
			},
			// Any write can change any list or count, so all mounted queries are refetched.
			onSuccess(_data, _variables, _result, mutation) {
				if (!mutation.meta?.isReadOnly) void queryClient.invalidateQueries();
			},
		}),
	});
	// A mutation loses its observer when it is submitted again or its screen closes. Its Retry would
	// then write twice, or write what the user has discarded.
	queryClient.getMutationCache().subscribe((event) => {
		if (event.type === "observerRemoved") withdrawalsByMutation.get(event.mutation)?.();
	});
	return queryClient;
}
