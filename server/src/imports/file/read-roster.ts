import { unescapeFormula } from "../../exports/csv-cells.ts";
import { ApiError } from "../../http/api-error.ts";
import { normaliseLine } from "../../http/fields.ts";
import { mapInBatches } from "../batches.ts";
import { IMPORT_COLUMNS, type ImportColumn } from "../schemas.ts";
import { type ColumnIndexes, findHeader, findHeaderTerm, getColumnIndexes } from "./columns.ts";
import { readCsv } from "./read-csv.ts";
import { isWorkbook, readWorkbook } from "./read-workbook.ts";
import { hasContent, MAX_ROW_COUNT, type Sheet, type SheetRow } from "./sheet.ts";

// Longer than any valid value, so that a cell that is cut here is still reported as invalid.
const MAX_CELL_LENGTH = 1000;

export interface RosterRow {
	rowNumber: number;
	/** Normalised text; "" for a blank cell. The e-mail address is in lower case. */
	cells: Record<ImportColumn, string>;
	/** One of the first and last name is blank. */
	hasPartialName: boolean;
	/** The row is wider than the header, as after a delimiter that should have been quoted. */
	hasExtraCells: boolean;
}

export interface Roster {
	rows: RosterRow[];
	ignoredColumns: string[];
	ignoredSheets: string[];
}

function normaliseCell(text = ""): string {
	return unescapeFormula(normaliseLine(text.trim().slice(0, MAX_CELL_LENGTH)));
}

/** Also accepts the forms that mail programs copy: "mailto:a@b.c" and "Name <a@b.c>". */
function normaliseEmail(text: string): string {
	const address = /^[^<>]*<([^<>]+)>$/.exec(text)?.[1] ?? text;
	return address.toLowerCase().replace(/^mailto:/, "");
}

function createRosterRow(row: SheetRow, indexes: ColumnIndexes, headerWidth: number): RosterRow {
	const listParts = (column: ImportColumn): string[] =>
		indexes[column].map((index) => normaliseCell(row.cells[index])).filter(Boolean);
	const cells = Object.fromEntries(
		IMPORT_COLUMNS.map((column) => [column, listParts(column).join(" ")]),
	) as RosterRow["cells"];
	return {
		rowNumber: row.rowNumber,
		cells: { ...cells, email: normaliseEmail(cells.email) },
		hasPartialName: listParts("full_name").length < indexes.full_name.length,
		hasExtraCells: hasContent(row.cells.slice(headerWidth)),
	};
}

function isRepeatedHeader({ cells }: RosterRow): boolean {
	return !cells.email.includes("@") && findHeaderTerm(cells.email)?.term === "email";
}

/** Returns the first sheet with the most known headers. */
function selectSheet(sheets: Sheet[]): Sheet | undefined {
	const termCounts = sheets.map(({ rows }) =>
		Math.min(findHeader(rows).matches.length, IMPORT_COLUMNS.length - 1),
	);
	return sheets[termCounts.indexOf(Math.max(...termCounts))];
}

/** Throws an ApiError for a fault of the whole file. A row's own faults are found by planRow. */
export async function readRoster(bytes: Buffer): Promise<Roster> {
	const allSheets = isWorkbook(bytes) ? await readWorkbook(bytes) : [await readCsv(bytes)];
	const sheets = allSheets.filter(({ rows }) => rows.length > 0);
	const sheet = selectSheet(sheets);
	if (sheet === undefined) throw new ApiError("import_no_rows", "The file is empty");

	const header = findHeader(sheet.rows);
	const indexes = getColumnIndexes(header);
	const headerCells = sheet.rows[header.rowIndex]?.cells ?? [];
	const dataRows = sheet.rows.slice(header.rowIndex + 1);
	if (dataRows.length === 0) throw new ApiError("import_no_rows", "No row follows the header");
	if (dataRows.length > MAX_ROW_COUNT) {
		throw new ApiError("import_too_many_rows", `The file has more than ${MAX_ROW_COUNT} rows`);
	}

	const rows = await mapInBatches(dataRows, (row) =>
		createRosterRow(row, indexes, headerCells.length),
	);
	const usedIndexes = Object.values(indexes).flat();
	return {
		rows: rows.filter((row) => !isRepeatedHeader(row)),
		ignoredColumns: headerCells
			.filter((_cell, index) => !usedIndexes.includes(index))
			.map((cell) => normaliseCell(cell))
			.filter(Boolean),
		ignoredSheets: sheets.filter((other) => other !== sheet).map(({ name }) => name ?? ""),
	};
}
