import { createStore, type StoreApi } from "zustand";

export interface ConnectionState {
	/** False from a lost connection, a timeout or a 5xx until the server next answers. */
	isServerReachable: boolean;
}

export function createConnectionStore(isConnected: boolean): StoreApi<ConnectionState> {
	return createStore(() => ({ isServerReachable: isConnected }));
}
