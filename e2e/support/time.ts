export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const NEXT_YEAR = new Date().getFullYear() + 1;
