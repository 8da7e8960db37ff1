import { base64 } from "@scure/base";
import type { FileService, KeychainService, PreferencesService } from "@/services/Services";

/** The subset of `localStorage` that the fakes persist in. Reusing one simulates a cold start. */
export type StringStorage = Pick<Storage, "getItem" | "setItem" | "removeItem" | "key" | "length">;

export function createMemoryStorage(): StringStorage {
	const values = new Map<string, string>();
	return {
		getItem: (key) => values.get(key) ?? null,
		setItem: (key, value) => void values.set(key, value),
		removeItem: (key) => void values.delete(key),
		key: (index) => [...values.keys()][index] ?? null,
		get length() {
			return values.size;
		},
	};
}

export interface StorageNamespace extends PreferencesService {
	listKeys(): string[];
}

function createNamespace(storage: StringStorage, prefix: string): StorageNamespace {
	return {
		getItem: (key) => storage.getItem(prefix + key),
		setItem: (key, value) => storage.setItem(prefix + key, value),
		removeItem: (key) => storage.removeItem(prefix + key),
		listKeys: () =>
			Array.from({ length: storage.length }, (_, index) => storage.key(index) ?? "")
				.filter((key) => key.startsWith(prefix))
				.map((key) => key.slice(prefix.length)),
	};
}

export function createFakePreferences(storage = createMemoryStorage()): StorageNamespace {
	return createNamespace(storage, "preferences/");
}

const KEYCHAIN_KEY_PATTERN = /^[\w.-]+$/;
const MAX_KEYCHAIN_VALUE_LENGTH = 2048;

export interface FakeKeychain extends KeychainService {
	/** While true, every call rejects, as on a locked device. */
	isLocked: boolean;
	listKeys(): string[];
}

export function createFakeKeychain(storage = createMemoryStorage()): FakeKeychain {
	const namespace = createNamespace(storage, "keychain/");

	function assertAccessible(key: string): void {
		if (keychain.isLocked) {
			throw new Error(`Keychain item "${key}" is inaccessible while the device is locked`);
		}
		if (!KEYCHAIN_KEY_PATTERN.test(key)) {
			throw new Error(`Keychain key must match ${KEYCHAIN_KEY_PATTERN}, got "${key}"`);
		}
	}

	const keychain: FakeKeychain = {
		isLocked: false,
		listKeys: namespace.listKeys,
		async getItem(key) {
			assertAccessible(key);
			return namespace.getItem(key);
		},
		async setItem(key, value) {
			assertAccessible(key);
			if (value.length > MAX_KEYCHAIN_VALUE_LENGTH) {
				throw new Error(
					`Keychain value must have at most ${MAX_KEYCHAIN_VALUE_LENGTH} characters, got ${value.length}`,
				);
			}
			namespace.setItem(key, value);
		},
		async removeItem(key) {
			assertAccessible(key);
			namespace.removeItem(key);
		},
	};
	return keychain;
}

export function createFakeFiles(storage = createMemoryStorage()): FileService {
	const namespace = createNamespace(storage, "files/");
	return {
		async read(name) {
			const encoded = namespace.getItem(name);
			return encoded === null ? null : base64.decode(encoded);
		},
		write: async (name, bytes) => namespace.setItem(name, base64.encode(bytes)),
		remove: async (name) => namespace.removeItem(name),
		listNames: async () => namespace.listKeys(),
	};
}
