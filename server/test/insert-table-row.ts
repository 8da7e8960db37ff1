import sql, { join, raw } from "sql-template-tag";
import { type Database, queryRow } from "../src/database/query.ts";

/** `columns` has snake_case keys; the returned row has camelCase keys. */
export function insertTableRow<Row = { id: string }>(
	database: Database,
	table: string,
	columns: Record<string, unknown>,
): Promise<Row> {
	const names = raw(Object.keys(columns).join(", "));
	const values = join(Object.values(columns));
	return queryRow(
		database,
		sql`insert into ${raw(table)} (${names}) values (${values}) returning *`,
	);
}
