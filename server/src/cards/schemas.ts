import { z } from "zod";
import { calendarDateSchema, idSchema, instantSchema } from "../http/fields.ts";

export const cardStatusSchema = z
	.enum(["active", "suspended", "revoked"])
	.meta({ id: "CardStatus" });
export type CardStatus = z.infer<typeof cardStatusSchema>;

export const displayStatusSchema = z
	.enum([...cardStatusSchema.options, "expired"])
	.meta({ id: "DisplayStatus" });

export const employmentTypeSchema = z
	.enum(["employee", "contractor"])
	.meta({ id: "EmploymentType" });
export type EmploymentType = z.infer<typeof employmentTypeSchema>;

const expiryStateSchema = z
	.enum(["valid", "expiring", "expired"])
	.meta({ id: "ExpiryState", description: "expiring: 30 days or fewer remain." });

export const cardNumberSchema = z
	.string()
	.trim()
	.min(1)
	.max(20)
	.regex(/^[ -~]*$/, "Expected printable ASCII characters");

export const namedReferenceSchema = z
	.object({ id: idSchema, name: z.string() })
	.meta({ id: "NamedReference" });

export const accreditationSchema = z
	.object({
		id: idSchema,
		name: z.string(),
		issuer: z.string().nullable(),
		number: z.string().nullable(),
		expiresOn: calendarDateSchema.nullable(),
		notes: z.string().nullable(),
		state: expiryStateSchema,
		daysLeft: z.int().nullable().describe("0 on the last valid day; null without an expiry."),
	})
	.meta({ id: "Accreditation" });

/** A card as its holder and the organisation's admins see it. */
export const cardSchema = z
	.object({
		id: idSchema,
		fullName: z.string(),
		organisationName: z.string(),
		employmentType: employmentTypeSchema,
		role: namedReferenceSchema,
		site: namedReferenceSchema,
		cardNumber: z.string(),
		photoId: idSchema,
		photoPath: z.string(),
		status: cardStatusSchema,
		displayStatus: displayStatusSchema,
		statusReason: z.string().nullable(),
		version: z.int(),
		issuedAt: instantSchema,
		expiresOn: calendarDateSchema,
		expiresAt: instantSchema.describe("The end of expiresOn in the organisation's time zone."),
		expiryState: expiryStateSchema,
		daysLeft: z.int().describe("0 on the last valid day."),
		complianceNotes: z.string().nullable(),
		accreditations: z.array(accreditationSchema),
		siteRequirements: z.array(z.object({ name: z.string(), isMet: z.boolean() })),
	})
	.meta({ id: "Card" });
export type Card = z.infer<typeof cardSchema>;
