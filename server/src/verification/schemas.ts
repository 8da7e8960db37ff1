import { z } from "zod";
import { accreditationSchema, cardSchema, cardStatusSchema } from "../cards/schemas.ts";
import { idSchema, instantSchema } from "../http/fields.ts";
import { publicKeysSchema } from "../qr-token/schemas.ts";

const MAX_SCANS_PER_UPLOAD = 100;

const scannedTextSchema = z.string().describe("The text of the QR code, whatever it holds.");
const scanResultSchema = z.enum(["valid", "invalid"]);

const scanReasonSchema = z
	.enum([
		"unknown",
		"bad_signature",
		"token_expired",
		"revoked",
		"suspended",
		"card_expired",
		"card_changed",
	])
	.meta({ id: "ScanReason" });

export const scanParamsSchema = z.object({ scanId: idSchema });

export const verifyRequestSchema = z.object({
	scanId: idSchema,
	token: scannedTextSchema,
	siteId: idSchema.nullish().describe("Where the verifier stands."),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** A card as a verifier sees it: without compliance notes, status reason or accreditation notes. */
const scannedCardSchema = cardSchema
	.pick({
		fullName: true,
		organisationName: true,
		employmentType: true,
		role: true,
		site: true,
		cardNumber: true,
		expiresOn: true,
	})
	.extend({
		accreditations: z.array(
			accreditationSchema
				.pick({ id: true, name: true, expiresOn: true, state: true, daysLeft: true })
				.meta({ id: "ScannedAccreditation" }),
		),
	})
	.meta({ id: "ScannedCard" });

export const verificationSchema = z
	.object({
		result: scanResultSchema,
		reason: z.union([scanReasonSchema, z.null()]),
		checkedAt: instantSchema,
		card: z.union([scannedCardSchema, z.null()]).describe("Null unless result is valid."),
		missingAccreditations: z
			.array(z.string())
			.describe("What siteId requires and a valid card lacks, or holds only expired."),
	})
	.meta({ id: "Verification" });
export type Verification = z.infer<typeof verificationSchema>;

export const revocationListQuerySchema = z.object({
	since: instantSchema
		.optional()
		.describe("The serverTime of the last response. Limits entries to the changes since then."),
});

const revocationEntrySchema = z
	.object({
		cardId: idSchema,
		version: z.int(),
		status: cardStatusSchema,
		keepUntil: instantSchema.describe("Every token from before the change has expired by then."),
	})
	.meta({ id: "RevocationListEntry" });
export type RevocationEntry = z.infer<typeof revocationEntrySchema>;

export const revocationListSchema = z
	.object({
		serverTime: instantSchema,
		offlineHours: z.int(),
		publicKeys: publicKeysSchema,
		entries: z.array(revocationEntrySchema),
	})
	.meta({ id: "RevocationList" });

const offlineScanSchema = z
	.object({
		scanId: idSchema,
		token: scannedTextSchema,
		scannedAt: instantSchema,
		result: scanResultSchema.describe("What the verifier's phone showed."),
		reason: scanReasonSchema.optional(),
		siteId: idSchema.optional(),
	})
	.meta({ id: "OfflineScan" });
export type OfflineScan = z.infer<typeof offlineScanSchema>;

export const offlineScansRequestSchema = z.object({
	organisationId: idSchema.describe("Where the scans were made; any of the user's organisations."),
	// A malformed scan becomes null instead of failing the batch, which would block the queue.
	scans: z
		.array(z.union([offlineScanSchema, z.unknown().transform(() => null)]))
		.max(MAX_SCANS_PER_UPLOAD),
});

export const offlineScansResponseSchema = z.object({
	rejectedIndexes: z
		.array(z.int())
		.describe("The malformed scans. Every other one is logged, now or earlier."),
});
