import { z } from "zod";
import { emptyResponseSchema, idParamsSchema } from "../http/fields.ts";
import { createPageSchema, pageQuerySchema } from "../http/paging.ts";
import { defineRoute, type Route } from "../http/route.ts";
import {
	bulkResultSchema,
	countSchema,
	personSchema,
	reasonBodySchema,
} from "../people/schemas.ts";
import { approveRequest, approveRequests, rejectRequest } from "./decisions.ts";
import { countRequests, listRequests } from "./queries.ts";
import { approvalRequestSchema, approvalSchema, bulkApprovalSchema } from "./schemas.ts";

export const approvalRoutes: Route[] = [
	defineRoute({
		operationId: "listApprovals",
		summary: "List the pending requests, newest first",
		method: "get",
		path: "/approvals",
		access: "admin",
		query: pageQuerySchema,
		response: createPageSchema(approvalRequestSchema),
		handler: ({ query, caller, runTransaction }) =>
			runTransaction((transaction) => listRequests(transaction, caller.organisationId, query)),
	}),
	defineRoute({
		operationId: "getApprovalCount",
		summary: "Count the pending requests",
		method: "get",
		path: "/approvals/count",
		access: "admin",
		response: z.object({ count: countSchema }),
		async handler({ caller, runTransaction }) {
			const count = await runTransaction((transaction) =>
				countRequests(transaction, caller.organisationId),
			);
			return { count };
		},
	}),
	defineRoute({
		operationId: "approveRequests",
		summary: "Approve the selected complete requests as holders, and issue their cards",
		method: "post",
		path: "/approvals/approve",
		access: "admin",
		body: bulkApprovalSchema,
		response: bulkResultSchema,
		handler: ({ body, caller, runTransaction }) =>
			runTransaction((transaction) => approveRequests(transaction, caller, body)),
	}),
	defineRoute({
		operationId: "approveRequest",
		summary: "Approve a request with an appRole and, optionally, a card",
		method: "post",
		path: "/approvals/:id/approve",
		access: "admin",
		params: idParamsSchema,
		body: approvalSchema,
		response: personSchema,
		handler: ({ params, body, caller, runTransaction }) =>
			runTransaction((transaction) => approveRequest(transaction, caller, params.id, body)),
	}),
	defineRoute({
		operationId: "rejectRequest",
		summary: "Reject a request with a reason that the applicant sees",
		method: "post",
		path: "/approvals/:id/reject",
		access: "admin",
		params: idParamsSchema,
		body: reasonBodySchema,
		response: emptyResponseSchema,
		async handler({ params, body, caller, runTransaction }) {
			await runTransaction((transaction) =>
				rejectRequest(transaction, caller, params.id, body.reason),
			);
			return {};
		},
	}),
];
