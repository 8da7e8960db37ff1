import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStores } from "@/stores/StoresContext";

/**
 * Runs `synchronise` on mount, on foreground, when the server becomes reachable again, and every
 * `intervalMs` if given. Callers with the same `name` share one run. A failure is silent.
 */
export function useSynchronisation(
	name: string,
	synchronise: (signal: AbortSignal) => Promise<unknown>,
	intervalMs?: number,
): void {
	const { connection } = useStores();
	const { refetch } = useQuery({
		queryKey: ["synchronisation", name],
		queryFn: ({ signal }) => synchronise(signal).then(() => null),
		staleTime: 0,
		refetchInterval: intervalMs,
		meta: { isSilent: true },
	});

	useEffect(
		() =>
			connection.subscribe((state, previousState) => {
				if (state.isServerReachable && !previousState.isServerReachable) {
					void refetch({ cancelRefetch: false });
				}
			}),
		[connection, refetch],
	);
}
