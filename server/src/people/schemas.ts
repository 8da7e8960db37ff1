import { z } from "zod";
import { appRoleSchema, membershipStateSchema } from "../auth/authorisation.ts";
import {
	cardSchema,
	cardStatusSchema,
	displayStatusSchema,
	employmentTypeSchema,
	namedReferenceSchema,
} from "../cards/schemas.ts";
import {
	calendarDateSchema,
	createLineSchema,
	createMultilineSchema,
	fullNameSchema,
	idSchema,
	instantSchema,
	reasonSchema,
} from "../http/fields.ts";
import { pageQuerySchema } from "../http/paging.ts";
import { cardFieldsSchema } from "./card-fields.ts";

/** Counting stops here, so that a count costs the same in an organisation of any size. */
export const COUNT_LIMIT = 10_000;
const MAX_SELECTION_SIZE = 1000;

export const countSchema = z.int().describe(`${COUNT_LIMIT} stands for that many or more.`);

export const personStateSchema = z
	.enum([
		...displayStatusSchema.options,
		"no_card",
		"expiring",
		"expiring_accreditation",
		"missing_accreditation",
	])
	.meta({
		id: "PersonState",
		description:
			"A card's displayStatus, or no_card. expiring: the card has 30 days or fewer left. " +
			"expiring_accreditation: an accreditation has 30 days or fewer left and no renewal. " +
			"missing_accreditation: one that the card's site requires is absent or expired.",
	});
export type PersonState = z.infer<typeof personStateSchema>;

export const peopleFilterSchema = z.object({
	search: createLineSchema(0, 200)
		.optional()
		.describe("Words, each of which is part of the name, e-mail or card number."),
	state: personStateSchema.optional(),
	siteId: idSchema.optional(),
	employmentType: employmentTypeSchema.optional(),
});
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

export const peopleQuerySchema = peopleFilterSchema.extend(pageQuerySchema.shape);
export type PeopleQuery = z.output<typeof peopleQuerySchema>;

export const peopleCountsSchema = z
	.object({ total: countSchema, byState: z.record(personStateSchema, countSchema) })
	.meta({ id: "PeopleCounts" });
export type PeopleCounts = z.infer<typeof peopleCountsSchema>;

const cardSummarySchema = cardSchema
	.pick({
		cardNumber: true,
		photoId: true,
		photoPath: true,
		status: true,
		displayStatus: true,
		employmentType: true,
		role: true,
		site: true,
		expiresOn: true,
		expiryState: true,
		daysLeft: true,
	})
	.extend({
		missingAccreditations: z.array(z.string()),
		expiringAccreditations: z.array(z.string()),
	})
	.meta({ id: "CardSummary" });

const memberShape = {
	id: idSchema.describe("The membership id."),
	fullName: z.string(),
	email: z.string(),
	appRole: appRoleSchema,
};

export const personSummarySchema = z
	.object({ ...memberShape, card: z.union([cardSummarySchema, z.null()]) })
	.meta({ id: "PersonSummary" });
export type PersonSummary = z.infer<typeof personSummarySchema>;

export const cardProposalSchema = z
	.object({
		photoId: idSchema.nullable(),
		photoPath: z.string().nullable(),
		employmentType: z.union([employmentTypeSchema, z.null()]),
		role: z.union([namedReferenceSchema, z.null()]),
		site: z.union([namedReferenceSchema, z.null()]),
		expiresOn: calendarDateSchema.nullable(),
		cardNumber: z.string().nullable(),
	})
	.meta({ id: "CardProposal", description: "An applicant's photo and an invitation's details." });
export type CardProposal = z.infer<typeof cardProposalSchema>;

export const personSchema = z
	.object({
		...memberShape,
		state: membershipStateSchema,
		updatedAt: instantSchema.describe("The revision that a save must be based on."),
		card: z.union([cardSchema, z.null()]),
		proposal: z.union([cardProposalSchema, z.null()]),
	})
	.meta({ id: "Person" });
export type Person = z.infer<typeof personSchema>;

export const newCardSchema = cardFieldsSchema.extend({ photoId: idSchema }).meta({ id: "NewCard" });
export type NewCard = z.infer<typeof newCardSchema>;

export const personChangesSchema = newCardSchema
	.extend({ fullName: fullNameSchema, complianceNotes: createMultilineSchema(0, 2000) })
	.partial()
	.extend({ updatedAt: instantSchema })
	.meta({ id: "PersonChanges", description: "An absent field keeps its value." });
export type PersonChanges = z.infer<typeof personChangesSchema>;

export const reasonBodySchema = z.object({ reason: reasonSchema }).meta({ id: "ReasonBody" });

export const statusChangeSchema = reasonBodySchema
	.extend({ status: cardStatusSchema })
	.meta({ id: "StatusChange" });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const bulkSuspensionSchema = reasonBodySchema
	.extend({ ids: z.array(idSchema).min(1).max(MAX_SELECTION_SIZE) })
	.meta({ id: "BulkSuspension" });
export type BulkSuspension = z.infer<typeof bulkSuspensionSchema>;

export const bulkRenewalSchema = bulkSuspensionSchema
	.extend({ expiresOn: cardFieldsSchema.shape.expiresOn })
	.meta({ id: "BulkRenewal" });
export type BulkRenewal = z.infer<typeof bulkRenewalSchema>;

export const bulkResultSchema = z
	.object({
		changedIds: z.array(idSchema),
		skippedIds: z.array(idSchema).describe("Those to which the action does not apply."),
	})
	.meta({ id: "BulkResult" });
export type BulkResult = z.infer<typeof bulkResultSchema>;
