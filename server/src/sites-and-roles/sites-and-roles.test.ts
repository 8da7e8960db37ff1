import sql from "sql-template-tag";
import { beforeEach, describe, expect, it } from "vitest";
import {
	createTestOrganisation,
	listAuditEntries,
	queryAsOwner,
	type TestMember,
	type TestOrganisation,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();
let organisation: TestOrganisation;
let admin: TestMember;

beforeEach(async () => {
	organisation = await createTestOrganisation(server);
	admin = await organisation.createAdmin();
});

async function listAuditActions() {
	return (await listAuditEntries(server, organisation.id)).map(({ action }) => action);
}

describe.each(["site", "role"])("%ss", (type) => {
	const path = `/${type}s`;
	const createEntry = (name) => admin.client.post(path).send({ name });
	const updateEntry = (id, changes) => admin.client.patch(`${path}/${id}`).send(changes);
	const getFixtureId = () => organisation[`${type}Id`];

	it("lists entries by name to a holder, ignoring case and accents", async () => {
		await createEntry("zinc");
		await createEntry("Ébène");
		const holder = await organisation.createMember();

		const { body } = await holder.client.get(path);

		expect(body.items.map(({ name }) => name)).toEqual(["Ébène", expect.any(String), "zinc"]);
	});

	it("refuses a name that differs from another only in case, accents or spacing", async () => {
		await createEntry("Dépôt Sud");

		const { body } = await createEntry(" depot  SUD ");

		expect(body).toMatchObject({ status: 409, code: "name_taken", errors: [{ field: "name" }] });
	});

	it("refuses a rename to another entry's name", async () => {
		await createEntry("East");

		const { body } = await updateEntry(getFixtureId(), { name: "east" });

		expect(body.code).toBe("name_taken");
	});

	it("allows a rename that changes only the case", async () => {
		const { body: entry } = await createEntry("east");

		const { body } = await updateEntry(entry.id, { name: "East" });

		expect(body.name).toBe("East");
	});

	it("keeps an archived entry in the list", async () => {
		await updateEntry(getFixtureId(), { archived: true });

		const { body } = await admin.client.get(path);

		expect(body.items).toMatchObject([{ id: getFixtureId(), archived: true }]);
	});

	it("keeps a card's version when its entry is renamed and archived", async () => {
		const holder = await organisation.createHolder();

		await updateEntry(getFixtureId(), { name: "Renamed", archived: true });

		const statement = sql`select version from identity_records where id = ${holder.cardId}`;
		expect(await queryAsOwner(server, statement)).toEqual([{ version: 1 }]);
	});

	it("audits each change, and no request that changes nothing", async () => {
		const { body: entry } = await createEntry("East");

		await updateEntry(entry.id, { name: "West", archived: true });
		await updateEntry(entry.id, { archived: true });
		await updateEntry(entry.id, { archived: false });

		const expectedVerbs = ["create", "update", "archive", "restore"];
		expect(await listAuditActions()).toEqual(expectedVerbs.map((verb) => `${type}.${verb}`));
	});

	it("returns 404 for another organisation's entry", async () => {
		const otherOrganisation = await createTestOrganisation(server);

		const response = await updateEntry(otherOrganisation[`${type}Id`], { archived: true });

		expect(response.status).toBe(404);
	});
});

describe("site requirements", () => {
	const getPath = () => `/sites/${organisation.siteId}/requirements`;
	const addRequirement = (name) => admin.client.post(getPath()).send({ name });

	it("lists a site's requirements to a verifier", async () => {
		await addRequirement("Confined spaces");
		const verifier = await organisation.createVerifier();

		const { body } = await verifier.client.get("/sites");

		expect(body.items[0].requirements).toMatchObject([{ name: "Confined spaces" }]);
	});

	it("ignores another spelling of a stored requirement", async () => {
		await addRequirement("Sécurité incendie");

		const { body } = await addRequirement("securite  INCENDIE");

		expect(body.requirements).toMatchObject([{ name: "Sécurité incendie" }]);
	});

	it("removes only the given requirement", async () => {
		await addRequirement("First aid");
		const { body: site } = await addRequirement("Confined spaces");

		const { body } = await admin.client.delete(`${getPath()}/${site.requirements[0].id}`);

		expect(body.requirements).toMatchObject([{ name: "First aid" }]);
	});

	it("audits an addition and a removal", async () => {
		const { body: site } = await addRequirement("First aid");

		await admin.client.delete(`${getPath()}/${site.requirements[0].id}`);

		expect(await listAuditActions()).toEqual(["site.add_requirement", "site.remove_requirement"]);
	});

	it("refuses the 31st requirement", async () => {
		for (let index = 0; index < 30; index++) await addRequirement(`Course ${index}`);

		const { body } = await addRequirement("First aid");

		expect(body.errors).toMatchObject([{ field: "name", code: "too_many_requirements" }]);
	});
});
