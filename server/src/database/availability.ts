import pg from "pg";

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const SOCKET_ERROR_CODES = new Set([
	"ECONNREFUSED",
	"ECONNRESET",
	"EPIPE",
	"ETIMEDOUT",
	"ENOTFOUND",
]);
// pg and pg-pool give these errors a message and no code.
const DRIVER_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** True when the same request may succeed once the database is reachable or less busy. */
export function isDatabaseUnavailable(error: unknown): boolean {
	if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? "");
	if (!(error instanceof Error)) return false;
	const { code = "", message } = error as NodeJS.ErrnoException;
	return SOCKET_ERROR_CODES.has(code) || DRIVER_ERROR_MESSAGE.test(message);
}
