import { useSyncExternalStore } from "react";
import type { AppStatus } from "./Services";
import { useServices } from "./ServicesContext";

export function useAppStatus(): AppStatus {
	const { appState } = useServices();
	return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
