import { fork } from "node:child_process";
import { extname } from "node:path";
import pLimit from "p-limit";
import { ApiError } from "../../http/api-error.ts";
import { MAX_UNPACKED_BYTES, type Sheet } from "./sheet.ts";
import type { WorkbookReply } from "./workbook-process.ts";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");
const PROCESS_URL = new URL(`./workbook-process${extname(import.meta.url)}`, import.meta.url);
const MAX_HEAP_MEGABYTES = 384;
const TIMEOUT_MS = 30_000;

const limitConcurrency = pLimit(2);

export function isWorkbook(bytes: Buffer): boolean {
	return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function runWorkbookProcess(bytes: Buffer): Promise<WorkbookReply> {
	return new Promise((resolve, reject) => {
		const child = fork(PROCESS_URL, {
			execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
			serialization: "advanced",
			stdio: "ignore",
			timeout: TIMEOUT_MS,
		});
		child.on("message", resolve).on("error", reject);
		// A signal ends the process when it exceeds its heap limit or its timeout.
		child.on("close", (exitCode, signal) => {
			if (signal) resolve("too_large");
			else reject(new Error(`The workbook process exited with code ${exitCode} and no reply`));
		});
		child.send(bytes);
	});
}

/**
 * Parses in a child process. The parser blocks its event loop, and pads every row to the widest,
 * so that a small file with one distant cell can exhaust the heap.
 */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
	const reply = await limitConcurrency(runWorkbookProcess, bytes);
	if (reply === "too_large") {
		throw new ApiError(
			"import_workbook_too_large",
			`The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes or has too many cells: save the roster's sheet as "CSV UTF-8"`,
		);
	}
	if (reply === "unreadable") {
		throw new ApiError("import_unreadable", "The file is not a readable .xlsx workbook");
	}
	return reply;
}
