import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { openEventSocket } from "@/api/eventSocket";
import type { ServerEvent } from "@/api/generated";
import { useServices } from "@/services/ServicesContext";
import { useAppStatus } from "@/services/useAppStatus";
import { useMembership } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";

/** Listens while the app is in the foreground and has a network. Returns whether it is subscribed. */
export function useServerEvents(onEvent: (event: ServerEvent) => void): boolean {
	const { appInfo, network } = useServices();
	const { tokenManager } = useStores().api;
	const { organisationId } = useMembership();
	const isInForeground = useAppStatus() !== "background";
	const isConnected = useSyncExternalStore(network.subscribe, network.isConnected);
	const [isSubscribed, setIsSubscribed] = useState(false);

	const handleEvent = useEffectEvent((event: ServerEvent) => {
		if (event.type === "ready") setIsSubscribed(true);
		onEvent(event);
	});

	useEffect(() => {
		if (!isInForeground || !isConnected) return;
		const closeSocket = openEventSocket({
			apiUrl: appInfo.apiUrl,
			getAccessToken: (rejectedToken) => tokenManager.getAccessToken(organisationId, rejectedToken),
			onEvent: (event) => handleEvent(event),
			onDisconnect: () => setIsSubscribed(false),
		});
		return () => {
			closeSocket();
			setIsSubscribed(false);
		};
	}, [isInForeground, isConnected, appInfo, tokenManager, organisationId]);

	return isSubscribed;
}
