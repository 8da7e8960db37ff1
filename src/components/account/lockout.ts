import type { ErrorCode } from "@/api/generated/types.gen";
import { getProblem, hasErrorCode } from "@/api/problem";

/** The refusals of a password or code, which a form shows inline. */
export const CREDENTIAL_ERROR_CODES: ErrorCode[] = [
	"invalid_credentials",
	"confirmation_failed",
	"sign_in_locked",
	"rate_limited",
];

export function isWrongCredential(error: unknown): boolean {
	return hasErrorCode(error, "invalid_credentials", "confirmation_failed");
}

/** The duration of the lock that `error` reports or starts, or 0. */
export function getLockSeconds(error: unknown): number {
	if (!hasErrorCode(error, ...CREDENTIAL_ERROR_CODES)) return 0;
	return getProblem(error)?.retryAfterSeconds ?? 0;
}
