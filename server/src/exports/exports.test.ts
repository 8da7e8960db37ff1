import { parse } from "csv-parse/sync";
import fc from "fast-check";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createTestOrganisation, listAuditEntries, queryAsOwner } from "../../test/fixtures.ts";
import { createImporter } from "../../test/rosters.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { escapeFormula, unescapeFormula } from "./csv-cells.ts";

const server = setUpTestServer();

async function exportRecords(admin, query = {}) {
	const { text } = await admin.client.get("/people/export").query(query);
	return parse(text, { bom: true, columns: true });
}

describe("GET /people/export", () => {
	it("sends a CSV attachment with a byte order mark and CRLF line ends", async () => {
		const { admin } = await createImporter(server);

		const response = await admin.client.get("/people/export");

		expect(response.headers["content-disposition"]).toBe("attachment; filename=people.csv");
		expect(response.text).toMatch(/^\uFEFFemail,full_name,.*\r\n.*Priya Nair.*\r\n$/);
	});

	it("separates cells with semicolons for a French user", async () => {
		const { admin } = await createImporter(server);
		await queryAsOwner(
			server,
			sql`update profiles set language = 'fr' where user_id = ${admin.userId}`,
		);

		expect((await admin.client.get("/people/export")).text).toContain("email;full_name;");
	});

	it("lists only the organisation's people who match the filter", async () => {
		const { organisation, admin } = await createImporter(server);
		await organisation.createHolder();
		const holder = await organisation.createHolder({ status: "suspended" });
		await (await createTestOrganisation(server)).createHolder({ status: "suspended" });

		expect(await exportRecords(admin, { state: "suspended" })).toEqual([
			{
				email: holder.email,
				full_name: "Amara Okafor",
				employment_type: "employee",
				role: "Engineer",
				site: "North Depot",
				expires_on: "2028-03-31",
				card_number: holder.cardNumber,
				card_status: "suspended",
				app_role: "holder",
			},
		]);
	});

	it("lists each person once across batches, also with equal names", async () => {
		const { organisation, admin } = await createImporter(server);
		await queryAsOwner(
			server,
			sql`
				with users as (
					insert into profiles (email)
					select n || '@batch.example' from generate_series(1, 2100) as n returning user_id, email
				)
				insert into memberships (org_id, user_id, email, full_name, state)
				select ${organisation.id}, user_id, email, 'Same Name', 'approved' from users`,
		);

		const emails = (await exportRecords(admin)).map(({ email }) => email);

		expect([emails.length, new Set(emails).size]).toEqual([2101, 2101]);
	});

	it.each(["=1+1", "+33 Crew", "-Dash", "@SUM(A1)", "＝1+1"])(
		"keeps %s from being a formula",
		async (name) => {
			const { organisation, admin } = await createImporter(server);
			await organisation.createMember({ full_name: name });

			const names = (await exportRecords(admin)).map((record) => record.full_name);

			expect(names).toContain(`'${name}`);
		},
	);

	it("is audited", async () => {
		const { organisation, admin } = await createImporter(server);

		await exportRecords(admin);

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "export.people", actorId: admin.membershipId },
		]);
	});

	it("imports again with no change", async () => {
		const { organisation, admin, preview } = await createImporter(server);
		await organisation.createHolder({ expires_on: "2020-01-02", card_number: "-007" });
		await organisation.createHolder({ card_number: "1E+5" }, { full_name: '=Okafor, "Amy"; Jr' });
		await organisation.createHolder({ status: "suspended" }, { full_name: "'=Quoted" });
		await organisation.createHolder({}, { full_name: "'t Hart", email: "-dash@example.com" });
		await queryAsOwner(
			server,
			sql`update sites set archived = true where id = ${organisation.siteId}`,
		);

		const { counts } = await preview((await admin.client.get("/people/export")).text);

		expect(counts).toEqual({ invite: 0, update: 0, unchanged: 5, skip: 0, error: 0 });
	});

	it('imports again with no change when a site is named "-"', async () => {
		const { organisation, admin, preview } = await createImporter(server);
		await organisation.createHolder();
		await admin.client.patch(`/sites/${organisation.siteId}`).send({ name: "-" });

		const { counts } = await preview((await admin.client.get("/people/export")).text);

		expect(counts).toMatchObject({ unchanged: 2, error: 0 });
	});
});

describe("unescapeFormula", () => {
	it("reverses escapeFormula", () => {
		const text = fc.string({ unit: fc.constantFrom(..."'=+-@a ") });

		fc.assert(
			fc.property(text, (value) => {
				expect(unescapeFormula(escapeFormula(value))).toBe(value);
			}),
			{ seed: 1 },
		);
	});
});
