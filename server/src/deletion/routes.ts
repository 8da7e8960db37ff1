import { emptyResponseSchema, idParamsSchema } from "../http/fields.ts";
import { pageQuerySchema } from "../http/paging.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { completeDeletionRequest, listOpenDeletionRequests } from "./admin-requests.ts";
import { getDeletionState, requestDeletion } from "./own-request.ts";
import { deletionRequestPageSchema, deletionStateSchema } from "./schemas.ts";

export const deletionRoutes: Route[] = [
	defineRoute({
		operationId: "requestDeletion",
		summary: "Ask each of the caller's organisations to erase them; with none, delete the account",
		method: "post",
		path: "/deletion-requests",
		access: "user",
		status: 201,
		response: deletionStateSchema,
		handler: ({ caller, runTransaction }) =>
			runTransaction((transaction) => requestDeletion(transaction, caller.userId)),
	}),
	defineRoute({
		operationId: "getDeletionState",
		summary: "Get the state of the caller's deletion request in each of their organisations",
		method: "get",
		path: "/me/deletion",
		access: "user",
		response: deletionStateSchema,
		handler: ({ caller, runTransaction }) =>
			runTransaction((transaction) => getDeletionState(transaction, caller.userId)),
	}),
	defineRoute({
		operationId: "listDeletionRequests",
		summary: "List the organisation's open deletion requests, oldest first",
		method: "get",
		path: "/deletion-requests",
		access: "admin",
		query: pageQuerySchema,
		response: deletionRequestPageSchema,
		handler: ({ query, caller, runTransaction }) =>
			runTransaction((transaction) =>
				listOpenDeletionRequests(transaction, caller.organisationId, query),
			),
	}),
	defineRoute({
		operationId: "completeDeletionRequest",
		summary: "Erase what the organisation holds about the requesting person",
		method: "post",
		path: "/deletion-requests/:id/complete",
		access: "admin",
		params: idParamsSchema,
		response: emptyResponseSchema,
		async handler({ params, caller, runTransaction }) {
			await runTransaction((transaction) =>
				completeDeletionRequest(transaction, caller, params.id),
			);
			return {};
		},
	}),
];
