import { z } from "zod";
import { appRoleSchema } from "../auth/authorisation.ts";
import { emptyResponseSchema, idParamsSchema } from "../http/fields.ts";
import { createPageSchema } from "../http/paging.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { changeAppRole, removePerson, signOutPerson } from "./access.ts";
import { renewCards, suspendCards } from "./bulk-actions.ts";
import { changeCardStatus } from "./card-status.ts";
import { issueCard } from "./issue-cards.ts";
import { countPeople, listPeople } from "./list.ts";
import { findPerson } from "./queries.ts";
import {
	bulkRenewalSchema,
	bulkResultSchema,
	bulkSuspensionSchema,
	newCardSchema,
	peopleCountsSchema,
	peopleQuerySchema,
	personChangesSchema,
	personSchema,
	personSummarySchema,
	reasonBodySchema,
	statusChangeSchema,
} from "./schemas.ts";
import { updatePerson } from "./update-person.ts";

export const peopleRoutes: Route[] = [
	defineRoute({
		operationId: "listPeople",
		summary: "List the approved members in name order",
		method: "get",
		path: "/people",
		access: "admin",
		query: peopleQuerySchema,
		response: createPageSchema(personSummarySchema),
		handler: ({ query, caller, runTransaction }) =>
			runTransaction((transaction) => listPeople(transaction, caller.organisationId, query)),
	}),
	defineRoute({
		operationId: "getPeopleCounts",
		summary: "Count the approved members in each state",
		method: "get",
		path: "/people/counts",
		access: "admin",
		response: peopleCountsSchema,
		handler: ({ caller, runTransaction }) =>
			runTransaction((transaction) => countPeople(transaction, caller.organisationId)),
	}),
	defineRoute({
		operationId: "renewCards",
		summary: "Extend the selected people's cards to one expiry date",
		method: "post",
		path: "/people/renew",
		access: "admin",
		body: bulkRenewalSchema,
		response: bulkResultSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction((transaction) => renewCards(transaction, caller, body)),
	}),
	defineRoute({
		operationId: "suspendCards",
		summary: "Suspend the selected people's active cards",
		method: "post",
		path: "/people/suspend",
		access: "admin",
		body: bulkSuspensionSchema,
		response: bulkResultSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction((transaction) => suspendCards(transaction, caller, body)),
	}),
	defineRoute({
		operationId: "getPerson",
		summary: "Get a person, or null for an unknown id and another organisation's alike",
		method: "get",
		path: "/people/:id",
		access: "admin",
		params: idParamsSchema,
		response: z.object({ person: z.union([personSchema, z.null()]) }),
		async handler({ params, caller, runTransaction }) {
			const person = await runTransaction((transaction) =>
				findPerson(transaction, caller.organisationId, params.id),
			);
			return { person };
		},
	}),
	defineRoute({
		operationId: "updatePerson",
		summary: "Save a person's name and card fields, unless they changed since updatedAt",
		method: "patch",
		path: "/people/:id",
		access: "admin",
		params: idParamsSchema,
		body: personChangesSchema,
		response: personSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) => updatePerson(transaction, caller, params.id, body)),
	}),
	defineRoute({
		operationId: "changeCardStatus",
		summary: "Suspend, reinstate or revoke a person's card",
		method: "post",
		path: "/people/:id/status",
		access: "admin",
		params: idParamsSchema,
		body: statusChangeSchema,
		response: personSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) => changeCardStatus(transaction, caller, params.id, body)),
	}),
	defineRoute({
		operationId: "issueCard",
		summary: "Issue a first card, or a new one after a revocation",
		method: "post",
		path: "/people/:id/cards",
		access: "admin",
		params: idParamsSchema,
		body: newCardSchema,
		status: 201,
		response: personSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) => issueCard(transaction, caller, params.id, body)),
	}),
	defineRoute({
		operationId: "changeAppRole",
		summary: "Change a person's appRole, unless they are the last admin",
		method: "put",
		path: "/people/:id/app-role",
		access: "admin",
		params: idParamsSchema,
		body: z.object({ appRole: appRoleSchema }),
		response: emptyResponseSchema,
		async handler({ params, body, caller, runTransaction }) {
			await runTransaction((transaction) =>
				changeAppRole(transaction, caller, params.id, body.appRole),
			);
			return {};
		},
	}),
	defineRoute({
		operationId: "signOutPerson",
		summary: "Sign a person out on every device and invalidate their QR tokens",
		method: "post",
		path: "/people/:id/sign-out",
		access: "admin",
		params: idParamsSchema,
		response: emptyResponseSchema,
		async handler({ params, caller, runTransaction }) {
			await runTransaction((transaction) => signOutPerson(transaction, caller, params.id));
			return {};
		},
	}),
	defineRoute({
		operationId: "removePerson",
		summary: "Remove a member and revoke their card, unless they are the last admin",
		method: "post",
		path: "/people/:id/remove",
		access: "admin",
		params: idParamsSchema,
		body: reasonBodySchema,
		response: emptyResponseSchema,
		async handler({ params, body, caller, runTransaction }) {
			await runTransaction((transaction) =>
				removePerson(transaction, caller, params.id, body.reason),
			);
			return {};
		},
	}),
];
