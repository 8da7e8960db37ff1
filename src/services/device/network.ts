import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";
import type { NetworkService } from "../Services";

export function createNetwork(): NetworkService {
	const store = createStore<boolean>(() => true);
	// The first subscription starts a reachability probe of a Google host unless it is disabled.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	// A null isConnected means unknown, which counts as connected.
	NetInfo.addEventListener((state) => store.setState(state.isConnected !== false));
	return {
		isConnected: store.getState,
		subscribe: (listener) => store.subscribe((isConnected) => listener(isConnected)),
	};
}
