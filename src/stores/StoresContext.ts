import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Stores } from "./createStores";
import type { Preferences } from "./preferencesStore";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
	const stores = use(StoresContext);
	if (!stores) throw new Error("useStores() requires a StoresContext ancestor");
	return stores;
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
	return useStore(useStores().preferences, (preferences) => preferences[key]);
}

export function useIsServerReachable(): boolean {
	return useStore(useStores().connection, (state) => state.isServerReachable);
}

export function useIsLocked(): boolean {
	return useStore(useStores().appLock.store, (state) => state.isLocked);
}
