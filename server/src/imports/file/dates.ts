import { addDays, formatISO } from "date-fns";
import { calendarDateSchema } from "../../http/fields.ts";
import type { DateOrder } from "../schemas.ts";
import { createWordingLookup, removeAccents } from "./wording.ts";

const findMonthWording = createWordingLookup({
	1: "january, jan, janvier, janv",
	2: "february, feb, février, févr, fév",
	3: "march, mar, mars",
	4: "april, apr, avril, avr",
	5: "may, mai",
	6: "june, jun, juin",
	7: "july, jul, juillet, juil",
	8: "august, aug, août",
	9: "september, sep, sept, septembre",
	10: "october, oct, octobre",
	11: "november, nov, novembre",
	12: "december, dec, décembre",
} as Record<string, string>);

const TIME_OF_DAY = /(t|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim)[a-z]*/;
const FILLER_WORDS = /(?<=\d)(st|nd|rd|th|er)\b|\bof\b/g;
const EXCEL_EPOCH = new Date(1899, 11, 30);

/** A date as each order reads it: YYYY-MM-DD, or null if that order gives no date. */
export type DateReadings = Record<DateOrder, string | null>;

function formatDate(year: string, month: string, day: string): string | null {
	const fullYear = year.length === 2 ? `20${year}` : year;
	const date = `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
	return calendarDateSchema.safeParse(date).success ? date : null;
}

/** Reads 20280331, and 46843, which is how Excel shows a date in a cell without a date format. */
function parseDateNumber(text: string): string | null {
	if (/^\d{8}$/.test(text)) return formatDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
	if (!/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return null;
	return formatISO(addDays(EXCEL_EPOCH, Number.parseInt(text, 10)), { representation: "date" });
}

function parseWithYearFirstOrMonthName([first = "", second = "", third = ""]: string[]):
	| string
	| null {
	const secondMonth = findMonthWording(second)?.term;
	if (/^\d{4}$/.test(first)) return formatDate(first, secondMonth ?? second, third);
	if (secondMonth) return formatDate(third, secondMonth, first);
	const firstMonth = findMonthWording(first)?.term;
	return firstMonth ? formatDate(third, firstMonth, second) : null;
}

export function parseDate(cell: string): DateReadings {
	const text = removeAccents(cell).toLowerCase().replace(TIME_OF_DAY, "");
	const parts =
		text
			.replace(WEEKDAY, "")
			.replace(FILLER_WORDS, "")
			.match(/\d+|[a-z]+/g) ?? [];
	const [first = "", second = "", year = ""] = parts;
	if (parts.length === 3 && /^\d{1,2} \d{1,2}$/.test(`${first} ${second}`)) {
		return {
			dayFirst: formatDate(year, second, first),
			monthFirst: formatDate(year, first, second),
		};
	}
	const date = parts.length === 3 ? parseWithYearFirstOrMonthName(parts) : parseDateNumber(text);
	return { dayFirst: date, monthFirst: date };
}
