import { getPublicKey, hashes, Point, sign, verify } from "@noble/ed25519";
import { sha512 } from "@noble/hashes/sha2.js";

// Hermes has no crypto.subtle, so only the synchronous calls work, and they need this hash.
hashes.sha512 = sha512;

/** The length of an Ed25519 seed, and of a public key. */
export const KEY_BYTES = 32;

export function derivePublicKey(seed: Uint8Array): Uint8Array {
	return getPublicKey(seed);
}

export function signMessage(message: Uint8Array, seed: Uint8Array): Uint8Array {
	return sign(message, seed);
}

/** Verifies by the strict rules of RFC 8032; the default, ZIP 215, accepts small-order keys. */
export function verifySignature(
	signature: Uint8Array,
	message: Uint8Array,
	publicKey: Uint8Array,
): boolean {
	return publicKey.length === KEY_BYTES && verify(signature, message, publicKey, { zip215: false });
}

/**
 * Builds the base point's multiplication table, which the first signature or verification would
 * otherwise wait for. It blocks the JavaScript thread once; later calls are cheap.
 */
export function warmUpEd25519(): void {
	Point.BASE.multiply(2n);
}
