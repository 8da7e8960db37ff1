import pg from "pg";
import sql, { join, raw, type Sql } from "sql-template-tag";
import type { AccessClaims } from "../../src/auth/access-token.ts";
import { executeStatement, queryOptionalRow, queryRow } from "../../src/database/query.ts";
import type { Transaction } from "../../src/database/transaction.ts";

const INSUFFICIENT_PRIVILEGE = "42501";
const CONSTRAINT_VIOLATION_CLASS = "23";

export const COMMANDS = ["select", "insert", "update", "delete"] as const;
type Command = (typeof COMMANDS)[number];

interface Columns {
	keyColumns: string[];
	/** The columns that the request role may write. */
	insertColumns: string[];
	updateColumns: string[];
}

function getColumns(transaction: Transaction, table: string): Promise<Columns> {
	const selectNames = (condition: Sql) => sql`array(
		select attname::text from pg_attribute
		where attrelid = ${table}::regclass and attnum > 0 and not attisdropped and ${condition})`;
	const isWritable = (command: Command) => sql`
		attgenerated = '' and has_column_privilege('crewmark_request', attrelid, attnum, ${command})`;
	const isKey = sql`
		attnum in (select unnest(indkey) from pg_index where indrelid = attrelid and indisprimary)`;
	return queryRow(
		transaction,
		sql`
			select ${selectNames(isKey)} as key_columns,
				${selectNames(isWritable("insert"))} as insert_columns,
				${selectNames(isWritable("update"))} as update_columns`,
	);
}

/**
 * The statement that runs `command` on one row, or null without a column that it may write. A write
 * names its row by a cursor, because a WHERE clause would apply the select policies as well.
 */
function createStatement(command: Command, table: string, columns: Columns, rowJson: string) {
	const name = raw(table);
	const list = (names: string[]) => raw(names.join(", "));
	const selectValues = (names: string[]) =>
		sql`select ${list(names)} from json_populate_record(null::${name}, ${rowJson})`;
	const { keyColumns, insertColumns, updateColumns } = columns;

	if (command === "select") {
		return sql`select from ${name} where (${list(keyColumns)}) = (${selectValues(keyColumns)})`;
	}
	if (command === "delete") return sql`delete from ${name} where current of probed_row`;
	if (command === "insert") {
		if (insertColumns.length === 0) return null;
		return sql`
			insert into ${name} (${list(insertColumns)})
			overriding system value ${selectValues(insertColumns)}`;
	}
	if (updateColumns.length === 0) return null;
	return sql`
		update ${name} set (${list(updateColumns)}) = (${selectValues(updateColumns)})
		where current of probed_row`;
}

/** Runs `statement` under the request role and rolls it back. Null claims set no context. */
async function isPermitted(transaction: Transaction, claims: AccessClaims | null, statement: Sql) {
	await transaction.query("savepoint probe; set local role crewmark_request");
	if (claims) {
		const values = join([claims.userId, claims.sessionId, claims.organisationId]);
		await queryRow(transaction, sql`select begin_request(${values}, get_current_time())`);
	}
	try {
		return (await executeStatement(transaction, statement)) === 1;
	} catch (error) {
		if (!(error instanceof pg.DatabaseError)) throw error;
		if (error.code === INSUFFICIENT_PRIVILEGE) return false;
		// PostgreSQL checks constraints after policies: the duplicate row has passed them.
		if (error.code?.startsWith(CONSTRAINT_VIOLATION_CLASS)) return true;
		throw error;
	} finally {
		await transaction.query("rollback to savepoint probe");
	}
}

/** Tries every command on every row of `table`, and returns the permitted ones by the row's JSON. */
export async function probeTable(
	transaction: Transaction,
	table: string,
	claims: AccessClaims | null,
): Promise<Map<string, Command[]>> {
	const columns = await getColumns(transaction, table);
	const commandsByRow = new Map<string, Command[]>();
	await transaction.query(
		`declare probed_row cursor for select to_json(t)::text as json from ${table} t`,
	);
	const fetchRow = () => queryOptionalRow<{ json: string }>(transaction, sql`fetch probed_row`);

	for (let row = await fetchRow(); row; row = await fetchRow()) {
		const commands: Command[] = [];
		for (const command of COMMANDS) {
			const statement = createStatement(command, table, columns, row.json);
			if (statement && (await isPermitted(transaction, claims, statement))) commands.push(command);
		}
		commandsByRow.set(row.json, commands);
	}
	return commandsByRow;
}
