import { z } from "zod";

// Control characters other than line feed, unpaired surrogates, zero-width spaces and
// bidirectional overrides. PostgreSQL rejects the first two; the others disguise a name.
const INVISIBLE_CHARACTERS = /[^\P{Cc}\n]|[\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

const MAX_INSTANT_LENGTH = "2027-03-10T09:00:00.123456789Z".length;

function normaliseMultilineText(text: string): string {
	return text.replaceAll("\t", " ").replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
}

export function normaliseLine(text: string): string {
	return normaliseMultilineText(text).replace(/\s+/g, " ");
}

/** One line, trimmed and in NFC. zod counts the length in code points. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
	return z.string().overwrite(normaliseLine).min(minLength).max(maxLength);
}

export function createMultilineSchema(minLength: number, maxLength: number): z.ZodString {
	return z.string().overwrite(normaliseMultilineText).min(minLength).max(maxLength);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** PostgreSQL has no year 0, and cannot parse a fraction of a second of unbounded length. */
export const instantSchema = z.iso
	.datetime()
	.refine(
		(instant) => instant >= "1900" && instant.length <= MAX_INSTANT_LENGTH,
		"Expected a year from 1900 and at most nine decimal places",
	);

/** From 1900 to 2199: PostgreSQL has no year 0, and any other year is a typing error. */
export const calendarDateSchema = z.iso
	.date()
	.refine((date) => date >= "1900" && date < "2200", "Expected a year from 1900 to 2199");

export const emailSchema = z
	.string()
	.overwrite((email) => normaliseLine(email).toLowerCase())
	.max(254)
	.check(z.email())
	.meta({ format: "email" });

export const fullNameSchema = createLineSchema(2, 100);
export const reasonSchema = createMultilineSchema(1, 500);
/** The name of an organisation, site, role or accreditation. */
export const labelSchema = createLineSchema(1, 100);

export const languageSchema = z.enum(["en", "fr"]).meta({ id: "Language" });
export type Language = z.infer<typeof languageSchema>;

export const emptyResponseSchema = z.object({});
