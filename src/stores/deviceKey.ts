import { base64 } from "@scure/base";
import { deriveDevicePublicKey } from "@/domain/deviceProof";
import { KEY_BYTES } from "@/domain/ed25519";
import type { KeychainService, Services } from "@/services/Services";

const DEVICE_SEED_KEY = "deviceSeed";

/** The Ed25519 seed that signs this device's proofs, or null before the first sign-in. */
export async function readDeviceSeed(keychain: KeychainService): Promise<Uint8Array | null> {
	const encodedSeed = await keychain.getItem(DEVICE_SEED_KEY);
	return encodedSeed === null ? null : base64.decode(encodedSeed);
}

/** The public key that a sign-in registers with its session. Creates the seed on first use. */
export async function getDevicePublicKey({ keychain, random }: Services): Promise<string> {
	const seed = (await readDeviceSeed(keychain)) ?? (await random.getBytes(KEY_BYTES));
	await keychain.setItem(DEVICE_SEED_KEY, base64.encode(seed));
	return deriveDevicePublicKey(seed);
}
