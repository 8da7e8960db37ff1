import { recordAuditEntry } from "../audit/record.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { peopleFilterSchema } from "../people/schemas.ts";
import { createPeopleExport } from "./people-export.ts";
import { csvResponse, streamCsv } from "./stream-csv.ts";

export const exportRoutes: Route[] = [
	defineRoute({
		operationId: "exportPeople",
		summary: "Download the approved members who match a filter, as a roster in CSV",
		method: "get",
		path: "/people/export",
		access: "admin",
		query: peopleFilterSchema,
		response: csvResponse,
		async handler(context) {
			await context.runTransaction((transaction) =>
				recordAuditEntry(transaction, context.caller, { action: "export.people" }),
			);
			await streamCsv(context, createPeopleExport(context.query));
		},
	}),
];
