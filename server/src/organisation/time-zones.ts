import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { type Database, queryRows } from "../database/query.ts";
import type { TimeZone } from "./schemas.ts";

const GEOGRAPHIC_NAME =
	/^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;
const CACHE_DURATION_MS = hoursToMilliseconds(1);

// pg_timezone_names reads every zone file on each query.
let cache: { timeZones: TimeZone[]; expiresAtMs: number } | undefined;

async function loadTimeZones(database: Database): Promise<TimeZone[]> {
	if (cache && performance.now() < cache.expiresAtMs) return cache.timeZones;
	// Excludes names such as CET, which AT TIME ZONE reads as a fixed offset without summer time,
	// and Etc/GMT+5, whose sign is the opposite of UTC+5.
	const timeZones = await queryRows<TimeZone>(
		database,
		sql`
			select name, (extract(epoch from utc_offset) / 60)::int as utc_offset_minutes
			from pg_timezone_names
			where (name like '%/%' and name !~ '^(posix|right|Etc)/') or name in ('UTC', 'Etc/UTC')
			order by name`,
	);
	cache = { timeZones, expiresAtMs: performance.now() + CACHE_DURATION_MS };
	return timeZones;
}

/** Without legacy names such as US/Eastern. */
export async function listTimeZones(database: Database): Promise<TimeZone[]> {
	const timeZones = await loadTimeZones(database);
	return timeZones.filter(({ name }) => GEOGRAPHIC_NAME.test(name));
}

function getComparisonKey(text: string): string {
	return text
		.normalize("NFD")
		.replace(/[\p{M}\s_.'’-]/gu, "")
		.toLowerCase();
}

/** Returns the IANA name for text such as "america/new york" or "São Paulo", or null. */
export async function findTimeZoneName(database: Database, text: string): Promise<string | null> {
	const key = getComparisonKey(text);
	const names = (await loadTimeZones(database)).map(({ name }) => name);
	return (
		names.find((name) => getComparisonKey(name) === key) ??
		names.find(
			(name) => GEOGRAPHIC_NAME.test(name) && getComparisonKey(name).endsWith(`/${key}`),
		) ??
		null
	);
}
