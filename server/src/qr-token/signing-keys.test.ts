import { describe, expect, it } from "vitest";
import { generateSigningKey, listPublicKeys, parseSigningKeys } from "./signing-keys.ts";
import vectors from "./test-vectors.json" with { type: "json" };

const seed = vectors.device.seed;

describe("parseSigningKeys", () => {
	it("makes the first entry the active key", () => {
		expect(parseSigningKeys(`1:${seed},2:${seed}`).activeKey.keyId).toBe(1);
	});

	it("ignores whitespace around entries", () => {
		const keys = parseSigningKeys(` ${vectors.signingKeys.replace(",", ", ")}\n`);

		expect(listPublicKeys(keys)).toEqual(vectors.publicKeys);
	});

	describe.each([
		["an empty setting", "", "entry 1 must be <keyId>:<seed>"],
		["a seed without a keyId", seed, "entry 1 must be <keyId>:<seed>"],
		["a seed before its keyId", `${seed}:1`, "entry 1 must be <keyId>:<seed>"],
		["a keyId above 127", `128:${seed}`, "keyId of 0-127"],
		["a short seed", `1:${seed},2:${seed.slice(0, 40)}`, "entry 2 must have a seed of 32 bytes"],
		["a padded seed", `1:${seed}=`, "unpadded base64url"],
		["a repeated keyId", `1:${seed},1:${seed}`, "got 1 twice"],
	])("given %s", (_name, text, expectedMessage) => {
		it("names the cause", () => {
			expect(() => parseSigningKeys(text)).toThrow(expectedMessage);
		});

		it("keeps the seed out of the error", () => {
			expect(() => parseSigningKeys(text)).toThrow(
				expect.objectContaining({ message: expect.not.stringContaining(seed.slice(0, 8)) }),
			);
		});
	});
});

describe("generateSigningKey", () => {
	it("returns an entry that parses with the given keyId", () => {
		expect(parseSigningKeys(generateSigningKey(7)).activeKey.keyId).toBe(7);
	});

	it("returns a different seed on each call", () => {
		expect(generateSigningKey(1)).not.toBe(generateSigningKey(1));
	});

	it.each([-1, 1.5, 128, Number.NaN])("rejects keyId %d", (keyId) => {
		expect(() => generateSigningKey(keyId)).toThrow(`keyId must be an integer 0-127, got ${keyId}`);
	});
});

describe("listPublicKeys", () => {
	it("lists the public key of every entry", () => {
		expect(listPublicKeys(parseSigningKeys(vectors.signingKeys))).toEqual(vectors.publicKeys);
	});
});
