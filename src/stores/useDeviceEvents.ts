import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/services/ServicesContext";
import { useStores } from "./StoresContext";

const PROBE_INTERVAL_MS = 15_000;

/** Restores the session, and refreshes server data on foreground and on reconnection. */
export function useDeviceEvents(): void {
	const { appState, network } = useServices();
	const { appLock, connection, serverClock, session } = useStores();

	useEffect(() => {
		function refreshSession(): void {
			if (session.store.getState().status === "restoreFailed") void session.restore();
			else session.reloadAccountSilently();
		}

		void session.restore();
		const probeTimer = setInterval(() => {
			serverClock.observe();
			const isActive = appState.getStatus() === "active";
			if (isActive && !connection.getState().isServerReachable) refreshSession();
		}, PROBE_INTERVAL_MS);
		const subscriptions = [
			appState.subscribe((status) => {
				appLock.handleAppStatus(status);
				serverClock.observe();
				focusManager.setFocused(status !== "background");
				if (status === "active") refreshSession();
			}),
			network.subscribe((isConnected) => {
				onlineManager.setOnline(isConnected);
				if (isConnected) refreshSession();
				else connection.setState({ isServerReachable: false });
			}),
		];
		return () => {
			clearInterval(probeTimer);
			for (const unsubscribe of subscriptions) unsubscribe();
		};
	}, [appState, network, appLock, connection, serverClock, session]);
}
