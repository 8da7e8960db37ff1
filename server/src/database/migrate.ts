import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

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
