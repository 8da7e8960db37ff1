import { vi } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { createTestOrganisation } from "./fixtures.ts";
import type { TestServer } from "./test-server.ts";

// The workbook process runs from its TypeScript source here.
vi.stubEnv("NODE_OPTIONS", "--import tsx");

export const HEADER = "email,full_name,employment_type,role,site,expires_on,card_number";

/** One CSV line that is valid for a new person, unless `cells` says otherwise. */
export function createLine(cells: Record<string, string> = {}) {
	return Object.values({
		email: "zoe@example.com",
		full_name: "Zoë Müller",
		employment_type: "employee",
		role: "Engineer",
		site: "North Depot",
		expires_on: "2028-03-31",
		card_number: "",
		...cells,
	}).join(",");
}

export function createCsv(...lines: string[]) {
	return [HEADER, ...lines].join("\n");
}

export function createWorkbook(rowsBySheet: Record<string, unknown[][]>) {
	const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
		sheet,
		data,
		dateFormat: "dd/mm/yyyy",
	}));
	return writeXlsxFile(sheets).toBuffer();
}

function parseLines(response, callback) {
	let text = "";
	response.on("data", (chunk) => {
		text += chunk;
	});
	response.on("end", () => {
		const lines = text
			.trim()
			.split("\n")
			.map((line) => JSON.parse(line));
		callback(null, response.statusCode === 200 ? lines : lines[0]);
	});
}

/** An organisation whose admin previews and applies files. */
export async function createImporter(server: TestServer) {
	const organisation = await createTestOrganisation(server);
	const admin = await organisation.createAdmin();
	const upload = (path: string, file: string | Uint8Array, query: object) =>
		admin.client.post(path).query(query).type("application/octet-stream").send(Buffer.from(file));
	return {
		organisation,
		admin,
		preview: async (file, query = {}) => (await upload("/imports/preview", file, query)).body,
		/** Resolves the progress lines, or the problem of a refusal. */
		apply: async (file, query = {}) =>
			(await upload("/imports", file, query).buffer().parse(parseLines)).body,
	};
}
