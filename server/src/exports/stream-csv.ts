import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify/sync";
import type { Response } from "express";
import { getCallerLanguage } from "../auth/caller-language.ts";
import type { Transaction, TransactionBody } from "../database/transaction.ts";
import type { Language } from "../http/fields.ts";
import type { BinaryResponse } from "../http/route.ts";
import { escapeFormula } from "./csv-cells.ts";

const BATCH_SIZE = 1000;

// Excel splits a CSV file at the list separator of the user's locale.
const DELIMITER_BY_LANGUAGE: Record<Language, string> = { en: ",", fr: ";" };

export const csvResponse: BinaryResponse = { contentType: "text/csv" };

type CsvCell = string | number | null;

export interface CsvExport<Row> {
	fileName: string;
	/** Each header, in order, with the function that gives its cell. */
	columns: Record<string, (row: Row) => CsvCell>;
	/** Returns up to `limit` rows that sort after `lastRow`, which is undefined at the start. */
	listBatch(transaction: Transaction, lastRow: Row | undefined, limit: number): Promise<Row[]>;
}

interface StreamContext {
	response: Response;
	runTransaction<Result>(body: TransactionBody<Result>): Promise<Result>;
}

function formatRecords(records: CsvCell[][], delimiter: string): string {
	return stringify(records, {
		delimiter,
		record_delimiter: "windows",
		quoted_match: /[,;\r\n]/,
		cast: { string: escapeFormula },
	});
}

function isClientDisconnection(error: unknown): boolean {
	return (error as NodeJS.ErrnoException).code === "ERR_STREAM_PREMATURE_CLOSE";
}

/**
 * Sends a CSV file in constant memory. Each batch has its own transaction and is read only when
 * the client has taken the previous one, so a slow download holds no database connection.
 */
export async function streamCsv<Row>(
	{ response, runTransaction }: StreamContext,
	{ fileName, columns, listBatch }: CsvExport<Row>,
): Promise<void> {
	const delimiter = DELIMITER_BY_LANGUAGE[await runTransaction(getCallerLanguage)];
	const cellGetters = Object.values(columns);
	const listBatchAfter = (lastRow?: Row): Promise<Row[]> =>
		runTransaction((transaction) => listBatch(transaction, lastRow, BATCH_SIZE));
	// Read before the headers are sent, so that a failure is still an error response.
	let rows = await listBatchAfter();

	async function* generateChunks(): AsyncGenerator<string> {
		// Without the byte order mark, Excel reads the file in the system's legacy encoding.
		yield `\uFEFF${formatRecords([Object.keys(columns)], delimiter)}`;
		while (rows.length > 0) {
			const records = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
			yield formatRecords(records, delimiter);
			rows = rows.length < BATCH_SIZE ? [] : await listBatchAfter(rows.at(-1));
		}
	}

	response.attachment(fileName);
	await pipeline(generateChunks, response).catch((error: unknown) => {
		if (!isClientDisconnection(error)) throw error;
	});
}
