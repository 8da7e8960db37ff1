// The child process of read-workbook.ts: receives a workbook's bytes and replies once.
import { unzipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import {
	hasContent,
	MAX_COLUMN_COUNT,
	MAX_READ_ROW_COUNT,
	MAX_UNPACKED_BYTES,
	type Sheet,
} from "./sheet.ts";

export type WorkbookReply = Sheet[] | "too_large" | "unreadable";

/** Reads the declared sizes. fflate never unpacks an entry beyond its declared size. */
function getUnpackedByteCount(bytes: Uint8Array<ArrayBuffer>): number {
	let byteCount = 0;
	unzipSync(bytes, {
		filter({ originalSize }) {
			byteCount += originalSize;
			return false;
		},
	});
	return byteCount;
}

function formatCell(value: unknown): string {
	return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? "#DATE") : String(value ?? "");
}

async function parseWorkbook(bytes: Uint8Array<ArrayBuffer>): Promise<WorkbookReply> {
	if (getUnpackedByteCount(bytes) > MAX_UNPACKED_BYTES) return "too_large";
	const sheets = await readXlsxFile(new Blob([bytes]));
	return sheets.map(({ sheet, data }) => ({
		name: sheet,
		rows: data
			.map((values, index) => ({
				rowNumber: index + 1,
				cells: values.slice(0, MAX_COLUMN_COUNT).map(formatCell),
			}))
			.filter(({ cells }) => hasContent(cells))
			.slice(0, MAX_READ_ROW_COUNT),
	}));
}

process.once("message", async (bytes: Uint8Array<ArrayBuffer>) => {
	const reply = await parseWorkbook(bytes).catch((): WorkbookReply => "unreadable");
	process.send?.(reply, () => process.disconnect());
});
