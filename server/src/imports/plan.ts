import { createHash } from "node:crypto";
import type { Transaction } from "../database/transaction.ts";
import { generateBatches, mapInBatches } from "./batches.ts";
import { readDateColumn } from "./file/date-column.ts";
import type { Roster, RosterRow } from "./file/read-roster.ts";
import { planRow, type UniqueColumn } from "./plan-row.ts";
import type { DateOrder, ImportPreview, PreviewRow } from "./schemas.ts";
import { type Label, loadStoredData, type StoredPerson } from "./stored-data.ts";

export interface ImportPlan {
	preview: ImportPreview;
	rowsToWrite: PreviewRow[];
	peopleByEmail: Map<string, StoredPerson>;
	/** The roles and sites that rowsToWrite name, by name. */
	labels: Record<"role" | "site", Map<string, Label>>;
}

function groupRowNumbers(rows: RosterRow[], column: UniqueColumn): Map<string, number[]> {
	const rowNumbersByValue = new Map<string, number[]>();
	for (const { rowNumber, cells } of rows) {
		const rowNumbers = rowNumbersByValue.get(cells[column]) ?? [];
		rowNumbers.push(rowNumber);
		rowNumbersByValue.set(cells[column], rowNumbers);
	}
	return rowNumbersByValue;
}

function selectLabels(labels: Map<string, Label>, names: (string | null)[]): Map<string, Label> {
	const usedNames = new Set(names);
	const usedLabels = [...labels.values()].filter(({ name }) => usedNames.has(name));
	return new Map(usedLabels.map((label) => [label.name, label]));
}

export function listNewLabels(labels: Map<string, Label>): Label[] {
	return [...labels.values()].filter(({ state }) => state === "new");
}

async function hashRows(rows: PreviewRow[]): Promise<string> {
	const hash = createHash("sha256");
	for await (const batch of generateBatches(rows)) hash.update(JSON.stringify(batch));
	return hash.digest("base64url");
}

/** Compares `roster` with the organisation's data. Writes nothing. */
export async function planImport(
	transaction: Transaction,
	organisationId: string,
	roster: Roster,
	dateOrder: DateOrder | undefined,
): Promise<ImportPlan> {
	const storedData = await loadStoredData(transaction, organisationId, roster.rows);
	const dateColumn = await readDateColumn(roster.rows, dateOrder);
	const rowNumbersByValue = {
		email: groupRowNumbers(roster.rows, "email"),
		card_number: groupRowNumbers(roster.rows, "card_number"),
	};
	const context = { ...storedData, dateColumn, rowNumbersByValue };
	const rows = await mapInBatches(roster.rows, (row) => planRow(row, context));

	const counts = { invite: 0, update: 0, unchanged: 0, skip: 0, error: 0 };
	for (const { action } of rows) counts[action] += 1;
	const rowsToWrite = rows.filter(({ action }) => action === "invite" || action === "update");
	const labels = {
		role: selectLabels(
			storedData.labels.role,
			rowsToWrite.map(({ role }) => role),
		),
		site: selectLabels(
			storedData.labels.site,
			rowsToWrite.map(({ site }) => site),
		),
	};
	const preview = {
		previewHash: await hashRows(rowsToWrite),
		counts,
		newSites: listNewLabels(labels.site).map(({ name }) => name),
		newRoles: listNewLabels(labels.role).map(({ name }) => name),
		ignoredColumns: roster.ignoredColumns,
		ignoredSheets: roster.ignoredSheets,
		dateOrder: dateColumn.order,
		dateOrderQuestion: dateColumn.question,
		rows,
	};
	return { preview, rowsToWrite, peopleByEmail: storedData.peopleByEmail, labels };
}
