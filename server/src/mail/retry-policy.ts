import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = minutesToMilliseconds(5);
const REFUSED_RETRY_DELAY_MS = hoursToMilliseconds(6);

/**
 * outage: the mail server or the sender's account is unusable, for every message alike.
 * deferred and refused: a 4xx and a 5xx reply to this message's recipient or content.
 */
export type FailureKind = "outage" | "deferred" | "refused";

// A misconfigured relay refuses every recipient with a 5xx reply, so a refusal is retried for a day.
const MAX_AGE_MS_BY_KIND: Record<FailureKind, number> = {
	outage: Number.POSITIVE_INFINITY,
	deferred: hoursToMilliseconds(7 * 24),
	refused: hoursToMilliseconds(24),
};

const SERVICE_UNAVAILABLE_REPLY = 421;
const AUTHENTICATION_REQUIRED_REPLY = 530;

/** The fields that nodemailer adds to an error that the SMTP server replied with. */
export interface SmtpError {
	code?: string;
	command?: string;
	responseCode?: number;
}

export function classifyFailure({ command, responseCode }: SmtpError): FailureKind {
	const concernsMessage = command === "RCPT TO" || command === "DATA";
	if (!concernsMessage || responseCode === undefined) return "outage";
	if ([SERVICE_UNAVAILABLE_REPLY, AUTHENTICATION_REQUIRED_REPLY].includes(responseCode)) {
		return "outage";
	}
	return responseCode >= 500 ? "refused" : "deferred";
}

/** Returns null when the message is to be discarded. `attemptCount` excludes the failed attempt. */
export function getRetryDelayMs(
	kind: FailureKind,
	attemptCount: number,
	ageMs: number,
): number | null {
	if (ageMs >= MAX_AGE_MS_BY_KIND[kind]) return null;
	if (kind === "refused") return REFUSED_RETRY_DELAY_MS;
	return Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}
