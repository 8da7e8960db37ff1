import { randomUUID } from "node:crypto";
import { parse } from "csv-parse/sync";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, it } from "vitest";
import {
	createTestOrganisation,
	insertRow,
	queryAsOwner,
	type TestMember,
	type TestOrganisation,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();
let organisation: TestOrganisation;
let admin: TestMember;

beforeEach(async () => {
	organisation = await createTestOrganisation(server, { time_zone: "Europe/Berlin" });
	admin = await organisation.createAdmin();
});

async function insertEntry(columns = {}) {
	const defaults = { org_id: organisation.id, actor_id: admin.membershipId, action: "verify.scan" };
	return (await insertRow(server, "audit_entries", { ...defaults, ...columns })).id;
}

function insertScans(count) {
	return queryAsOwner(
		server,
		sql`
			insert into audit_entries (org_id, action)
			select ${organisation.id}, 'verify.scan' from generate_series(1, ${count})`,
	);
}

async function listIds(query) {
	const { body } = await admin.client.get("/audit").query(query).expect(200);
	return body.items.map(({ id }) => id);
}

describe("GET /audit", () => {
	it("joins the names, the reason and the organisation's local time", async () => {
		const { membershipId } = await organisation.createMember();
		const id = await insertEntry({
			target_type: "person",
			target_id: membershipId,
			site_id: organisation.siteId,
			at: "2027-03-09T23:30:05Z",
		});
		await insertRow(server, "audit_reasons", {
			org_id: organisation.id,
			audit_entry_id: id,
			membership_id: membershipId,
			reason: "Medical overdue",
		});

		const { body } = await admin.client.get("/audit");

		expect(body.items).toMatchObject([
			{
				actor: { name: "Priya Nair" },
				target: { type: "person", name: "Amara Okafor" },
				site: { name: "North Depot" },
				reason: "Medical overdue",
				localDate: "2027-03-10",
				localTime: "00:30:05",
			},
		]);
	});

	it("returns a null name for a deleted person", async () => {
		const id = randomUUID();
		await insertEntry({ actor_id: id, target_type: "person", target_id: id });

		const { body } = await admin.client.get("/audit");

		expect(body.items).toMatchObject([{ actor: { id, name: null }, target: { id, name: null } }]);
	});

	it("omits another organisation's entries", async () => {
		await insertEntry({ org_id: (await createTestOrganisation(server)).id });

		expect(await listIds({})).toEqual([]);
	});

	it("orders by time, so that a scan uploaded later appears where it took place", async () => {
		const onlineId = await insertEntry();
		const offlineId = await insertEntry({ action: "verify.scan_offline", at: "2027-03-01" });

		expect(await listIds({})).toEqual([onlineId, offlineId]);
	});

	it("pages through entries of one instant without a gap or a repeat", async () => {
		const firstId = await insertEntry();
		const secondId = await insertEntry({ action: "card.issue" });
		const thirdId = await insertEntry();

		const { body } = await admin.client.get("/audit").query({ limit: 2 });
		const remainingIds = await listIds({ limit: 2, cursor: body.nextCursor });

		const ids = [...body.items.map(({ id }) => id), ...remainingIds];
		expect(ids).toEqual([thirdId, secondId, firstId]);
	});

	it.each([
		[{ action: "card.suspend" }, { action: "card.suspend" }],
		[{ group: "cards" }, { action: "accreditation.add" }],
		[{ group: "approvals" }, { action: "membership.reject" }],
		[{ group: "people" }, { action: "membership.remove" }],
		[{ flagged: "true" }, { is_flagged: true }],
	])("filters by %j", async (query, matchingColumns) => {
		await insertEntry({ action: "card.view_qr" });
		const expectedId = await insertEntry(matchingColumns);

		expect(await listIds(query)).toEqual([expectedId]);
	});

	it("filters by site", async () => {
		await insertEntry();
		const expectedId = await insertEntry({ site_id: organisation.siteId });

		expect(await listIds({ siteId: organisation.siteId })).toEqual([expectedId]);
	});

	it("lists an entry once whether the person is its actor, its target or both", async () => {
		const personId = randomUUID();
		const target = { target_type: "person", target_id: personId };
		await insertEntry();
		const actorEntryId = await insertEntry({ actor_id: personId });
		const targetEntryId = await insertEntry(target);
		const ownEntryId = await insertEntry({ ...target, actor_id: personId });

		expect(await listIds({ personId })).toEqual([ownEntryId, targetEntryId, actorEntryId]);
	});

	it("bounds a date range at local midnight, on the day that summer time starts", async () => {
		await insertEntry({ at: "2027-03-27T22:59:59.999Z" });
		const firstId = await insertEntry({ at: "2027-03-27T23:00:00Z" });
		const lastId = await insertEntry({ at: "2027-03-28T21:59:59.999Z" });
		await insertEntry({ at: "2027-03-28T22:00:00Z" });

		expect(await listIds({ from: "2027-03-28", to: "2027-03-28" })).toEqual([lastId, firstId]);
	});

	it("refuses a range that ends before it starts", async () => {
		const { body } = await admin.client.get("/audit?from=2027-03-02&to=2027-03-01");

		expect(body.errors).toMatchObject([{ field: "to" }]);
	});
});

describe("GET /audit/export", () => {
	async function exportRows(query) {
		const { text } = await admin.client.get("/audit/export").query(query).expect(200);
		return parse(text, { bom: true, columns: true });
	}

	it("exports every matching entry once, across batches", async () => {
		await insertScans(2500);
		await insertEntry({ action: "card.issue" });

		const rows = await exportRows({ group: "scans" });

		expect([rows.length, new Set(rows.map(({ id }) => id)).size]).toEqual([2500, 2500]);
	});

	it("is audited", async () => {
		await exportRows({ group: "scans" });

		expect(await listIds({ action: "export.audit" })).toHaveLength(1);
	});

	it("escapes a name that a spreadsheet would evaluate", async () => {
		const { membershipId } = await organisation.createMember({ full_name: "=1+1" });
		await insertEntry({ actor_id: membershipId });

		expect(await exportRows({ group: "scans" })).toMatchObject([{ actor: "'=1+1" }]);
	});

	it("writes Deleted user for a deleted person", async () => {
		await insertEntry({ target_type: "person", target_id: randomUUID() });

		expect(await exportRows({ group: "scans" })).toMatchObject([{ target: "Deleted user" }]);
	});
});

describe("audit_entries", () => {
	it.each([
		["an update", sql`update audit_entries set result = 'valid'`],
		["a deletion", sql`delete from audit_entries`],
	])("refuses %s, even from the database owner", async (_description, statement) => {
		await expect(queryAsOwner(server, statement)).rejects.toThrow("append-only");
	});
});
