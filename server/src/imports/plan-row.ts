import { emailSchema } from "../http/fields.ts";
import { CELL_RULES, type RuleContext, type ValueColumn, type ValueField } from "./cell-rules.ts";
import type { RosterRow } from "./file/read-roster.ts";
import {
	type ImportColumn,
	MESSAGE_BY_ROW_ERROR_CODE,
	type PreviewRow,
	type RowError,
	type RowErrorCode,
} from "./schemas.ts";
import type { StoredPerson } from "./stored-data.ts";

const VALUE_COLUMNS = Object.keys(CELL_RULES) as ValueColumn[];

export type UniqueColumn = "email" | "card_number";

export interface PlanContext extends RuleContext {
	/** The numbers of the rows that hold each value. */
	rowNumbersByValue: Record<UniqueColumn, Map<string, number[]>>;
}

type RowValues = Pick<PreviewRow, ValueField>;

function createRowError(row: RosterRow, column: ImportColumn | null, code: RowErrorCode): RowError {
	const value = column === null ? "" : row.cells[column];
	const message = MESSAGE_BY_ROW_ERROR_CODE[code];
	return { rowNumber: row.rowNumber, column, code, value, message };
}

/** Every row that shares a value is in error, because the file does not say which one is right. */
function listDuplicateErrors(
	row: RosterRow,
	column: UniqueColumn,
	context: PlanContext,
): RowError[] {
	const otherRowNumber = context.rowNumbersByValue[column]
		.get(row.cells[column])
		?.find((rowNumber) => rowNumber !== row.rowNumber);
	if (otherRowNumber === undefined) return [];
	return [{ ...createRowError(row, column, "duplicate"), otherRowNumber }];
}

function listEmailErrors(row: RosterRow, context: PlanContext): RowError[] {
	const { email } = row.cells;
	if (email === "") return [createRowError(row, "email", "required")];
	if (!emailSchema.safeParse(email).success) return [createRowError(row, "email", "email_invalid")];
	return listDuplicateErrors(row, "email", context);
}

function listValueErrors(row: RosterRow, column: ValueColumn, context: PlanContext): RowError[] {
	if (row.cells[column] === "") return [createRowError(row, column, "required")];
	const code = CELL_RULES[column].getErrorCode(row.cells[column], context, row);
	if (code) return [createRowError(row, column, code)];
	return column === "card_number" ? listDuplicateErrors(row, column, context) : [];
}

function parseValues({ cells }: RosterRow, context: PlanContext): RowValues {
	return Object.fromEntries(
		VALUE_COLUMNS.map((column) => {
			const { field, parse } = CELL_RULES[column];
			return [field, cells[column] === "" ? null : parse(cells[column], context)];
		}),
	) as RowValues;
}

/** For a new person, every column but a blank card_number. Otherwise those that change. */
function listColumnsToWrite(
	row: RosterRow,
	values: RowValues,
	person: StoredPerson | undefined,
): ValueColumn[] {
	return VALUE_COLUMNS.filter((column) => {
		const isBlank = row.cells[column] === "";
		if (person === undefined) return !isBlank || column !== "card_number";
		const { field, isEquivalent } = CELL_RULES[column];
		const isStoredValue = values[field] !== null && values[field] === person[field];
		return !isBlank && !isStoredValue && !isEquivalent?.(row, person);
	});
}

/** Decides what applying `row` would do. */
export function planRow(row: RosterRow, context: PlanContext): PreviewRow {
	const { email } = row.cells;
	const person = context.peopleByEmail.get(email);
	const values = parseValues(row, context);
	const base = {
		rowNumber: row.rowNumber,
		email,
		...values,
		changes: [],
		skipReason: null,
		errors: [],
	};

	if (row.hasExtraCells) {
		return { ...base, action: "error", errors: [createRowError(row, null, "extra_cells")] };
	}
	if (person?.skipReason) return { ...base, action: "skip", skipReason: person.skipReason };

	const columns = listColumnsToWrite(row, values, person);
	// A card needs a photo, so an import cannot issue one.
	if (person?.kind === "no_card" && columns.some((column) => column !== "full_name")) {
		return { ...base, action: "skip", skipReason: "no_card" };
	}

	const errors = [
		...listEmailErrors(row, context),
		...columns.flatMap((column) => listValueErrors(row, column, context)),
	];
	if (errors.length > 0) return { ...base, action: "error", errors };

	const changes = person
		? columns.map((column) => {
				const { field } = CELL_RULES[column];
				return { column, from: person[field], to: values[field] ?? "" };
			})
		: [];
	if (person === undefined || person.kind === "expired_invitation") {
		return { ...base, action: "invite", changes };
	}
	return { ...base, action: changes.length > 0 ? "update" : "unchanged", changes };
}
