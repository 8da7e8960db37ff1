import { createMMKV } from "react-native-mmkv";
import type { PreferencesService } from "../Services";

export function createPreferences(): PreferencesService {
	const storage = createMMKV({ id: "preferences" });
	return {
		getItem: (key) => storage.getString(key) ?? null,
		setItem: (key, value) => storage.set(key, value),
		removeItem: (key) => void storage.remove(key),
	};
}
