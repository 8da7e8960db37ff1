import { z } from "zod";
import { appRoleSchema, membershipStateSchema } from "../auth/authorisation.ts";
import { fullNameSchema, idSchema } from "../http/fields.ts";
import { INVITE_CODE_LENGTH, normaliseInviteCode } from "./invite-code.ts";

export const membershipRequestSchema = z
	.object({
		inviteCode: z.string().overwrite(normaliseInviteCode).length(INVITE_CODE_LENGTH),
		fullName: fullNameSchema,
	})
	.meta({ id: "MembershipRequest" });
export type MembershipRequest = z.output<typeof membershipRequestSchema>;

/** A membership as its user sees it. */
export const membershipSchema = z
	.object({
		id: idSchema,
		organisationId: idSchema,
		organisationName: z.string(),
		fullName: z.string(),
		appRole: appRoleSchema,
		state: membershipStateSchema,
		rejectReason: z.string().nullable(),
		offlineHours: z.int(),
		proposedPhotoId: idSchema.nullable().describe("Set only while the membership is pending."),
	})
	.meta({ id: "Membership" });
export type Membership = z.infer<typeof membershipSchema>;
