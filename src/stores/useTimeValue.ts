import { useCallback, useSyncExternalStore } from "react";
import type { AppStateService, Unsubscribe } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";
import { useStores } from "./StoresContext";

export const TICK_INTERVAL_MS = 1000;

/** Calls `onTick` every second, and when the app's status changes, since timers stop meanwhile. */
export function subscribeToTicks(appState: AppStateService, onTick: () => void): Unsubscribe {
	const timer = setInterval(onTick, TICK_INTERVAL_MS);
	const unsubscribe = appState.subscribe(onTick);
	return () => {
		clearInterval(timer);
		unsubscribe();
	};
}

/** Derives a value from server time, and re-renders the caller only when that value changes. */
export function useTimeValue<Value extends boolean | number>(
	deriveValue: (nowMs: number) => Value,
): Value {
	const { appState } = useServices();
	const { serverClock } = useStores();
	const subscribe = useCallback(
		(onTick: () => void) => subscribeToTicks(appState, onTick),
		[appState],
	);
	return useSyncExternalStore(subscribe, () => deriveValue(serverClock.getTimeMs()));
}
