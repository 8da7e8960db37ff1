import { base64urlnopad, utf8 } from "@scure/base";
import { derivePublicKey, signMessage } from "./ed25519";

/** Returns the base64url public key to register for `deviceSeed`, which is 32 random bytes. */
export function deriveDevicePublicKey(deviceSeed: Uint8Array): string {
	return base64urlnopad.encode(derivePublicKey(deviceSeed));
}

/** Returns the text of an offline QR code presented at `nowMs`, which is server time. */
export function appendDeviceProof(
	offlineToken: string,
	deviceSeed: Uint8Array,
	nowMs: number,
): string {
	const message = `${offlineToken}.${Math.floor(nowMs / 1000)}`;
	const deviceSignature = signMessage(utf8.decode(message), deviceSeed);
	return `${message}.${base64urlnopad.encode(deviceSignature)}`;
}
