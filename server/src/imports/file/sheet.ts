export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
/** Later columns are not read. */
export const MAX_COLUMN_COUNT = 256;
/** The header is among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** A reader stops here: a sheet of this length exceeds MAX_ROW_COUNT wherever its header is. */
export const MAX_READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1;

export interface SheetRow {
	/** As a spreadsheet shows it: from 1, counting empty rows. */
	rowNumber: number;
	cells: string[];
}

export interface Sheet {
	/** Null for a CSV file. */
	name: string | null;
	/** Without the empty rows. */
	rows: SheetRow[];
}

/** False for blank cells, and for a rule such as "-----". */
export function hasContent(cells: string[]): boolean {
	return cells.some((cell) => /[\p{Letter}\p{Number}]/u.test(cell));
}
