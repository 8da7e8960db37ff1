import pg from "pg";
import type { Logger } from "pino";
import type { Config } from "../config.ts";

const CONNECTION_TIMEOUT_MS = 3000;
const OWNER_POOL_SIZE = 5;
const JOB_POOL_SIZE = 2;

// PostgreSQL enforces the first two. The second frees the locks of an instance that has stopped
// responding. pg enforces query_timeout, for a database that has.
const REQUEST_TIMEOUTS: pg.PoolConfig = {
	statement_timeout: 8000,
	idle_in_transaction_session_timeout: 30_000,
	query_timeout: 9000,
};
// A delivery batch is idle in its transaction while it sends mail.
const JOB_TIMEOUTS: pg.PoolConfig = {
	statement_timeout: 120_000,
	idle_in_transaction_session_timeout: 600_000,
	query_timeout: 125_000,
	connectionTimeoutMillis: 120_000,
};

export interface Pools {
	/** Subject to row-level security. */
	requestPool: pg.Pool;
	/** Bypasses row-level security: for sign-in only. */
	ownerPool: pg.Pool;
	/** Bypasses row-level security. Separate, so that a long job never delays a sign-in. */
	jobPool: pg.Pool;
}

/** Returns `date` as YYYY-MM-DD (pg's default is local midnight) and `timestamptz` as ISO 8601. */
function createTypeParsers(): pg.CustomTypesConfig {
	const { DATE, TIMESTAMPTZ } = pg.types.builtins;
	const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
	const parsers = new pg.TypeOverrides();
	parsers.setTypeParser(DATE, (text) => text);
	parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
	return parsers;
}

export function createPool(options: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
	const pool = new pg.Pool({
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		types: createTypeParsers(),
		...options,
	});
	// An "error" event without a listener ends the process. The pool re-emits an idle client's.
	pool.on("connect", (client) => client.on("error", onError));
	pool.on("error", () => {});
	return pool;
}

export function createPools(config: Config, logger: Logger): Pools {
	const logError = (error: Error): void => logger.warn({ err: error }, "database connection lost");
	const connectionString = config.databaseUrl;
	return {
		ownerPool: createPool(
			{ ...REQUEST_TIMEOUTS, connectionString, max: OWNER_POOL_SIZE },
			logError,
		),
		jobPool: createPool({ ...JOB_TIMEOUTS, connectionString, max: JOB_POOL_SIZE }, logError),
		requestPool: createPool(
			{
				...REQUEST_TIMEOUTS,
				connectionString,
				max: config.databasePoolSize,
				// Kept through idle periods: connecting and planning cost many times a scan.
				min: 1,
				// Not the pool's `options`: a DATABASE_URL with ?options= would override them.
				onConnect: (client) => client.query("set role crewmark_request; set jit = off"),
			},
			logError,
		),
	};
}

export async function assertRowSecurityActive(requestPool: pg.Pool): Promise<void> {
	const { rows } = await requestPool.query<{ isActive: boolean }>(
		`select row_security_active('memberships') as "isActive"`,
	);
	if (!rows[0]?.isActive) {
		throw new Error("Row-level security is not active for the role crewmark_request");
	}
}
