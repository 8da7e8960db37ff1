import { createHmac, type KeyObject } from "node:crypto";

/** HMAC-SHA256 of `parts`. The first part names the purpose, so that no two uses share a hash. */
export function createKeyedHash(authKey: KeyObject, ...parts: string[]): Buffer {
	return createHmac("sha256", authKey).update(JSON.stringify(parts)).digest();
}
