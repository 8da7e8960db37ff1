import { randomBytes } from "node:crypto";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/crewmark_dev";

/** The PostgreSQL server of development and tests. Its user must be able to create databases. */
export function getDevelopmentDatabaseUrl(): string {
	return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
	const url = new URL(databaseUrl);
	url.pathname = databaseName;
	return url.href;
}

export function createUniqueName(prefix: string): string {
	return `${prefix}_${randomBytes(6).toString("hex")}`;
}

/** Runs `text` in the maintenance database `postgres` and returns the row count. */
export async function executeMaintenanceStatement(
	text: string,
	values: unknown[] = [],
): Promise<number> {
	const client = new pg.Client(replaceDatabaseName(getDevelopmentDatabaseUrl(), "postgres"));
	await client.connect().catch((error: NodeJS.ErrnoException) => {
		const cause = error.message || error.code;
		const address = `${client.host}:${client.port}`;
		throw new Error(
			`Cannot reach PostgreSQL at ${address} (${cause}): start it or set DATABASE_URL`,
		);
	});
	try {
		return (await client.query(text, values)).rowCount ?? 0;
	} finally {
		await client.end();
	}
}

export async function dropDatabase(databaseName: string): Promise<void> {
	const identifier = pg.escapeIdentifier(databaseName);
	await executeMaintenanceStatement(`drop database if exists ${identifier} with (force)`);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
	const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
	const findDatabase = "select from pg_database where datname = $1";
	if (await executeMaintenanceStatement(findDatabase, [databaseName])) return;
	await executeMaintenanceStatement(`create database ${pg.escapeIdentifier(databaseName)}`);
}
