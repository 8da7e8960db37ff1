import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { describe, expect, it, onTestFinished } from "vitest";
import { listAuditEntries, queryAsOwner } from "../../test/fixtures.ts";
import { interleaveTransaction } from "../../test/locks.ts";
import { createCsv, createImporter, createLine, HEADER } from "../../test/rosters.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

function createLines(count, cells = {}) {
	return Array.from({ length: count }, (_, index) =>
		createLine({ email: `p${index}@example.com`, ...cells }),
	);
}

async function countRows(organisationId) {
	const [counts] = await queryAsOwner(
		server,
		sql`
			select (select count(*)::int from invitations where org_id = o.id) as invitations,
				(select count(*)::int from outbox_messages where org_id = o.id) as messages,
				(select count(*)::int from sites where org_id = o.id) as sites,
				(select count(*)::int from audit_entries where org_id = o.id) as audit_entries
			from organisations o where o.id = ${organisationId}`,
	);
	return counts;
}

async function getPerson(admin, { membershipId }) {
	return (await admin.client.get(`/people/${membershipId}`)).body.person;
}

describe("POST /imports", () => {
	it("invites a new person with the row's card details", async () => {
		const { admin, apply } = await createImporter(server);

		await apply(createCsv(createLine({ site: "Quay", card_number: "A-17" })));

		expect((await admin.client.get("/invitations")).body.items).toMatchObject([
			{
				email: "zoe@example.com",
				fullName: "Zoë Müller",
				employmentType: "employee",
				role: { name: "Engineer" },
				site: { name: "Quay" },
				expiresOn: "2028-03-31",
				cardNumber: "A-17",
			},
		]);
	});

	it("changes a member's card and keeps the values of blank cells", async () => {
		const { organisation, admin, apply } = await createImporter(server);
		const holder = await organisation.createHolder();

		await apply(
			createCsv(createLine({ email: holder.email, role: "Welder", site: "", expires_on: "" })),
		);

		expect((await getPerson(admin, holder)).card).toMatchObject({
			fullName: "Zoë Müller",
			role: { name: "Welder" },
			site: { name: "North Depot" },
			expiresOn: "2028-03-31",
			cardNumber: holder.cardNumber,
		});
	});

	it("never changes appRole or status", async () => {
		const { organisation, admin, apply } = await createImporter(server);
		const holder = await organisation.createHolder({ status: "suspended" });

		await apply(`${HEADER},app_role,status\n${createLine({ email: holder.email })},admin,active`);

		expect(await getPerson(admin, holder)).toMatchObject({
			fullName: "Zoë Müller",
			appRole: "holder",
			card: { status: "suspended" },
		});
	});

	it("fills in an applicant's request", async () => {
		const { organisation, admin, apply } = await createImporter(server);
		const applicant = await organisation.createMember({ state: "pending" });

		await apply(createCsv(createLine({ email: applicant.email })));

		expect(await getPerson(admin, applicant)).toMatchObject({
			state: "pending",
			proposal: { role: { name: "Engineer" }, expiresOn: "2028-03-31" },
		});
	});

	it("updates a waiting invitation without sending it again", async () => {
		const { organisation, admin, apply } = await createImporter(server);
		await apply(createCsv(createLine()));

		await apply(createCsv(createLine({ role: "Welder" })));

		expect((await admin.client.get("/invitations")).body.items[0].role.name).toBe("Welder");
		expect((await countRows(organisation.id)).messages).toBe(1);
	});

	it("sends an expired invitation again", async () => {
		const { organisation, apply } = await createImporter(server);
		server.clock.advance(-hoursToMilliseconds(30 * 24));
		await apply(createCsv(createLine()));
		server.clock.advance(hoursToMilliseconds(30 * 24));

		await apply(createCsv(createLine()));

		expect(await countRows(organisation.id)).toMatchObject({ invitations: 1, messages: 2 });
	});

	it("audits the import and each write", async () => {
		const { organisation, apply } = await createImporter(server);
		const { email, membershipId } = await organisation.createHolder();

		await apply(createCsv(createLine(), createLine({ email, full_name: "", site: "Quay" })));

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "site.create" },
			{ action: "invitation.create" },
			{ action: "card.update", targetId: membershipId, details: { changedFields: ["siteId"] } },
			{ action: "import.apply", details: { rowCount: 2 } },
		]);
	});

	it("changes nothing when the same file is applied again", async () => {
		const { organisation, apply } = await createImporter(server);
		const { email } = await organisation.createHolder();
		const file = createCsv(createLine({ card_number: "1" }), createLine({ email, site: "Quay" }));
		await apply(file);
		const expectedCounts = await countRows(organisation.id);

		const progress = await apply(file);

		expect(progress).toEqual([{ writtenCount: 0, totalCount: 0, isCommitted: true }]);
		expect(await countRows(organisation.id)).toEqual(expectedCounts);
	});

	it("invites each person once when a file is applied twice at the same time", async () => {
		const { organisation, apply } = await createImporter(server);
		const file = createCsv(...createLines(20, { site: "Quay" }));

		await Promise.all([apply(file), apply(file)]);

		expect(await countRows(organisation.id)).toMatchObject({ messages: 20, sites: 2 });
	});

	it("reports progress after each batch and after the commit", async () => {
		const { apply } = await createImporter(server);

		expect(await apply(createCsv(...createLines(600)))).toEqual([
			{ writtenCount: 500, totalCount: 600, isCommitted: false },
			{ writtenCount: 600, totalCount: 600, isCommitted: false },
			{ writtenCount: 600, totalCount: 600, isCommitted: true },
		]);
	});

	it("leaves nothing behind after a failure half-way", async () => {
		const { organisation, admin } = await createImporter(server);
		await queryAsOwner(
			server,
			sql`alter table invitations add constraint fault check (email <> 'p700@example.com')`,
		);
		onTestFinished(() => queryAsOwner(server, sql`alter table invitations drop constraint fault`));

		const request = admin.client
			.post("/imports")
			.type("text/csv")
			.buffer()
			.send(createCsv(...createLines(1200, { site: "Quay" })));

		await expect(request).rejects.toThrow("aborted");
		expect(await countRows(organisation.id)).toEqual({
			invitations: 0,
			messages: 0,
			sites: 1,
			auditEntries: 0,
		});
	});

	it("leaves nothing behind when its admin is demoted half-way", async () => {
		const { organisation, admin, apply } = await createImporter(server);
		const holder = await organisation.createHolder();

		await interleaveTransaction(server, {
			lockingStatement: sql`select from sites where id = ${organisation.siteId} for no key update`,
			sendRequest: () => apply(createCsv(createLine({ email: holder.email, role: "Welder" }))),
			concurrentStatement: sql`
				update memberships set app_role = 'holder' where id = ${admin.membershipId}`,
		});

		expect((await holder.client.get("/card")).body.card).toMatchObject({
			fullName: "Amara Okafor",
			role: { name: "Engineer" },
		});
	});

	it("refuses a file with errors by default", async () => {
		const { apply } = await createImporter(server);

		const problem = await apply(createCsv(createLine(), createLine({ email: "none" })));

		expect(problem.code).toBe("import_has_errors");
	});

	it("applies the valid rows with rowsWithErrors=skip", async () => {
		const { organisation, apply } = await createImporter(server);

		await apply(createCsv(createLine(), createLine({ email: "none" })), { rowsWithErrors: "skip" });

		expect((await countRows(organisation.id)).invitations).toBe(1);
	});

	it("applies a preview by its previewHash", async () => {
		const { preview, apply } = await createImporter(server);
		const file = createCsv(createLine({ site: "Quay" }));
		const { previewHash } = await preview(file);

		expect((await apply(file, { previewHash })).at(-1).isCommitted).toBe(true);
	});

	it("refuses a previewHash that is out of date", async () => {
		const { preview, apply } = await createImporter(server);
		const { previewHash } = await preview(createCsv(createLine()));
		await apply(createCsv(createLine({ role: "Welder" })));

		expect((await apply(createCsv(createLine()), { previewHash })).code).toBe("import_changed");
	});
});

describe("GET /imports/template", () => {
	it("returns the header row", async () => {
		const { admin } = await createImporter(server);

		expect((await admin.client.get("/imports/template")).text).toBe(`\uFEFF${HEADER}\r\n`);
	});
});
