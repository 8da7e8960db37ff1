import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { signQrToken, verifyQrToken } from "./qr-token.ts";
import { parseSigningKeys } from "./signing-keys.ts";
import vectors from "./test-vectors.json" with { type: "json" };

const keys = parseSigningKeys(vectors.signingKeys);
const propertyOptions = { seed: 8032, numRuns: 1000 };

function getPayload(name) {
	const payload = vectors.payloads[name];
	if (payload.kind === "live") return payload;
	return { ...payload, devicePublicKey: Buffer.from(payload.devicePublicKey, "base64url") };
}

function verifyAt(token, now) {
	return verifyQrToken(token, { keys, organisationId: vectors.organisationId, now: new Date(now) });
}

function verifyAtIssue(token) {
	return verifyAt(token, vectors.payloads.live.issuedAt * 1000);
}

describe("signQrToken", () => {
	it.each(Object.keys(vectors.tokens))("produces the %s vector", async (name) => {
		expect(await signQrToken(getPayload(name), keys)).toBe(vectors.tokens[name]);
	});

	it.each([
		["ä".repeat(100), "ä".repeat(24)],
		[`${"a".repeat(47)}ä`, "a".repeat(47)],
		[`${"a".repeat(45)}𠮷`, "a".repeat(45)],
	])(
		"cuts displayName to 48 bytes at a code point boundary (%#)",
		async (displayName, expected) => {
			const token = await signQrToken({ ...getPayload("live"), displayName }, keys);

			const { payload } = await verifyAtIssue(token);

			expect(payload.displayName).toBe(expected);
		},
	);

	it.each([
		["a cardId that is not a UUID", { cardId: "42" }],
		["a fractional issuedAt", { issuedAt: 1.5 }],
		["an expiresAt in milliseconds", { expiresAt: 1_782_806_460_000 }],
		["a devicePublicKey of 31 bytes", { devicePublicKey: new Uint8Array(31) }],
	])("rejects %s", async (_name, fields) => {
		await expect(signQrToken({ ...getPayload("offline"), ...fields }, keys)).rejects.toThrow();
	});

	it("rejects a payload that is too long to verify", async () => {
		const payload = { ...getPayload("live"), cardNumber: "9".repeat(200) };

		await expect(signQrToken(payload, keys)).rejects.toThrow("at most 316 characters");
	});
});

describe("verifyQrToken", () => {
	it.each(vectors.verifications)("returns $expectedReason for $name", async (vector) => {
		expect(await verifyAt(vector.token, vector.now)).toEqual({
			reason: vector.expectedReason,
			payload: vector.expectedPayload && getPayload(vector.expectedPayload),
		});
	});

	it("returns unknown for any text", async () => {
		const property = fc.asyncProperty(
			fc.string({ unit: "binary", size: "large" }),
			async (text) => {
				expect(await verifyAtIssue(text)).toEqual({ reason: "unknown", payload: null });
			},
		);

		await fc.assert(property, propertyOptions);
	});

	it("returns no payload for any bytes in the payload segment", async () => {
		const signature = vectors.tokens.live.split(".")[2];
		const property = fc.asyncProperty(
			fc.uint8Array({ maxLength: 240, size: "max" }),
			async (bytes) => {
				const token = `CM1.${Buffer.from(bytes).toString("base64url")}.${signature}`;

				expect((await verifyAtIssue(token)).payload).toBeNull();
			},
		);

		await fc.assert(property, propertyOptions);
	});

	it("returns no payload for a valid token with a character replaced, inserted or deleted", async () => {
		const property = fc.asyncProperty(
			fc.constantFrom(...vectors.verifications.filter((vector) => vector.expectedReason === null)),
			fc.noBias(fc.nat()),
			fc.nat({ max: 1 }),
			fc.stringMatching(/^[\w.=-]?$/),
			async ({ token, now }, offset, deleteCount, insertion) => {
				const alteredToken = [...token]
					.toSpliced(offset % token.length, deleteCount, insertion)
					.join("");
				fc.pre(alteredToken !== token);

				expect((await verifyAt(alteredToken, now)).payload).toBeNull();
			},
		);

		await fc.assert(property, propertyOptions);
	});
});
