import { readdir } from "node:fs/promises";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import sql from "sql-template-tag";
import { explainSetupError } from "./availability.ts";
import { type Database, queryRows } from "./query.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
	const appliedMigrations = await runner({
		databaseUrl,
		dir: MIGRATIONS_DIRECTORY,
		direction: "up",
		migrationsSchema: "migrations",
		migrationsTable: "applied_migrations",
		createMigrationsSchema: true,
		singleTransaction: true,
		advisoryLockMode: "wait",
		log: () => {},
	});
	return appliedMigrations.map(({ name }) => name);
}

/** A migration that only the database knows is accepted: it precedes a rolling upgrade. */
export async function assertMigrated(database: Database): Promise<void> {
	const appliedMigrations = await queryRows<{ name: string }>(
		database,
		sql`select name from migrations.applied_migrations`,
	).catch(explainSetupError);
	const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
		.filter((fileName) => fileName.endsWith(".sql"))
		.map((fileName) => basename(fileName, ".sql"))
		.filter((pendingName) => !appliedMigrations.some(({ name }) => name === pendingName));
	if (pendingNames.length > 0) {
		throw new Error(`Pending migrations ${pendingNames.join(", ")}: run \`npm run migrate\` first`);
	}
}
