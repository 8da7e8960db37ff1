import { z } from "zod";
import { employmentTypeSchema, namedReferenceSchema } from "../cards/schemas.ts";
import {
	calendarDateSchema,
	createLineSchema,
	emailSchema,
	fullNameSchema,
	idSchema,
	instantSchema,
} from "../http/fields.ts";
import { pageQuerySchema } from "../http/paging.ts";
import { cardFieldsSchema } from "../people/card-fields.ts";

export const newInvitationSchema = z
	.object({ email: emailSchema, fullName: fullNameSchema, ...cardFieldsSchema.shape })
	.meta({ id: "NewInvitation" });
export type NewInvitation = z.output<typeof newInvitationSchema>;

const cardDetailsShape = {
	id: idSchema,
	fullName: z.string(),
	employmentType: employmentTypeSchema,
	expiresOn: calendarDateSchema.describe("The card's expiry."),
};

export const invitationSchema = z
	.object({
		...cardDetailsShape,
		email: z.string(),
		role: namedReferenceSchema,
		site: namedReferenceSchema,
		cardNumber: z.string().nullable(),
		state: z.enum(["waiting", "expired", "declined"]),
		sentAt: instantSchema,
		acceptBy: instantSchema.describe("The invitation's expiry: 30 days after sentAt."),
	})
	.meta({ id: "Invitation" });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationQuerySchema = pageQuerySchema.extend({
	search: createLineSchema(0, 200).optional().describe("Part of the name or e-mail address."),
});
export type InvitationQuery = z.output<typeof invitationQuerySchema>;

export const ownInvitationSchema = z
	.object({
		...cardDetailsShape,
		organisationName: z.string(),
		roleName: z.string(),
		siteName: z.string(),
	})
	.meta({ id: "OwnInvitation", description: "A waiting invitation, as its invitee sees it." });
export type OwnInvitation = z.infer<typeof ownInvitationSchema>;
