import sql from "sql-template-tag";
import { beforeAll, describe, expect, it } from "vitest";
import { runOwnerTransaction } from "../../src/database/transaction.ts";
import { createTestOrganisation, insertRow, queryAsOwner } from "../fixtures.ts";
import { containsAny, listTableNames } from "../tables.ts";
import { setUpTestServer } from "../test-server.ts";
import { COMMANDS, probeTable } from "./probe-table.ts";

const APPROVED = ["admin", "verifier", "holder"];
const MEMBERS = [...APPROVED, "pending", "removed"];
const OTHER_ADMIN = "another organisation's admin";
const CLAIMING_ADMIN = "another organisation's admin who claims this one";
const NO_CALLER = "a connection without a caller";

function allow(callerNames, scope) {
	return Object.fromEntries(callerNames.map((name) => [name, scope]));
}

const ADMIN = { admin: "all" };
const OWN = allow(MEMBERS, "own");
const ADMIN_OR_OWN = { ...OWN, ...ADMIN };
const ADMIN_OR_APPROVED_OWN = { ...allow(APPROVED, "own"), ...ADMIN };
const ALL_APPROVED = allow(APPROVED, "all");

/**
 * The rows of one organisation on which each caller may run each command: "all", or "own" for those
 * about the caller. Whatever is not listed is refused.
 */
const MATRIX = {
	accreditation_expiries: { select: ADMIN },
	accreditations: { select: ADMIN_OR_APPROVED_OWN, insert: ADMIN, update: ADMIN, delete: ADMIN },
	audit_entries: { select: ADMIN, insert: OWN },
	audit_reasons: { select: ADMIN, insert: ADMIN },
	card_changes: { select: allow(["admin", "verifier"], "all") },
	card_proposals: { select: ADMIN, insert: ADMIN, update: ADMIN, delete: ADMIN },
	deletion_requests: { select: ADMIN_OR_OWN },
	digest_weeks: {},
	identity_records: { select: ADMIN_OR_APPROVED_OWN, insert: ADMIN, update: ADMIN },
	invitations: { select: ADMIN, insert: ADMIN, update: ADMIN, delete: ADMIN },
	memberships: { select: ADMIN_OR_OWN, update: ADMIN },
	organisations: { select: allow(MEMBERS, "all"), update: ADMIN },
	outbox_messages: { insert: ADMIN },
	person_summaries: { select: ADMIN },
	photos: { select: ADMIN_OR_APPROVED_OWN, insert: ADMIN },
	profiles: { select: OWN, update: OWN },
	queued_reminders: {},
	rate_limits: {},
	refresh_tokens: {},
	roles: { select: ALL_APPROVED, insert: ADMIN, update: ADMIN },
	sessions: { select: OWN },
	sign_in_attempts: {},
	sign_in_codes: {},
	site_clearances: { select: ADMIN },
	site_requirements: { select: ALL_APPROVED, insert: ADMIN, delete: ADMIN },
	sites: { select: ALL_APPROVED, insert: ADMIN, update: ADMIN },
};

const server = setUpTestServer();
const callers = { [NO_CALLER]: null };

/** A member with a row in every table that holds data about a person. */
async function createMemberWithRows(organisation, memberColumns) {
	const member = await organisation.createHolder({}, memberColumns);
	const { membershipId, userId, cardId, sessionId } = member;
	const insert = (table, columns) =>
		insertRow(server, table, { org_id: organisation.id, ...columns });
	const person = { membership_id: membershipId };
	const date = "2027-04-01";

	const entry = await insert("audit_entries", { actor_id: membershipId, action: "card.view_qr" });
	await insert("audit_reasons", { ...person, audit_entry_id: entry.id, reason: "Lost" });
	await insert("accreditations", { identity_id: cardId, name: "PTS", expires_on: date });
	await insert("card_changes", { card_id: cardId, version: 1, status: "active" });
	await insert("card_proposals", person);
	await insert("deletion_requests", { ...person, user_id: userId, due_on: date });
	const reminder = { subject_key: "card", expires_on: date, notice_days: 7 };
	await insert("queued_reminders", { ...person, ...reminder });
	const hashes = { family_hash: sessionId, current_hash: sessionId };
	await insertRow(server, "refresh_tokens", { session_id: sessionId, ...hashes });
	return member;
}

async function insertSharedRows({ id, siteId, roleId }) {
	const statements = [
		sql`insert into site_requirements (org_id, site_id, name) values (${id}, ${siteId}, 'PTS')`,
		sql`
			insert into invitations (org_id, email, full_name, employment_type, role_id, site_id, expires_on)
			values (${id}, 'zoe@example.com', 'Zoë', 'employee', ${roleId}, ${siteId}, '2028-03-31')`,
		sql`
			insert into outbox_messages (org_id, recipient, content, fallback_language)
			values (${id}, 'zoe@example.com', '{}', 'en')`,
		sql`insert into digest_weeks values (${id}, '2027-03-08')`,
		sql`insert into sign_in_codes values ('key', 'code', 'infinity')`,
		sql`insert into sign_in_attempts values ('key', '{}', 'infinity')`,
		sql`insert into rate_limits values ('key', 1, 'infinity')`,
	];
	for (const statement of statements) await queryAsOwner(server, statement);
}

beforeAll(async () => {
	const organisation = await createTestOrganisation(server);
	await insertSharedRows(organisation);
	for (const name of MEMBERS) {
		// The pending and the removed member have appRole admin, which must grant them nothing.
		const columns = APPROVED.includes(name)
			? { app_role: name }
			: { app_role: "admin", state: name };
		callers[name] = await createMemberWithRows(organisation, columns);
	}
	callers[OTHER_ADMIN] = await (await createTestOrganisation(server)).createAdmin();
	callers[CLAIMING_ADMIN] = { ...callers[OTHER_ADMIN], organisationId: organisation.id };
});

function listExpectedCommands(table, callerName, rowJson) {
	const { userId, membershipId, cardId } = callers[callerName] ?? {};
	const isOwn = containsAny(rowJson, [userId, membershipId, cardId]);
	return COMMANDS.filter((command) => {
		const scope = MATRIX[table][command]?.[callerName];
		return scope === "all" || (scope === "own" && isOwn);
	});
}

it("lists every table in the matrix", async () => {
	expect(Object.keys(MATRIX).sort()).toEqual((await listTableNames(server)).sort());
});

describe.each([...MEMBERS, OTHER_ADMIN, CLAIMING_ADMIN, NO_CALLER])("%s", (callerName) => {
	it.each(Object.keys(MATRIX))("reads and writes %s as the matrix states", async (table) => {
		const commandsByRow = await runOwnerTransaction(server.dependencies, (transaction) =>
			probeTable(transaction, table, callers[callerName]),
		);

		const { organisationId, userId } = callers[OTHER_ADMIN];
		const rows = [...commandsByRow.keys()].filter(
			(row) => !containsAny(row, [organisationId, userId]),
		);
		expect(rows.length).toBeGreaterThan(0);
		for (const row of rows) {
			expect(commandsByRow.get(row), row).toEqual(listExpectedCommands(table, callerName, row));
		}
	});
});
