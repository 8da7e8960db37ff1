import { base64urlnopad } from "@scure/base";
import { vectors } from "@/test/qrTokenVectors";
import { appendDeviceProof, deriveDevicePublicKey } from "./deviceProof";

const deviceSeed = base64urlnopad.decode(vectors.device.seed);

describe("deriveDevicePublicKey", () => {
	it("derives the vector's public key", () => {
		expect(deriveDevicePublicKey(deviceSeed)).toBe(vectors.device.publicKey);
	});
});

describe("appendDeviceProof", () => {
	it.each([0, 999])("produces the vector's token %d ms into presentedAt", (milliseconds) => {
		const nowMs = vectors.deviceProof.presentedAt * 1000 + milliseconds;

		expect(appendDeviceProof(vectors.tokens.offline, deviceSeed, nowMs)).toBe(
			vectors.deviceProof.token,
		);
	});
});
