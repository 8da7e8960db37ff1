import { hex } from "@scure/base";
import { vectors } from "@/test/qrTokenVectors";
import { derivePublicKey, signMessage, verifySignature, warmUpEd25519 } from "./ed25519";

function verifyVector({ signature, message, publicKey }) {
	return verifySignature(hex.decode(signature), hex.decode(message), hex.decode(publicKey));
}

describe.each(vectors.rfc8032)("RFC 8032 $name", (vector) => {
	const seed = hex.decode(vector.seed);

	it("derives the public key", () => {
		expect(hex.encode(derivePublicKey(seed))).toBe(vector.publicKey);
	});

	it("produces the signature", () => {
		expect(hex.encode(signMessage(hex.decode(vector.message), seed))).toBe(vector.signature);
	});

	it("verifies the signature", () => {
		expect(verifyVector(vector)).toBe(true);
	});
});

describe("verifySignature", () => {
	it("rejects the signature that holds for every message under a small-order key", () => {
		const identityPoint = `01${"00".repeat(31)}`;
		const signature = `${identityPoint}${"00".repeat(32)}`;

		expect(verifyVector({ signature, message: "72", publicKey: identityPoint })).toBe(false);
	});

	it("returns false for a public key of the wrong length", () => {
		expect(verifyVector({ ...vectors.rfc8032[0], publicKey: "d75a" })).toBe(false);
	});

	it("verifies after warmUpEd25519", () => {
		warmUpEd25519();

		expect(verifyVector(vectors.rfc8032[0])).toBe(true);
	});
});
