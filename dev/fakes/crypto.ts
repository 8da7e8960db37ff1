import { gcm } from "@noble/ciphers/aes.js";
import { managedNonce, randomBytes } from "@noble/ciphers/utils.js";
import type { CipherService, RandomService } from "@/services/Services";

const createAesGcm = managedNonce(gcm);

/** Real AES-GCM, with the same byte layout as the device implementation. */
export function createFakeCipher(): CipherService {
	return {
		encrypt: async (key, plaintext) => createAesGcm(key).encrypt(plaintext),
		decrypt: async (key, sealed) => createAesGcm(key).decrypt(sealed),
	};
}

export function createFakeRandom(): RandomService {
	return {
		getBytes: async (byteCount) => randomBytes(byteCount),
		createUuid: () => crypto.randomUUID(),
	};
}
