import { createPublicKey } from "node:crypto";
import { Point } from "@noble/ed25519";
import { describe, expect, it } from "vitest";
import {
	exportPublicKey,
	importPrivateKey,
	importPublicKey,
	isValidDevicePublicKey,
	signMessage,
	verifySignature,
} from "./ed25519.ts";
import vectors from "./test-vectors.json" with { type: "json" };

const ORDER_8_POINT = "26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05";

const decodeHex = (text) => Buffer.from(text, "hex");

describe.each(vectors.rfc8032)("RFC 8032 $name", ({ seed, publicKey, message, signature }) => {
	const privateKey = importPrivateKey(decodeHex(seed));

	it("derives the public key", () => {
		expect(exportPublicKey(createPublicKey(privateKey))).toBe(
			decodeHex(publicKey).toString("base64url"),
		);
	});

	it("produces the signature", async () => {
		expect(await signMessage(decodeHex(message), privateKey)).toEqual(decodeHex(signature));
	});

	it("verifies the signature", async () => {
		const key = importPublicKey(decodeHex(publicKey));

		expect(await verifySignature(decodeHex(signature), decodeHex(message), key)).toBe(true);
	});
});

describe("isValidDevicePublicKey", () => {
	it("accepts a key derived from a seed", () => {
		expect(isValidDevicePublicKey(Buffer.from(vectors.device.publicKey, "base64url"))).toBe(true);
	});

	it.each([
		["the identity point", `01${"00".repeat(31)}`],
		["a point of order 4", "00".repeat(32)],
		["a point of order 8", ORDER_8_POINT],
		["a point of mixed order", Point.BASE.add(Point.fromHex(ORDER_8_POINT)).toHex()],
		["a y coordinate that is not on the curve", `02${"00".repeat(31)}`],
		["a y coordinate that is not reduced", `${"ff".repeat(31)}7f`],
		["31 bytes", vectors.rfc8032[0].publicKey.slice(2)],
	])("rejects %s", (_name, publicKey) => {
		expect(isValidDevicePublicKey(decodeHex(publicKey))).toBe(false);
	});
});
