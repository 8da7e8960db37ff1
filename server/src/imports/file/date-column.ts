import { mapInBatches } from "../batches.ts";
import type { DateOrder, DateOrderQuestion } from "../schemas.ts";
import { type DateReadings, parseDate } from "./dates.ts";
import type { RosterRow } from "./read-roster.ts";

export interface DateColumn {
	/** Null if no date depends on the order, or while `question` is open. */
	order: DateOrder | null;
	question: DateOrderQuestion | null;
	readingsByCell: Map<string, DateReadings>;
}

/**
 * Settles the day and month order for the whole column. A date such as 31/03/2028 settles it,
 * unless another date contradicts it. Otherwise `chosenOrder` must.
 */
export async function readDateColumn(
	rows: RosterRow[],
	chosenOrder: DateOrder | undefined,
): Promise<DateColumn> {
	const values = [...new Set(rows.map(({ cells }) => cells.expires_on))];
	const dates = await mapInBatches(values, (value) => ({ value, ...parseDate(value) }));
	const readingsByCell = new Map(dates.map((date) => [date.value, date]));
	const dependentDates = dates.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
	const example =
		dependentDates.find((date) => date.dayFirst && date.monthFirst) ?? dependentDates[0];
	if (example === undefined) return { order: null, question: null, readingsByCell };
	if (chosenOrder) return { order: chosenOrder, question: null, readingsByCell };

	const needsDayFirst = dependentDates.some(({ monthFirst }) => monthFirst === null);
	const needsMonthFirst = dependentDates.some(({ dayFirst }) => dayFirst === null);
	return needsDayFirst === needsMonthFirst
		? { order: null, question: example, readingsByCell }
		: { order: needsDayFirst ? "dayFirst" : "monthFirst", question: null, readingsByCell };
}

/** Returns null for a cell that is no date, or whose date depends on the open question. */
export function getCellDate({ order, readingsByCell }: DateColumn, cell: string): string | null {
	const readings = readingsByCell.get(cell);
	if (order) return readings?.[order] ?? null;
	return readings?.dayFirst === readings?.monthFirst ? (readings?.dayFirst ?? null) : null;
}

export function isAmbiguousDate({ order, readingsByCell }: DateColumn, cell: string): boolean {
	const readings = readingsByCell.get(cell);
	return order === null && readings?.dayFirst !== readings?.monthFirst;
}
