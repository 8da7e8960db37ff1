import { randomInt } from "node:crypto";

/** Without 0, O, 1, I and L, which are mistaken for each other. */
const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
	return Array.from({ length: INVITE_CODE_LENGTH }, () =>
		INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
	).join("");
}

/** Accepts any case, and spaces or dashes between the characters. */
export function normaliseInviteCode(text: string): string {
	return text
		.normalize("NFKC")
		.replace(/[^\p{L}\p{N}]/gu, "")
		.toUpperCase();
}
