import * as SecureStore from "expo-secure-store";
import { createSerialQueue } from "../createSerialQueue";
import type { KeychainService, PreferencesService } from "../Services";

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
/** SecureStore cannot enumerate its items, so this item lists their keys. */
const INDEX_KEY = "keychain.index";
/** Uninstalling deletes this preference, whereas iOS keeps keychain items. */
const INITIALISED_PREFERENCE_KEY = "keychain.isInitialised";

async function readIndex(): Promise<string[]> {
	return JSON.parse((await SecureStore.getItemAsync(INDEX_KEY, OPTIONS)) ?? "[]");
}

function writeIndex(keys: string[]): Promise<void> {
	return SecureStore.setItemAsync(INDEX_KEY, JSON.stringify(keys), OPTIONS);
}

export function createKeychain(preferences: PreferencesService): KeychainService {
	const enqueue = createSerialQueue();

	async function clearOnFirstRun(): Promise<void> {
		if (preferences.getItem(INITIALISED_PREFERENCE_KEY)) return;
		for (const key of [...(await readIndex()), INDEX_KEY]) {
			await SecureStore.deleteItemAsync(key, OPTIONS);
		}
		preferences.setItem(INITIALISED_PREFERENCE_KEY, "true");
	}

	function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
		return enqueue(() => clearOnFirstRun().then(operation));
	}

	return {
		getItem: (key) => runOperation(() => SecureStore.getItemAsync(key, OPTIONS)),
		setItem: (key, value) =>
			runOperation(async () => {
				const keys = await readIndex();
				if (!keys.includes(key)) await writeIndex([...keys, key]);
				await SecureStore.setItemAsync(key, value, OPTIONS);
			}),
		removeItem: (key) =>
			runOperation(async () => {
				await SecureStore.deleteItemAsync(key, OPTIONS);
				await writeIndex((await readIndex()).filter((indexedKey) => indexedKey !== key));
			}),
	};
}
