import type { StoreApi } from "zustand";
import { type Api, createApi } from "@/api/createApi";
import type { Services } from "@/services/Services";
import { type AppLock, createAppLock } from "./appLock";
import { type ConnectionState, createConnectionStore } from "./connectionStore";
import { createPreferencesStore, type Preferences } from "./preferencesStore";
import { createScanQueue, type ScanQueue } from "./scanQueue";
import { createServerClock, type ServerClock } from "./serverClock";
import { createSession, type Session } from "./session";

/** The state that outlives a screen. One set exists per `<App>`. */
export interface Stores {
	api: Api;
	appLock: AppLock;
	connection: StoreApi<ConnectionState>;
	preferences: StoreApi<Preferences>;
	scanQueue: ScanQueue;
	serverClock: ServerClock;
	session: Session;
}

export function createStores(services: Services): Stores {
	const connection = createConnectionStore(services.network.isConnected());
	const preferences = createPreferencesStore(services.preferences);
	const serverClock = createServerClock(services);
	const api = createApi(services, {
		onReachabilityChange: (isServerReachable) => connection.setState({ isServerReachable }),
		onServerTime: serverClock.synchronise,
		onSessionExpired: () => void session.expire(),
		onMembershipChanged: () => session.reloadAccountSilently(),
	});
	const session: Session = createSession(services, api);
	const scanQueue = createScanQueue(services, api.createClient(null), session.store);
	const appLock = createAppLock(services, session.store);
	return { api, appLock, connection, preferences, scanQueue, serverClock, session };
}
