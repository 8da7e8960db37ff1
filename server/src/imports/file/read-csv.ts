import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { CsvError, parse } from "csv-parse";
import { ApiError } from "../../http/api-error.ts";
import { findHeader } from "./columns.ts";
import {
	hasContent,
	MAX_COLUMN_COUNT,
	MAX_READ_ROW_COUNT,
	type Sheet,
	type SheetRow,
} from "./sheet.ts";

const DELIMITERS = [",", ";", "\t"];
const SEPARATOR_BYTES = new Set(Buffer.from(`${DELIMITERS.join("")}\r\n`));
const CHUNK_BYTES = 16 * 1024;
const HEADER_SEARCH_LENGTH = 32 * 1024;

/** The parser keeps the quotation marks of a quoted cell that spaces follow. */
function unquotePaddedCell(cell: string): string {
	return /^"(.*)" +$/s.exec(cell)?.[1] ?? cell;
}

function decodeText(bytes: Buffer): string {
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
	} catch {
		throw new ApiError(
			"import_not_utf8",
			'The file\'s encoding is not UTF-8: save it as "CSV UTF-8" or as an .xlsx workbook',
		);
	}
}

/** Returns the delimiter that splits one of the first lines into the most known headers. */
function detectDelimiter(text: string): string {
	const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/[\r\n]+/);
	const headerCounts = DELIMITERS.map((delimiter) => {
		const rows = lines.map((line) => ({ cells: line.split(delimiter) }));
		return findHeader(rows.filter(({ cells }) => hasContent(cells))).matches.length;
	});
	return DELIMITERS[headerCounts.indexOf(Math.max(...headerCounts))] ?? ",";
}

/** Excel can save a million empty rows after the data, which would take seconds to parse. */
function trimEmptyEnd(bytes: Buffer): Buffer {
	return bytes.subarray(0, bytes.findLastIndex((byte) => !SEPARATOR_BYTES.has(byte)) + 1);
}

async function* generateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
	for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
		await yieldToEventLoop();
		yield bytes.subarray(offset, offset + CHUNK_BYTES);
	}
}

export async function readCsv(bytes: Buffer): Promise<Sheet> {
	const parser = parse({
		delimiter: detectDelimiter(decodeText(bytes)),
		record_delimiter: ["\r\n", "\n", "\r"],
		bom: true,
		ltrim: true,
		ignore_last_delimiters: MAX_COLUMN_COUNT,
		relax_column_count: true,
		relax_quotes: true,
		skip_empty_lines: true,
		info: true,
	});
	const chunks = Readable.from(generateChunks(trimEmptyEnd(bytes)));
	const rows: SheetRow[] = [];
	try {
		for await (const { record, info } of chunks.pipe(parser)) {
			const rowNumber = info.records + info.empty_lines;
			if (hasContent(record)) rows.push({ rowNumber, cells: record.map(unquotePaddedCell) });
			if (rows.length === MAX_READ_ROW_COUNT) break;
		}
	} catch (error) {
		if (!(error instanceof CsvError)) throw error;
		const rowNumber = parser.info.records + parser.info.empty_lines + 1;
		throw new ApiError("import_unclosed_quote", `Row ${rowNumber} has an unclosed quotation mark`, {
			rowNumber,
		});
	}
	return { name: null, rows };
}
