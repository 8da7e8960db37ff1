import { csvResponse, streamCsv } from "../exports/stream-csv.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { beginAuditExport } from "./export.ts";
import { getAuditPage } from "./queries.ts";
import { auditFilterSchema, auditPageSchema, auditQuerySchema } from "./schemas.ts";

export const auditRoutes: Route[] = [
	defineRoute({
		operationId: "listAuditEntries",
		summary: "List the audit entries that match every given filter, newest first",
		method: "get",
		path: "/audit",
		access: "admin",
		query: auditQuerySchema,
		response: auditPageSchema,
		handler: ({ query, caller, runTransaction }) =>
			runTransaction((transaction) => getAuditPage(transaction, caller.organisationId, query)),
	}),
	defineRoute({
		operationId: "exportAuditEntries",
		summary: "Download the matching audit entries as CSV",
		method: "get",
		path: "/audit/export",
		access: "admin",
		query: auditFilterSchema,
		response: csvResponse,
		async handler({ query, caller, response, runTransaction }) {
			const csvExport = await runTransaction((transaction) =>
				beginAuditExport(transaction, caller, query),
			);
			await streamCsv({ response, runTransaction }, csvExport);
		},
	}),
];
