import sql, { join, raw } from "sql-template-tag";
import { queryAsOwner } from "./fixtures.ts";
import type { TestServer } from "./test-server.ts";

export async function listTableNames(server: TestServer) {
	const tables = await queryAsOwner(
		server,
		sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
	);
	return tables.map(({ tablename }) => tablename);
}

export function containsAny(text: string, values: string[]) {
	return values.some((value) => text.includes(value));
}

/** Each row of the database that contains one of `values`, as its table's name and its text. */
export async function dumpRows(server: TestServer, values: string[]) {
	const selections = (await listTableNames(server)).map(
		(table) => sql`select ${table} || t::text as text from ${raw(table)} t`,
	);
	const rows = await queryAsOwner(server, sql`${join(selections, " union all ")} order by text`);
	return rows.map(({ text }) => text).filter((text) => containsAny(text, values));
}
