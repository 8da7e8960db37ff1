import { cardNumberSchema } from "../cards/schemas.ts";
import { fullNameSchema, labelSchema } from "../http/fields.ts";
import { getExpiryError } from "../people/card-fields.ts";
import { type DateColumn, getCellDate, isAmbiguousDate } from "./file/date-column.ts";
import { parseEmploymentType } from "./file/employment-type.ts";
import type { RosterRow } from "./file/read-roster.ts";
import type { ImportColumn, RowErrorCode } from "./schemas.ts";
import type { StoredData, StoredPerson } from "./stored-data.ts";

export interface RuleContext extends StoredData {
	dateColumn: DateColumn;
}

export type ValueColumn = Exclude<ImportColumn, "email">;
export type ValueField =
	"fullName" | "employmentType" | "role" | "site" | "expiresOn" | "cardNumber";

/** How one column's cells are read and validated. A rule never sees a blank cell. */
interface CellRule {
	field: ValueField;
	/** Returns the value as it is stored, or null if `cell` cannot be read. */
	parse(cell: string, context: RuleContext): string | null;
	/** For a cell that differs from the stored value without meaning a change. */
	isEquivalent?(row: RosterRow, person: StoredPerson): boolean;
	/** Called only for a cell that would change the stored value. */
	getErrorCode(cell: string, context: RuleContext, row: RosterRow): RowErrorCode | null;
}

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

function createLabelRule(field: "role" | "site"): CellRule {
	return {
		field,
		parse: (cell, { labels }) => labels[field].get(cell)?.name ?? null,
		getErrorCode(cell, { labels }) {
			const label = labels[field].get(cell);
			if (label === undefined || !labelSchema.safeParse(label.name).success) return "label_invalid";
			return label.state === "archived" ? "archived" : null;
		},
	};
}

export const CELL_RULES: Record<ValueColumn, CellRule> = {
	full_name: {
		field: "fullName",
		parse: (cell) => cell,
		// A blank first or last name keeps that part of the stored name.
		isEquivalent: ({ cells, hasPartialName }, { fullName }) =>
			hasPartialName &&
			` ${fullName} `.toLowerCase().includes(` ${cells.full_name} `.toLowerCase()),
		getErrorCode(cell, { peopleByEmail }, { cells, hasPartialName }) {
			const storedName = peopleByEmail.get(cells.email)?.fullName;
			// A stored name is one text, so the part that a blank cell would keep is unknown.
			if (hasPartialName && storedName?.includes(" ")) return "name_incomplete";
			return fullNameSchema.safeParse(cell).success ? null : "name_invalid";
		},
	},
	employment_type: {
		field: "employmentType",
		parse: parseEmploymentType,
		getErrorCode: (cell) => (parseEmploymentType(cell) ? null : "employment_type_invalid"),
	},
	role: createLabelRule("role"),
	site: createLabelRule("site"),
	expires_on: {
		field: "expiresOn",
		parse: (cell, { dateColumn }) => getCellDate(dateColumn, cell),
		getErrorCode(cell, { dateColumn, today }) {
			const date = getCellDate(dateColumn, cell);
			if (date !== null) return getExpiryError(date, today)?.code ?? null;
			return isAmbiguousDate(dateColumn, cell) ? "date_ambiguous" : "date_invalid";
		},
	},
	card_number: {
		field: "cardNumber",
		parse: (cell) => cell,
		// A spreadsheet drops a number's leading zeros when it opens an export.
		isEquivalent: ({ cells }, { cardNumber }) =>
			cardNumber?.replace(/^0+(?=\d+$)/, "").replace(/ +/g, " ") === cells.card_number,
		getErrorCode(cell, { takenCardNumbers }) {
			if (SCIENTIFIC_NOTATION.test(cell)) return "card_number_rounded";
			if (!cardNumberSchema.safeParse(cell).success) return "card_number_invalid";
			return takenCardNumbers.has(cell) ? "card_number_taken" : null;
		},
	},
};
