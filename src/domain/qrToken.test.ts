import { base64urlnopad } from "@scure/base";
import fc from "fast-check";
import QRCode from "qrcode";
import { vectors } from "@/test/qrTokenVectors";
import { appendDeviceProof } from "./deviceProof";
import { decodeQrToken, verifyQrToken } from "./qrToken";

const { publicKeys, organisationId, tokens } = vectors;
const deviceSeed = base64urlnopad.decode(vectors.device.seed);
const presentedAtMs = vectors.deviceProof.presentedAt * 1000;

function getExpectedPayload(name) {
	const payload = vectors.payloads[name] ?? null;
	if (payload?.kind !== "offline") return payload;
	return { ...payload, devicePublicKey: base64urlnopad.decode(payload.devicePublicKey) };
}

function verifyAt(token, now) {
	return verifyQrToken(token, { publicKeys, organisationId, nowMs: new Date(now).getTime() });
}

/** Runs `callback` with the globals that Hermes lacks removed. */
function runWithHermesGlobals(callback) {
	const descriptors = Object.getOwnPropertyDescriptors(globalThis);
	const names = ["crypto", "Buffer", "Intl"];
	for (const name of names) delete globalThis[name];
	try {
		return callback();
	} finally {
		for (const name of names) Object.defineProperty(globalThis, name, descriptors[name]);
	}
}

describe("decodeQrToken", () => {
	it("reads an offline token that has no proof yet", () => {
		expect(decodeQrToken(tokens.offline).payload).toEqual(getExpectedPayload("offline"));
	});

	it("returns null for any text", () => {
		const property = fc.property(fc.string({ unit: "binary", size: "large" }), (text) => {
			expect(decodeQrToken(text)).toBeNull();
		});

		fc.assert(property, { seed: 8032, numRuns: 1000 });
	});

	it("does not throw for any bytes in the payload segment", () => {
		const property = fc.property(fc.uint8Array({ maxLength: 240, size: "max" }), (bytes) => {
			const token = `CM1.${base64urlnopad.encode(bytes)}.${"A".repeat(86)}`;

			expect(() => decodeQrToken(token)).not.toThrow();
		});

		fc.assert(property, { seed: 8032, numRuns: 1000 });
	});
});

describe("verifyQrToken", () => {
	it.each(vectors.verifications)("returns $expectedReason for $name", (vector) => {
		const { reason, payload } = verifyAt(vector.token, vector.now);

		expect(reason).toBe(vector.expectedReason);
		expect(payload).toEqual(getExpectedPayload(vector.expectedPayload));
	});

	it("returns no payload for a valid token with a character replaced, inserted or deleted", () => {
		const editArbitrary = fc.record({
			offset: fc.noBias(fc.nat()),
			deleteCount: fc.nat({ max: 1 }),
			insertion: fc.stringMatching(/^[\w.=-]?$/),
		});
		const validVectors = vectors.verifications.filter((vector) => vector.expectedReason === null);
		const property = fc.property(
			fc.constantFrom(...validVectors),
			editArbitrary,
			({ token, now }, edit) => {
				const index = edit.offset % token.length;
				const alteredToken =
					token.slice(0, index) + edit.insertion + token.slice(index + edit.deleteCount);
				fc.pre(alteredToken !== token);

				expect(verifyAt(alteredToken, now).payload).toBeNull();
			},
		);

		fc.assert(property, { seed: 8032, numRuns: 500 });
	});

	it("verifies a fresh proof without crypto.subtle, Buffer or Intl", () => {
		const { reason } = runWithHermesGlobals(() =>
			verifyAt(appendDeviceProof(tokens.offline, deviceSeed, presentedAtMs), presentedAtMs),
		);

		expect(reason).toBeNull();
	});
});

describe("QR version with a 48-byte name and a 20-character card number", () => {
	// Byte mode is the least compact, so the result holds for any token of the same length.
	const getQrVersion = (token) =>
		QRCode.create([{ data: token, mode: "byte" }], { errorCorrectionLevel: "L" }).version;

	it("is at most 10 for a live token", () => {
		expect(getQrVersion(tokens.longestLive)).toBeLessThanOrEqual(10);
	});

	it("is at most 13 for an offline token", () => {
		const token = appendDeviceProof(tokens.longestOffline, deviceSeed, presentedAtMs);

		expect(getQrVersion(token)).toBeLessThanOrEqual(13);
	});
});
