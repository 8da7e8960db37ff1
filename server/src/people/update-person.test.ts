import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { listAuditEntries, queryAsOwner } from "../../test/fixtures.ts";
import { createAdministeredOrganisation } from "../../test/people-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

async function setUpPerson(cardColumns = {}, organisationColumns = {}) {
	const organisation = await createAdministeredOrganisation(server, organisationColumns);
	const { membershipId: id } = await organisation.createHolder(cardColumns);
	const { updatedAt } = await organisation.getPerson(id);
	const save = (changes) =>
		organisation.admin.client.patch(`/people/${id}`).send({ updatedAt, ...changes });
	return { organisation, id, save };
}

describe("PATCH /people/:id", () => {
	it("saves the given fields and keeps the others", async () => {
		const { save } = await setUpPerson();

		const response = await save({ fullName: " Amara  Obi ", complianceNotes: "Night work only" });

		expect(response.body).toMatchObject({
			fullName: "Amara Obi",
			card: { complianceNotes: "Night work only", expiresOn: "2028-03-31" },
		});
	});

	it("makes the new name searchable", async () => {
		const { organisation, id, save } = await setUpPerson();

		await save({ fullName: "Sukarno" });

		expect(
			(await organisation.admin.client.get("/people?search=sukarno")).body.items,
		).toMatchObject([{ id }]);
	});

	it("records the names of the changed fields", async () => {
		const { organisation, save } = await setUpPerson();

		await save({ employmentType: "contractor", siteId: organisation.siteId });

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "card.update", details: { changedFields: ["employmentType"] } },
		]);
	});

	it("records a later expiry as a renewal, which keeps the version", async () => {
		const { organisation, save } = await setUpPerson();

		const response = await save({ expiresOn: "2029-03-31" });

		expect(response.body.card.version).toBe(1);
		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "card.renew" },
		]);
	});

	it.each([
		{ fullName: "Amara Obi" },
		{ employmentType: "contractor" },
		{ expiresOn: "2027-12-31" },
	])("increments the version for %j", async (changes) => {
		const { save } = await setUpPerson();

		expect((await save(changes)).body.card.version).toBe(2);
	});

	it("lets one of two saves of the same revision win", async () => {
		const { save } = await setUpPerson();

		const responses = await Promise.all([
			save({ fullName: "Amara Obi" }),
			save({ expiresOn: "2029-03-31" }),
		]);

		const outcomes = responses.map(({ status, body }) => body.code ?? status);
		expect(outcomes.sort()).toEqual([200, "person_changed"]);
	});

	it("keeps a past expiry and an archived site through another change", async () => {
		const { organisation, save } = await setUpPerson({ expires_on: "2026-01-01" });
		const { siteId } = organisation;
		await queryAsOwner(server, sql`update sites set archived = true where id = ${siteId}`);

		const response = await save({ employmentType: "contractor", expiresOn: "2026-01-01", siteId });

		expect(response.status).toBe(200);
	});

	it("validates the expiry against today in the organisation's time zone", async () => {
		const { save } = await setUpPerson({}, { time_zone: "Pacific/Auckland" });
		server.clock.set("2027-03-10T11:00:00Z");

		const response = await save({ expiresOn: "2027-03-10" });

		expect(response.body.errors).toMatchObject([{ field: "expiresOn", code: "expiry_in_past" }]);
	});

	it("returns card_revoked for a change to a revoked card", async () => {
		const { save } = await setUpPerson({ status: "revoked" });

		expect((await save({ expiresOn: "2029-03-31" })).body.code).toBe("card_revoked");
	});
});
