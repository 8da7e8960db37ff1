import { z } from "zod";
import { emptyResponseSchema, idParamsSchema } from "../http/fields.ts";
import { createPageSchema } from "../http/paging.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { membershipSchema } from "../memberships/schemas.ts";
import {
	cancelInvitation,
	createInvitation,
	listInvitations,
	resendInvitation,
} from "./admin-queries.ts";
import { acceptInvitation, declineInvitation, listOwnInvitations } from "./invitee-queries.ts";
import {
	invitationQuerySchema,
	invitationSchema,
	newInvitationSchema,
	ownInvitationSchema,
} from "./schemas.ts";

export const invitationRoutes: Route[] = [
	defineRoute({
		operationId: "listInvitations",
		summary: "List the organisation's open invitations in name order",
		method: "get",
		path: "/invitations",
		access: "admin",
		query: invitationQuerySchema,
		response: createPageSchema(invitationSchema),
		handler: ({ query, caller, runTransaction }) =>
			runTransaction((transaction) => listInvitations(transaction, caller.organisationId, query)),
	}),
	defineRoute({
		operationId: "createInvitation",
		summary: "Invite one person by e-mail, with their card details",
		method: "post",
		path: "/invitations",
		access: "admin",
		body: newInvitationSchema,
		status: 201,
		response: invitationSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction((transaction) => createInvitation(transaction, caller, body)),
	}),
	defineRoute({
		operationId: "resendInvitation",
		summary: "Send an invitation again and restart its 30 days",
		method: "post",
		path: "/invitations/:id/resend",
		access: "admin",
		params: idParamsSchema,
		response: invitationSchema,
		handler: ({ params, caller, runTransaction }) =>
			runTransaction((transaction) => resendInvitation(transaction, caller, params.id)),
	}),
	defineRoute({
		operationId: "cancelInvitation",
		summary: "Delete an invitation",
		method: "delete",
		path: "/invitations/:id",
		access: "admin",
		params: idParamsSchema,
		response: emptyResponseSchema,
		async handler({ params, caller, runTransaction }) {
			await runTransaction((transaction) => cancelInvitation(transaction, caller, params.id));
			return {};
		},
	}),
	defineRoute({
		operationId: "listOwnInvitations",
		summary: "List the waiting invitations to the caller's e-mail address",
		method: "get",
		path: "/me/invitations",
		access: "user",
		response: z.object({ items: z.array(ownInvitationSchema) }),
		handler: async ({ runTransaction }) => ({ items: await runTransaction(listOwnInvitations) }),
	}),
	defineRoute({
		operationId: "acceptInvitation",
		summary: "Accept an invitation, which creates a pending membership with its card details",
		method: "post",
		path: "/me/invitations/:id/accept",
		access: "user",
		params: idParamsSchema,
		status: 201,
		response: membershipSchema,
		handler: ({ params, runTransaction }) =>
			runTransaction((transaction) => acceptInvitation(transaction, params.id)),
	}),
	defineRoute({
		operationId: "declineInvitation",
		summary: "Decline an invitation",
		method: "post",
		path: "/me/invitations/:id/decline",
		access: "user",
		params: idParamsSchema,
		response: emptyResponseSchema,
		async handler({ params, runTransaction }) {
			await runTransaction((transaction) => declineInvitation(transaction, params.id));
			return {};
		},
	}),
];
