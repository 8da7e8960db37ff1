import { createPrivateKey, createPublicKey, type KeyObject, sign, verify } from "node:crypto";
import { promisify } from "node:util";
import { Point } from "@noble/ed25519";

/** The length of an Ed25519 seed, and of a public key. */
export const KEY_BYTES = 32;

/** The PKCS #8 encoding of an Ed25519 private key, up to its seed (RFC 8410, section 7). */
const PKCS8_PREFIX = Buffer.from("302e020100300506032b657004220420", "hex");

// With a callback, sign and verify run on the thread pool instead of the event loop.
const signAsync = promisify(sign);
const verifyAsync = promisify(verify);

export function importPrivateKey(seed: Uint8Array): KeyObject {
	return createPrivateKey({
		key: Buffer.concat([PKCS8_PREFIX, seed]),
		format: "der",
		type: "pkcs8",
	});
}

export function importPublicKey(bytes: Uint8Array): KeyObject {
	const x = Buffer.from(bytes).toString("base64url");
	return createPublicKey({ key: { kty: "OKP", crv: "Ed25519", x }, format: "jwk" });
}

/** Returns the 32 bytes of `publicKey`, which end its SPKI encoding, as base64url. */
export function exportPublicKey(publicKey: KeyObject): string {
	return publicKey
		.export({ format: "der", type: "spki" })
		.subarray(-KEY_BYTES)
		.toString("base64url");
}

export function signMessage(message: Uint8Array, privateKey: KeyObject): Promise<Buffer> {
	return signAsync(null, message, privateKey);
}

export function verifySignature(
	signature: Uint8Array,
	message: Uint8Array,
	publicKey: KeyObject,
): Promise<boolean> {
	return verifyAsync(null, message, publicKey, signature);
}

/**
 * Whether `bytes` is the canonical encoding of a point of prime order. OpenSSL accepts a
 * small-order key, for which anyone can forge a device proof, so registration must reject it.
 */
export function isValidDevicePublicKey(bytes: Uint8Array): boolean {
	try {
		const point = Point.fromBytes(bytes);
		return !point.isSmallOrder() && point.isTorsionFree();
	} catch {
		return false;
	}
}
