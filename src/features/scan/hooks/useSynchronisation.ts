import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/services/ServicesContext";
import { useStores } from "@/stores/StoresContext";

/** A 5xx on one route and a success on another would otherwise trigger each other without pause. */
const MIN_RECONNECTION_INTERVAL_MS = 5000;

/**
 * Runs `synchronise` on mount, on foreground, when the server becomes reachable again, and every
 * `intervalMs` if given. Callers with the same `name` share one run. A failure is silent.
 */
export function useSynchronisation(
	name: string,
	synchronise: (signal: AbortSignal) => Promise<unknown>,
	intervalMs?: number,
): void {
	const { clock } = useServices();
	const { connection } = useStores();
	const { refetch } = useQuery({
		queryKey: ["synchronisation", name],
		queryFn: ({ signal }) => synchronise(signal).then(() => null),
		staleTime: 0,
		refetchInterval: intervalMs,
		meta: { isSilent: true },
	});

	useEffect(() => {
		let nextRunAtMs = 0;
		return connection.subscribe((state, previousState) => {
			const hasReconnected = state.isServerReachable && !previousState.isServerReachable;
			const nowMs = clock.getMonotonicTimeMs();
			if (!hasReconnected || nowMs < nextRunAtMs) return;
			nextRunAtMs = nowMs + MIN_RECONNECTION_INTERVAL_MS;
			void refetch({ cancelRefetch: false });
		});
	}, [clock, connection, refetch]);
}
