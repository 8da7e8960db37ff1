import pg from "pg";

/** A pool, for a single statement, or a client inside a transaction. */
export type Database = pg.Pool | pg.ClientBase;

/** The result of the sql`…` tag, or an object with a `name` for a prepared statement. */
export type Statement = pg.QueryConfig;

function convertToCamelCase(columnName: string): string {
	return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

/** Returns the rows with camelCase keys: the column full_name becomes `fullName`. */
export async function queryRows<Row>(database: Database, statement: Statement): Promise<Row[]> {
	const { name, text, values } = statement;
	const { fields, rows } = await database.query({ name, text, values, rowMode: "array" });
	const keys = fields.map((field) => convertToCamelCase(field.name));
	return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])) as Row);
}

export async function queryOptionalRow<Row>(
	database: Database,
	statement: Statement,
): Promise<Row | null> {
	const [row] = await queryRows<Row>(database, statement);
	return row ?? null;
}

export async function queryRow<Row>(database: Database, statement: Statement): Promise<Row> {
	const row = await queryOptionalRow<Row>(database, statement);
	if (row === null) throw new Error(`Expected one row, got none from: ${statement.text}`);
	return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(database: Database, statement: Statement): Promise<number> {
	const { name, text, values } = statement;
	const { rowCount } = await database.query({ name, text, values });
	return rowCount ?? 0;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
	return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
