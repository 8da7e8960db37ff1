import { createPublicKey, type KeyObject, randomBytes } from "node:crypto";
import { decodeCanonicalBase64url } from "./base64url.ts";
import { exportPublicKey, importPrivateKey, KEY_BYTES } from "./ed25519.ts";

/** The largest integer that MessagePack encodes in one byte. */
const MAX_KEY_ID = 127;
const ENTRY_PATTERN = /^(\d{1,3}):(.*)$/;

type SigningKey = { keyId: number; privateKey: KeyObject };

export type SigningKeys = {
	/** Signs every new token. */
	activeKey: SigningKey;
	/** Every key that verifies, the active one included, by keyId. */
	publicKeys: ReadonlyMap<number, KeyObject>;
};

/**
 * Parses comma-separated `<keyId>:<base64url seed>` entries. The first signs and all verify.
 * An error names the entry by its position and never contains its text.
 */
export function parseSigningKeys(text: string): SigningKeys {
	const [firstEntry = "", ...otherEntries] = text.split(",");
	const activeKey = parseEntry(firstEntry, 1);
	const otherKeys = otherEntries.map((entry, index) => parseEntry(entry, index + 2));

	const publicKeys = new Map<number, KeyObject>();
	for (const { keyId, privateKey } of [activeKey, ...otherKeys]) {
		if (publicKeys.has(keyId)) {
			throw new Error(`Signing keys must have distinct keyIds, got ${keyId} twice`);
		}
		publicKeys.set(keyId, createPublicKey(privateKey));
	}
	return { activeKey, publicKeys };
}

/** Returns an entry for `parseSigningKeys` with a random seed. */
export function generateSigningKey(keyId: number): string {
	if (!isValidKeyId(keyId)) {
		throw new Error(`keyId must be an integer 0-${MAX_KEY_ID}, got ${keyId}`);
	}
	return `${keyId}:${randomBytes(KEY_BYTES).toString("base64url")}`;
}

/** Lists the public keys, as base64url, that the app stores for offline verification. */
export function listPublicKeys(keys: SigningKeys): { keyId: number; publicKey: string }[] {
	return Array.from(keys.publicKeys, ([keyId, key]) => ({
		keyId,
		publicKey: exportPublicKey(key),
	}));
}

function parseEntry(entry: string, position: number): SigningKey {
	const [, keyIdText, seedText = ""] = ENTRY_PATTERN.exec(entry.trim()) ?? [];
	const keyId = Number(keyIdText);
	if (!isValidKeyId(keyId)) {
		throw new Error(
			`Signing key entry ${position} must be <keyId>:<seed>, with a keyId of 0-${MAX_KEY_ID}`,
		);
	}
	const seed = decodeCanonicalBase64url(seedText);
	if (seed?.length !== KEY_BYTES) {
		throw new Error(
			`Signing key entry ${position} must have a seed of ${KEY_BYTES} bytes in unpadded base64url`,
		);
	}
	return { keyId, privateKey: importPrivateKey(seed) };
}

function isValidKeyId(keyId: number): boolean {
	return Number.isInteger(keyId) && keyId >= 0 && keyId <= MAX_KEY_ID;
}
