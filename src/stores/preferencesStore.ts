import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/i18n";
import type { PreferencesService, ThemePreference } from "@/services/Services";

/** Stored unencrypted. Change them with `setState`. */
export interface Preferences {
	theme: ThemePreference;
	language: "system" | Language;
	/** The site that the verifier selected on Scan, by organisation id. */
	scanSiteIds: Record<string, string | null>;
}

export function createPreferencesStore(storage: PreferencesService): StoreApi<Preferences> {
	return createStore(
		persist((): Preferences => ({ theme: "system", language: "system", scanSiteIds: {} }), {
			name: "preferences",
			version: 1,
			storage: createJSONStorage(() => storage),
		}),
	);
}
