import sql, { raw } from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { queryAsOwner } from "../fixtures.ts";
import { setUpTestServer } from "../test-server.ts";

const server = setUpTestServer();

async function listNames(statement) {
	return (await queryAsOwner(server, statement)).map(({ name }) => name);
}

const SELECT_RELATIONS = sql`
	select relname as name from pg_class c where relnamespace = 'public'::regnamespace`;
// Without the functions of extensions.
const SELECT_FUNCTIONS = sql`
	select proname as name from pg_proc p where pronamespace = 'public'::regnamespace
		and not exists (select from pg_depend where objid = p.oid and deptype = 'e')`;

describe("tables", () => {
	it("all have row-level security", async () => {
		const statement = sql`${SELECT_RELATIONS} and relkind in ('r', 'p') and not relrowsecurity`;

		expect(await listNames(statement)).toEqual([]);
	});

	it("have no view that bypasses their policies", async () => {
		const statement = sql`
			${SELECT_RELATIONS} and relkind in ('v', 'm')
				and not 'security_invoker=true' = any (coalesce(reloptions, '{}'))`;

		expect(await listNames(statement)).toEqual([]);
	});

	it("grant the request role no privilege to which policies do not apply", async () => {
		const statement = sql`
			${SELECT_RELATIONS} and relkind = 'r'
				and has_table_privilege('crewmark_request', c.oid, 'truncate, trigger, references')`;

		expect(await listNames(statement)).toEqual([]);
	});

	it("include org_id in each foreign key between two organisation-scoped tables", async () => {
		const selectOrgColumn = (table) =>
			sql`(select attnum from pg_attribute where attrelid = ${raw(table)} and attname = 'org_id')`;
		const statement = sql`
			select conname as name from pg_constraint
			where contype = 'f' and ${selectOrgColumn("confrelid")} <> all (confkey)
				and ${selectOrgColumn("conrelid")} is not null`;

		expect(await listNames(statement)).toEqual([]);
	});
});

describe("the request pool", () => {
	it.each([
		"select password_hash from profiles",
		"select invite_code from organisations",
		"update profiles set email = 'other@example.com'",
		"update profiles set password_hash = null",
		"update sessions set revoked_at = null",
		"update sessions set expires_at = 'infinity'",
		"update memberships set org_id = null",
		"update memberships set user_id = null",
		"select erase_member(null, null)",
		"select revoke_sessions(null, null)",
		"create table scratch ()",
	])("may not %s", async (text) => {
		await expect(server.dependencies.requestPool.query(text)).rejects.toThrow("permission denied");
	});
});

describe("the audit log", () => {
	it.each([
		"update audit_entries set action = 'card.issue'",
		"delete from audit_entries",
		"truncate audit_entries cascade",
		"update audit_reasons set reason = 'Edited'",
	])("refuses even the owner's %s", async (text) => {
		await expect(queryAsOwner(server, raw(text))).rejects.toThrow("append-only");
	});
});

describe("functions", () => {
	it("have a fixed search_path if they are SECURITY DEFINER", async () => {
		const statement = sql`
			${SELECT_FUNCTIONS} and prosecdef
				and not 'search_path=public, pg_temp' = any (coalesce(proconfig, '{}'))`;

		expect(await listNames(statement)).toEqual([]);
	});

	it("are not executable by PUBLIC", async () => {
		const statement = sql`${SELECT_FUNCTIONS} and has_function_privilege('public', p.oid, 'execute')`;

		expect(await listNames(statement)).toEqual([]);
	});
});
