import type { Locale } from "date-fns";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";
import { i18n } from "./instance";
import { type Language, useLanguage } from "./language";

/** A Date, epoch milliseconds, an ISO 8601 instant, or a YYYY-MM-DD calendar date. */
type DateInput = Date | number | string;

/** Formats in the device's time zone. A YYYY-MM-DD input keeps its day in every time zone. */
export type DateFormatter = {
	/** "31 Mar 2028" */
	formatDate(value: DateInput): string;
	/** "31 Mar 2028, 07:42" */
	formatDateTime(value: DateInput): string;
	/** "07:42" */
	formatTime(value: DateInput): string;
	/** "07:42:10" */
	formatTimeWithSeconds(value: DateInput): string;
	/** "Wed 06:58" */
	formatWeekdayTime(value: DateInput): string;
	/** "Today", "Yesterday", "8 Jan", or "8 Jan 2026" in another year */
	formatDay(value: DateInput, now: DateInput): string;
	/** "Today, 07:15", otherwise as `formatDay` */
	formatRecent(value: DateInput, now: DateInput): string;
	/** "just now", "5 minutes ago" */
	formatAge(value: DateInput, now: DateInput): string;
};

// `new Date("2028-03-31")` is UTC midnight, the previous day west of Greenwich; parseISO is local.
function parseDate(value: DateInput): Date {
	return typeof value === "string" ? parseISO(value) : new Date(value);
}

function createDateFormatter(language: Language, locale: Locale): DateFormatter {
	const t = i18n.getFixedT(language);
	const formatPattern = (value: DateInput, pattern: string) =>
		format(parseDate(value), pattern, { locale });
	const getAgeInDays = (value: DateInput, now: DateInput) =>
		differenceInCalendarDays(parseDate(now), parseDate(value));
	const formatDate = (value: DateInput) => formatPattern(value, "d MMM yyyy");
	const formatTime = (value: DateInput) => formatPattern(value, "HH:mm");

	function formatDay(value: DateInput, now: DateInput): string {
		const ageInDays = getAgeInDays(value, now);
		if (ageInDays === 0) return t("common.dates.today");
		if (ageInDays === 1) return t("common.dates.yesterday");
		return isSameYear(parseDate(value), parseDate(now))
			? formatPattern(value, "d MMM")
			: formatDate(value);
	}

	return {
		formatDate,
		formatTime,
		formatDay,
		formatDateTime: (value) => `${formatDate(value)}, ${formatTime(value)}`,
		formatTimeWithSeconds: (value) => formatPattern(value, "HH:mm:ss"),
		formatWeekdayTime: (value) => formatPattern(value, "EEE HH:mm"),
		formatRecent: (value, now) =>
			getAgeInDays(value, now) === 0
				? t("common.dates.todayAt", { time: formatTime(value) })
				: formatDay(value, now),
		formatAge: (value, now) =>
			differenceInMinutes(parseDate(now), parseDate(value)) < 1
				? t("common.dates.justNow")
				: formatDistanceStrict(parseDate(value), parseDate(now), {
						locale,
						addSuffix: true,
						roundingMethod: "floor",
					}),
	};
}

export const dateFormatters: Record<Language, DateFormatter> = {
	en: createDateFormatter("en", enGB),
	fr: createDateFormatter("fr", fr),
};

/** The formatter's identity changes with the language, which invalidates memoised text. */
export function useDateFormatter(): DateFormatter {
	return dateFormatters[useLanguage()];
}
