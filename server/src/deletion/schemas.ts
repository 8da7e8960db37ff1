import { z } from "zod";
import { calendarDateSchema, idSchema, instantSchema } from "../http/fields.ts";
import { createPageSchema } from "../http/paging.ts";

const dueOnSchema = calendarDateSchema.describe("A job completes the request on this date.");

const organisationDeletionSchema = z
	.object({
		organisationId: idSchema,
		organisationName: z.string(),
		isLastAdmin: z.boolean().describe("The deletion would leave the organisation with no admin."),
		requestedAt: instantSchema.nullable().describe("Null without a request."),
		dueOn: dueOnSchema.nullable(),
	})
	.meta({ id: "OrganisationDeletion" });
export type OrganisationDeletion = z.infer<typeof organisationDeletionSchema>;

export const deletionStateSchema = z
	.object({
		state: z.enum(["none", "open", "done"]).describe("done: the account no longer exists."),
		organisations: z.array(organisationDeletionSchema).describe("One for each membership."),
	})
	.meta({ id: "DeletionState" });
export type DeletionState = z.infer<typeof deletionStateSchema>;

const deletionRequestSchema = z
	.object({
		id: idSchema,
		personId: idSchema,
		fullName: z.string(),
		email: z.string(),
		createdAt: instantSchema,
		dueOn: dueOnSchema,
		daysLeft: z.int(),
		isLastAdmin: z.boolean().describe("If true, only the job can complete the request."),
	})
	.meta({ id: "DeletionRequest" });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionRequestPageSchema = createPageSchema(deletionRequestSchema).extend({
	openCount: z.int(),
});
export type DeletionRequestPage = z.infer<typeof deletionRequestPageSchema>;
