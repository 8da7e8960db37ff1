import { z } from "zod";
import { appRoleSchema } from "../auth/authorisation.ts";
import { fullNameSchema, idSchema, instantSchema } from "../http/fields.ts";
import { cardProposalSchema, newCardSchema } from "../people/schemas.ts";

const MAX_SELECTION_SIZE = 200;

export const approvalRequestSchema = z
	.object({
		id: idSchema.describe("The membership id."),
		fullName: z.string(),
		email: z.string(),
		requestedAt: instantSchema,
		proposal: z.union([cardProposalSchema, z.null()]),
		isComplete: z.boolean().describe("The proposal has a photo and valid card fields."),
	})
	.meta({ id: "ApprovalRequest" });
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const approvalSchema = z
	.object({
		appRole: appRoleSchema,
		fullName: fullNameSchema.optional().describe("Replaces the name that the applicant entered."),
		card: newCardSchema.optional(),
	})
	.meta({ id: "Approval" });
export type Approval = z.infer<typeof approvalSchema>;

export const bulkApprovalSchema = z
	.object({
		requests: z
			.array(z.object({ id: idSchema, photoId: idSchema }))
			.min(1)
			.max(MAX_SELECTION_SIZE)
			.describe("photoId is the photo that the admin saw: a request with another is skipped."),
	})
	.meta({ id: "BulkApproval" });
export type BulkApproval = z.infer<typeof bulkApprovalSchema>;
