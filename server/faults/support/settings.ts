export const HOST = "127.0.0.1";
export const PORTS = { database: 8190, smtp: 8191, api: 8192 };
export const API_URL = `http://${HOST}:${PORTS.api}`;

/** The longest time in which a refusal or an event counts as prompt, as the app's fallback does. */
export const PROMPT_DURATION_MS = 2000;
/** The app's request timeout. */
export const REQUEST_TIMEOUT_MS = 10_000;
