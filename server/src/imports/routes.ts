import type { Response } from "express";
import { csvResponse, streamCsv } from "../exports/stream-csv.ts";
import type { RawBody } from "../http/input.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { applyImport } from "./apply.ts";
import { readRoster } from "./file/read-roster.ts";
import { MAX_FILE_BYTES } from "./file/sheet.ts";
import { planImport } from "./plan.ts";
import {
	applyQuerySchema,
	IMPORT_COLUMNS,
	type ImportProgress,
	importPreviewSchema,
	importProgressSchema,
	previewQuerySchema,
} from "./schemas.ts";

const PROGRESS_CONTENT_TYPE = "application/x-ndjson";

// Clients label the same file in all these ways, so its first bytes decide how it is read.
const rosterBody: RawBody = {
	maxBytes: MAX_FILE_BYTES,
	contentTypes: [
		"application/octet-stream",
		"text/csv",
		"text/plain",
		"text/comma-separated-values",
		"text/tab-separated-values",
		"application/csv",
		"application/vnd.ms-excel",
		"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
		"application/zip",
		// The default of curl --data-binary.
		"application/x-www-form-urlencoded",
	],
};

function writeProgress(response: Response, progress: ImportProgress): void {
	// nginx holds a response back until it ends, unless X-Accel-Buffering says otherwise.
	if (!response.headersSent) response.type(PROGRESS_CONTENT_TYPE).set("X-Accel-Buffering", "no");
	response.write(`${JSON.stringify(progress)}\n`);
}

export const importRoutes: Route[] = [
	defineRoute({
		operationId: "getImportTemplate",
		summary: "Get a roster with the header row only",
		method: "get",
		path: "/imports/template",
		access: "admin",
		response: csvResponse,
		handler: (context) =>
			streamCsv(context, {
				fileName: "roster-template.csv",
				columns: Object.fromEntries(IMPORT_COLUMNS.map((column) => [column, () => null])),
				listBatch: async () => [],
			}),
	}),
	defineRoute({
		operationId: "previewImport",
		summary: "Show what importing a CSV or .xlsx roster would do, and write nothing",
		method: "post",
		path: "/imports/preview",
		access: "admin",
		query: previewQuerySchema,
		body: rosterBody,
		response: importPreviewSchema,
		async handler({ query, body, caller, runTransaction }) {
			const roster = await readRoster(body);
			const { preview } = await runTransaction((transaction) =>
				planImport(transaction, caller.organisationId, roster, query.dateOrder),
			);
			return preview;
		},
	}),
	defineRoute({
		operationId: "applyImport",
		summary: "Import a roster in one transaction, and stream its progress as lines of JSON",
		method: "post",
		path: "/imports",
		access: "admin",
		query: applyQuerySchema,
		body: rosterBody,
		response: { contentType: PROGRESS_CONTENT_TYPE, lineSchema: importProgressSchema },
		async handler({ query, body, caller, response, runTransaction }) {
			const roster = await readRoster(body);
			const totalCount = await runTransaction((transaction) =>
				applyImport(transaction, caller, roster, query, (progress) =>
					writeProgress(response, progress),
				),
			);
			writeProgress(response, { writtenCount: totalCount, totalCount, isCommitted: true });
			response.end();
		},
	}),
];
