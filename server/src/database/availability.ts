import pg from "pg";

// SQLSTATE classes: connection exception, transaction rollback (a deadlock), insufficient
// resources, operator intervention (a shutdown or a statement timeout).
const UNAVAILABLE_SQLSTATE = /^(08|40|53|57)/;
const UNDEFINED_TABLE_SQLSTATE = "42P01";
const SOCKET_ERROR_CODES = new Set([
	"ECONNREFUSED",
	"ECONNRESET",
	"EPIPE",
	"ETIMEDOUT",
	"ENOTFOUND",
	"EAI_AGAIN",
	"EHOSTUNREACH",
	"ENETUNREACH",
]);
// pg and pg-pool give these errors a message and no code.
const DRIVER_ERROR_MESSAGE =
	/^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

/** True when the same request may succeed once the database is reachable or less busy. */
export function isDatabaseUnavailable(error: unknown): boolean {
	if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? "");
	if (!(error instanceof Error)) return false;
	const { code = "", message } = error as NodeJS.ErrnoException;
	return SOCKET_ERROR_CODES.has(code) || DRIVER_ERROR_MESSAGE.test(message);
}

/** Rethrows `error`, as a message for the operator if the database is unreachable or empty. */
export function explainSetupError(error: unknown): never {
	if (isDatabaseUnavailable(error)) throw new Error("Cannot reach PostgreSQL at DATABASE_URL");
	if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
		throw new Error("The database at DATABASE_URL has no schema: run `npm run migrate` first");
	}
	throw error;
}
