import { strToU8, unzipSync, zipSync } from "fflate";
import { beforeAll, describe, expect, it } from "vitest";
import {
	createCsv,
	createImporter,
	createLine,
	createWorkbook,
	HEADER,
} from "../../test/rosters.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();
let importer: Awaited<ReturnType<typeof createImporter>>;
beforeAll(async () => {
	importer = await createImporter(server);
});

const HEADERS = ["email", "full_name", "employment_type", "role", "site", "expires_on"];
const ZOE = ["zoe@example.com", "Zoë Müller", "employee", "Engineer", "North Depot", "2028-03-31"];
const SAM = ["sam@example.com", "Sam O'Connor-Smith", "contractor", "Welder", "Quay", "2028-04-02"];
const EXPECTED_ROWS = [ZOE, SAM].map(
	([email, fullName, employmentType, role, site, expiresOn]) => ({
		action: "invite",
		email,
		fullName,
		employmentType,
		role,
		site,
		expiresOn,
		errors: [],
	}),
);

function joinRows(rows = [HEADERS, ZOE, SAM], delimiter = ",", lineEnd = "\n") {
	return rows.map((cells) => cells.join(delimiter)).join(lineEnd);
}

function mapCells(transform) {
	return [HEADERS, ZOE, SAM].map((cells) => cells.map(transform));
}

function replaceDates(first, second) {
	return [HEADERS, ZOE.with(5, first), SAM.with(5, second)];
}

function splitNames(headers) {
	return [
		HEADERS.toSpliced(1, 1, ...headers),
		ZOE.toSpliced(1, 1, "Zoë", "Müller"),
		SAM.toSpliced(1, 1, "Sam", "O'Connor-Smith"),
	];
}

describe("a CSV file", () => {
	it.each([
		["commas", joinRows()],
		["semicolons", joinRows(undefined, ";")],
		["tabs", joinRows(undefined, "\t")],
		["a byte order mark", `\uFEFF${joinRows()}`],
		["CRLF line ends", joinRows(undefined, ",", "\r\n")],
		["CR line ends", joinRows(undefined, ",", "\r")],
		["mixed line ends", joinRows().replace("\n", "\r\n")],
		["title rows", `Roster, "North", March\nName;Priya\n\n${joinRows(undefined, ";")}`],
		["empty rows", joinRows([HEADERS, [""], ZOE, ["", "", " "], SAM, [""]])],
		["rules between rows", joinRows([HEADERS, ["-----"], ZOE, SAM, ["====="]])],
		["spaces around quoted cells", joinRows(mapCells((cell) => ` "${cell}" `))],
		["a repeated header", joinRows([HEADERS, ZOE, HEADERS, SAM])],
		[
			"extra columns",
			joinRows([
				["id", ...HEADERS],
				["1", ...ZOE],
				["2", ...SAM],
			]),
		],
		["columns in another order", joinRows([HEADERS, ZOE, SAM].map((cells) => cells.toReversed()))],
		["stray spaces", joinRows(mapCells((cell) => ` ${cell.replace(" ", "\u00A0 ")} `))],
		[
			"quoted cells",
			joinRows(
				mapCells((cell) => `"${cell}"`),
				", ",
			),
		],
		["decomposed accents", joinRows().normalize("NFD")],
		["e-mail addresses in upper case", joinRows().replace("zoe@example", "ZOE@Example")],
		["an address with a display name", joinRows().replace("zoe@example.com", "Zoë <$&>")],
		[
			"English header wordings",
			joinRows([
				["E-mail Address", "NAME", "Type", "Job Title", "Location", "Expiry (UK)"],
				ZOE,
				SAM,
			]),
		],
		[
			"French header wordings and values",
			joinRows([
				[
					"Courriel",
					"Nom complet",
					"Type de contrat",
					"Poste",
					"Lieu de travail",
					"Date d’expiration",
				],
				ZOE.with(2, "Salariée"),
				SAM.with(2, "Sous-traitant"),
			]),
		],
		["first and last names", joinRows(splitNames(["First name", "Surname"]))],
		["Prénom and Nom", joinRows(splitNames(["Prénom", "Nom"]))],
		["day-first dates", joinRows(replaceDates("31/03/2028", "02/04/2028"))],
		["month-first dates", joinRows(replaceDates("3/31/28", "4/2/28"))],
		["month names", joinRows(replaceDates("31-Mar-28", "2 avril 2028"))],
	])("with %s gives the rows of a clean file", async (_form, file) => {
		expect((await importer.preview(file)).rows).toMatchObject(EXPECTED_ROWS);
	});

	it("numbers rows as a spreadsheet does", async () => {
		const file = joinRows([["Roster"], [""], HEADERS, ZOE.with(1, '"Zoë\nMüller"'), ["", ""], SAM]);

		const { rows } = await importer.preview(file);

		expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
	});

	it("names the columns that it ignores", async () => {
		const file = joinRows([[...HEADERS, "Phone", "Title"], ZOE]);

		expect((await importer.preview(file)).ignoredColumns).toEqual(["Phone", "Title"]);
	});

	it.each(["text/csv", "application/vnd.ms-excel", "application/x-www-form-urlencoded"])(
		"is accepted as %s",
		async (contentType) => {
			const response = await importer.admin.client
				.post("/imports/preview")
				.type(contentType)
				.send(joinRows());

			expect(response.body.rows).toMatchObject(EXPECTED_ROWS);
		},
	);
});

describe("a workbook", () => {
	it.each([
		["text cells", [HEADERS, ZOE, SAM]],
		["Excel dates", replaceDates(new Date("2028-03-31"), new Date("2028-04-02"))],
		["dates without a date format", replaceDates(46843, 46845)],
		["title rows and empty rows", [["Roster"], [], HEADERS, ZOE, [], SAM]],
	])("with %s gives the rows of a clean file", async (_form, rows) => {
		const file = await createWorkbook({ Staff: rows });

		expect((await importer.preview(file)).rows).toMatchObject(EXPECTED_ROWS);
	});

	it("is read from the first sheet that has the header", async () => {
		const file = await createWorkbook({
			Cover: [["Name", "Priya"]],
			Staff: [HEADERS, ZOE, SAM],
			Leavers: [HEADERS, ZOE],
		});

		expect(await importer.preview(file)).toMatchObject({
			rows: EXPECTED_ROWS,
			ignoredSheets: ["Cover", "Leavers"],
		});
	});
});

describe("the day and month order", () => {
	const ambiguousFile = joinRows(replaceDates("01/02/2028", "02/04/2028"));

	it("is asked for when no date settles it", async () => {
		const { dateOrderQuestion, rows } = await importer.preview(ambiguousFile);

		expect(dateOrderQuestion).toEqual({
			value: "01/02/2028",
			dayFirst: "2028-02-01",
			monthFirst: "2028-01-02",
		});
		expect(rows[0]).toMatchObject({ expiresOn: null, errors: [{ code: "date_ambiguous" }] });
	});

	it("is asked for when two dates contradict each other", async () => {
		const file = joinRows(replaceDates("31/03/2028", "03/31/2028"));

		expect((await importer.preview(file)).dateOrderQuestion).not.toBeNull();
	});

	it("follows the answer", async () => {
		const { rows } = await importer.preview(ambiguousFile, { dateOrder: "monthFirst" });

		expect(rows.map(({ expiresOn }) => expiresOn)).toEqual(["2028-01-02", "2028-02-04"]);
	});

	it("must be answered before an import is applied", async () => {
		const problem = await importer.apply(ambiguousFile, { rowsWithErrors: "skip" });

		expect(problem.code).toBe("import_date_order_required");
	});
});

describe("a file is refused", () => {
	async function replaceSheetXml(xml) {
		const entries = unzipSync(await createWorkbook({ Staff: [HEADERS, ZOE] }));
		return zipSync({ ...entries, "xl/worksheets/sheet1.xml": strToU8(xml) }, { level: 1 });
	}

	it.each([
		["Windows-1252 text", Buffer.from(joinRows(), "latin1"), "import_not_utf8"],
		["UTF-16 text", Buffer.from(`\uFEFF${joinRows()}`, "utf16le"), "import_not_utf8"],
		["no bytes", "", "import_no_rows"],
		["a header alone", HEADER, "import_no_rows"],
		["two e-mail columns", joinRows([[...HEADERS, "E-mail"], ZOE]), "import_duplicate_column"],
		["a damaged workbook", "PK\x03\x04damaged", "import_unreadable"],
		["20,001 rows", createCsv(...Array(20_001).fill(createLine())), "import_too_many_rows"],
		["over 10 MB", Buffer.alloc(10 * 1024 * 1024 + 1), "payload_too_large"],
	])("for %s", async (_fault, file, expectedCode) => {
		expect((await importer.preview(file)).code).toBe(expectedCode);
	});

	it("with the names of the missing columns", async () => {
		const problem = await importer.preview("email,name,type,role\na@example.com,Al,staff,Welder");

		expect(problem).toMatchObject({
			code: "import_missing_columns",
			errors: [{ field: "site" }, { field: "expires_on" }],
		});
	});

	it("with the row of an unclosed quotation mark", async () => {
		const problem = await importer.preview(joinRows([HEADERS, ZOE.with(1, '"Zoë'), SAM]));

		expect(problem).toMatchObject({ code: "import_unclosed_quote", rowNumber: 2 });
	});

	it("for a workbook that unpacks to more than 50 MB", async () => {
		const file = await replaceSheetXml(" ".repeat(51 * 1024 * 1024));

		expect((await importer.preview(file)).code).toBe("import_workbook_too_large");
	});

	it("for a workbook with a cell in its last row and column", async () => {
		const cell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
		const file = await replaceSheetXml(`<worksheet><sheetData>${cell}</sheetData></worksheet>`);

		expect((await importer.preview(file)).code).toBe("import_workbook_too_large");
	});
});
