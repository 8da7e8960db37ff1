import { isAxiosError } from "axios";
import type { ErrorCode, Problem } from "./generated/types.gen";

/** The server's problem details, or null for any other error, such as a proxy's HTML page. */
export function getProblem(error: unknown): Problem | null {
	const body = isAxiosError<Problem>(error) ? error.response?.data : undefined;
	return typeof body?.code === "string" ? body : null;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
	const problem = getProblem(error);
	return problem !== null && codes.includes(problem.code);
}

/** True for no connection, a timeout or a 5xx: the server did not decide on the request. */
export function isServerUnreachable(error: unknown): boolean {
	return isAxiosError(error) && (error.response === undefined || error.response.status >= 500);
}
