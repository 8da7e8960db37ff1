import { generateKeyPairSync } from "node:crypto";
import { setImmediate as waitForNextTurn } from "node:timers/promises";
import { describe, expect, it } from "vitest";
import { signMessage } from "../qr-token/ed25519.ts";
import { hashPassword } from "./passwords.ts";

describe("hashPassword", () => {
	it("uses Argon2id", async () => {
		expect(await hashPassword("four unrelated long words")).toMatch(/^\$argon2id\$/);
	});

	it("does not queue an Ed25519 operation behind 40 pending hashes", async () => {
		const { privateKey } = generateKeyPairSync("ed25519");
		const hashes = Array.from({ length: 40 }, () => hashPassword("four unrelated long words"));
		await waitForNextTurn();

		const firstResult = await Promise.race([
			signMessage(Buffer.from("token"), privateKey).then(() => "signature"),
			hashes[20].then(() => "hash"),
		]);

		await Promise.all(hashes);
		expect(firstResult).toBe("signature");
	});
});
