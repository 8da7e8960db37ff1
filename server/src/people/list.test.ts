import sql from "sql-template-tag";
import { beforeAll, describe, expect, it } from "vitest";
import { insertRow, queryAsOwner } from "../../test/fixtures.ts";
import { interleaveTransaction } from "../../test/locks.ts";
import { createAdministeredOrganisation } from "../../test/people-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

type Organisation = Awaited<ReturnType<typeof createAdministeredOrganisation>>;

const server = setUpTestServer();

async function listNames({ admin }, query = {}) {
	const response = await admin.client.get("/people").query(query);
	return response.body.items.map((person) => person.fullName);
}

describe("GET /people?search=", () => {
	let organisation: Organisation;
	beforeAll(async () => {
		organisation = await createAdministeredOrganisation(server);
		await organisation.createHolder(
			{ card_number: "HL004217" },
			{ full_name: "Bartosz Wójcik", email: "b_w@rail.example" },
		);
		await organisation.createHolder({}, { full_name: "Chloé O’Connor-Smith" });
	});

	it.each([
		["wojcik", ["Bartosz Wójcik"]],
		["  WÓJ   tosz ", ["Bartosz Wójcik"]],
		["Wójcik, Bartosz", ["Bartosz Wójcik"]],
		["@rail.example", ["Bartosz Wójcik"]],
		["B_W@rail.example", ["Bartosz Wójcik"]],
		["b_w@road.example", []],
		["hl004 217", ["Bartosz Wójcik"]],
		["chloe\u0301 o'connor", ["Chloé O’Connor-Smith"]],
		["bartosz wojcik rail zz", []],
		["_", ["Bartosz Wójcik"]],
		["%", []],
		["\\", []],
	])("finds for %j the people %j", async (search, expectedNames) => {
		expect(await listNames(organisation, { search })).toEqual(expectedNames);
	});
});

describe("GET /people filters", () => {
	let organisation: Organisation;
	let site: Record<string, string>;
	beforeAll(async () => {
		organisation = await createAdministeredOrganisation(server);
		site = await insertRow(server, "sites", { org_id: organisation.id, name: "East Yard" });
		await insertRow(server, "site_requirements", {
			org_id: organisation.id,
			site_id: site.id,
			name: "Confined spaces",
		});
		const cardsByName = {
			"Day 30": { expires_on: "2027-04-09" },
			"Day 31": { expires_on: "2027-04-10", employment_type: "contractor" },
			Expired: { expires_on: "2027-03-09" },
			Revoked: { status: "revoked", expires_on: "2027-03-20", site_id: site.id },
			Suspended: { status: "suspended", site_id: site.id },
		};
		for (const [name, card] of Object.entries(cardsByName)) {
			await organisation.createHolder(card, { full_name: name });
		}
		await organisation.createMember({ state: "pending" });
	});

	it.each([
		[{ state: "active" }, ["Day 30", "Day 31"]],
		[{ state: "suspended" }, ["Suspended"]],
		[{ state: "revoked" }, ["Revoked"]],
		[{ state: "expired" }, ["Expired"]],
		[{ state: "expiring" }, ["Day 30"]],
		[{ state: "no_card" }, ["Priya Nair"]],
		[{ state: "missing_accreditation" }, ["Suspended"]],
		[{ state: "active", employmentType: "contractor" }, ["Day 31"]],
	])("returns for %j the people %j", async (query, expectedNames) => {
		expect(await listNames(organisation, query)).toEqual(expectedNames);
	});

	it("filters by site", async () => {
		expect(await listNames(organisation, { siteId: site.id })).toEqual(["Revoked", "Suspended"]);
	});

	it("counts the approved members in each state", async () => {
		const response = await organisation.admin.client.get("/people/counts");

		expect(response.body).toEqual({
			total: 6,
			byState: {
				active: 2,
				suspended: 1,
				revoked: 1,
				expired: 1,
				expiring: 1,
				expiring_accreditation: 0,
				no_card: 1,
				missing_accreditation: 1,
			},
		});
	});
});

describe("GET /people?state=missing_accreditation", () => {
	async function setUpRequirement() {
		const organisation = await createAdministeredOrganisation(server);
		const holder = await organisation.createHolder();
		await insertRow(server, "site_requirements", {
			org_id: organisation.id,
			site_id: organisation.siteId,
			name: "First aid",
		});
		const path = `/people/${holder.membershipId}/accreditations`;
		const addAccreditation = (expiresOn?) =>
			organisation.admin.client.post(path).send({ name: "FIRST-AID", expiresOn });
		const listMissing = () => listNames(organisation, { state: "missing_accreditation" });
		return { organisation, path, addAccreditation, listMissing };
	}

	it("names what a person lacks", async () => {
		const { organisation } = await setUpRequirement();

		const response = await organisation.admin.client.get("/people?state=missing_accreditation");

		expect(response.body.items).toMatchObject([{ card: { missingAccreditations: ["First aid"] } }]);
	});

	it("lists a person from the day after their accreditation's last day", async () => {
		const { addAccreditation, listMissing } = await setUpRequirement();
		await addAccreditation("2027-03-10");
		expect(await listMissing()).toEqual([]);

		server.clock.set("2027-03-11T00:00:00Z");

		expect(await listMissing()).toEqual(["Amara Okafor"]);
	});

	it("lists a person again once the accreditation is removed", async () => {
		const { organisation, path, addAccreditation, listMissing } = await setUpRequirement();
		const [accreditation] = (await addAccreditation()).body.card.accreditations;

		await organisation.admin.client.delete(`${path}/${accreditation.id}`);

		expect(await listMissing()).toEqual(["Amara Okafor"]);
	});

	it("omits a person who leaves a site while it gains a requirement", async () => {
		const organisation = await createAdministeredOrganisation(server);
		const { cardId } = await organisation.createHolder();
		const otherSite = await insertRow(server, "sites", { org_id: organisation.id, name: "Quay" });
		const path = `/sites/${organisation.siteId}/requirements`;

		await interleaveTransaction(server, {
			lockingStatement: sql`
				update identity_records set site_id = ${otherSite.id} where id = ${cardId}`,
			sendRequest: () => organisation.admin.client.post(path).send({ name: "First aid" }),
		});

		expect(await listNames(organisation, { state: "missing_accreditation" })).toEqual([]);
	});

	it("lists nobody once the site drops the requirement", async () => {
		const { organisation, listMissing } = await setUpRequirement();

		await queryAsOwner(
			server,
			sql`delete from site_requirements where org_id = ${organisation.id}`,
		);

		expect(await listMissing()).toEqual([]);
	});
});

describe("GET /people?state=expiring_accreditation", () => {
	/** Gives a holder each [name, expiresOn] accreditation. */
	async function setUpAccreditations(...accreditations) {
		const organisation = await createAdministeredOrganisation(server);
		const { client } = organisation.admin;
		const path = `/people/${(await organisation.createHolder()).membershipId}`;
		for (const [name, expiresOn] of accreditations) {
			await client.post(`${path}/accreditations`).send({ name, expiresOn });
		}
		const listExpiring = async () =>
			(await client.get("/people?state=expiring_accreditation")).body.items.map(
				({ card }) => card.expiringAccreditations,
			);
		return { client, path, listExpiring };
	}

	it.each([
		["2027-03-09", []],
		["2027-03-10", [["First aid"]]],
		["2027-04-09", [["First aid"]]],
		["2027-04-10", []],
	])("on 10 March, lists for the expiry %s the names %j", async (expiresOn, expectedNames) => {
		const { listExpiring } = await setUpAccreditations(["First aid", expiresOn]);

		expect(await listExpiring()).toEqual(expectedNames);
	});

	it.each(["2028-03-20", null])("omits a person with a renewal until %s", async (expiresOn) => {
		const { listExpiring } = await setUpAccreditations(
			["First aid", "2027-03-20"],
			["FIRST-AID", expiresOn],
		);

		expect(await listExpiring()).toEqual([]);
	});

	it("omits a revoked card", async () => {
		const { client, path, listExpiring } = await setUpAccreditations(["First aid", "2027-03-20"]);

		await client.post(`${path}/status`).send({ status: "revoked", reason: "Contract ended" });

		expect(await listExpiring()).toEqual([]);
	});

	it("counts a person with two expiring accreditations once", async () => {
		const { client } = await setUpAccreditations(
			["First aid", "2027-03-20"],
			["Welding", "2027-03-21"],
		);

		expect((await client.get("/people/counts")).body.byState.expiring_accreditation).toBe(1);
	});
});

describe("GET /people", () => {
	it("pages through equal and accented names in order, each person once", async () => {
		const organisation = await createAdministeredOrganisation(server);
		for (const name of ["Fay", "Émile", "Émile", "dev"])
			await organisation.createMember({ full_name: name });
		const { client } = organisation.admin;

		const first = (await client.get("/people").query({ limit: 2 })).body;
		const second = (await client.get("/people").query({ cursor: first.nextCursor })).body;

		const names = [...first.items, ...second.items].map((person) => person.fullName);
		expect(names).toEqual(["dev", "Émile", "Émile", "Fay", "Priya Nair"]);
	});

	it.each([
		["2027-06-30T21:59:59.999Z", "active"],
		["2027-06-30T22:00:00.000Z", "expired"],
	])("at %s, lists a Berlin card that expires on 30 June as %s", async (instant, state) => {
		server.clock.set(instant);
		const organisation = await createAdministeredOrganisation(server, {
			time_zone: "Europe/Berlin",
		});
		await organisation.createHolder({ expires_on: "2027-06-30" });

		const response = await organisation.admin.client.get("/people").query({ state });

		expect(response.body.items).toMatchObject([{ card: { displayStatus: state } }]);
	});
});

describe("GET /people/:id", () => {
	it("returns null for another organisation's person", async () => {
		const { admin } = await createAdministeredOrganisation(server);
		const other = await createAdministeredOrganisation(server);

		const response = await admin.client.get(`/people/${other.admin.membershipId}`);

		expect([response.status, response.body]).toEqual([200, { person: null }]);
	});
});
