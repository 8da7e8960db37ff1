/**
 * Decodes unpadded base64url, or returns null unless `text` is the canonical encoding of its bytes.
 * `Buffer.from` alone skips foreign characters and ignores trailing bits.
 */
export function decodeCanonicalBase64url(text: string): Buffer | null {
	const bytes = Buffer.from(text, "base64url");
	return bytes.toString("base64url") === text ? bytes : null;
}
