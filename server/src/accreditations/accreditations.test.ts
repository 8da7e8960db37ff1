import { describe, expect, it } from "vitest";
import { insertRow } from "../../test/fixtures.ts";
import { createAdministeredOrganisation } from "../../test/people-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

async function setUpAccreditation(fields = {}, cardColumns = {}) {
	const organisation = await createAdministeredOrganisation(server);
	const { client } = organisation.admin;
	const { membershipId } = await organisation.createHolder(cardColumns);
	const path = `/people/${membershipId}/accreditations`;
	const response = await client.post(path).send({ name: "First aid", ...fields });
	return {
		organisation,
		client,
		path,
		response,
		accreditation: response.body.card?.accreditations[0],
	};
}

describe("POST /people/:id/accreditations", () => {
	it("needs only a name, and stores blank fields as null", async () => {
		const { accreditation } = await setUpAccreditation({ issuer: " " });

		expect(accreditation).toMatchObject({
			name: "First aid",
			issuer: null,
			expiresOn: null,
			state: "valid",
		});
	});

	it("requires a name", async () => {
		const { response } = await setUpAccreditation({ name: " " });

		expect(response.body.errors).toMatchObject([{ field: "name" }]);
	});

	it("leaves the card valid when the accreditation has expired", async () => {
		const { response } = await setUpAccreditation({ expiresOn: "2027-03-09" });

		expect(response.body.card).toMatchObject({
			displayStatus: "active",
			version: 1,
			accreditations: [{ state: "expired" }],
		});
	});

	it("returns card_revoked for a revoked card", async () => {
		const { response } = await setUpAccreditation({}, { status: "revoked" });

		expect(response.body.code).toBe("card_revoked");
	});
});

describe("PUT /people/:id/accreditations/:accreditationId", () => {
	it("replaces every field", async () => {
		const { client, path, accreditation } = await setUpAccreditation({ number: "A1" });

		const response = await client
			.put(`${path}/${accreditation.id}`)
			.send({ name: "Welding", issuer: "TWI" });

		expect(response.body.card.accreditations).toMatchObject([
			{ name: "Welding", issuer: "TWI", number: null },
		]);
	});
});

describe("DELETE /people/:id/accreditations/:accreditationId", () => {
	it("removes the accreditation", async () => {
		const { client, path, accreditation } = await setUpAccreditation();

		expect((await client.delete(`${path}/${accreditation.id}`)).body.card.accreditations).toEqual(
			[],
		);
	});

	it("returns 404 for another person's accreditation", async () => {
		const { organisation, client, accreditation } = await setUpAccreditation();
		const other = await organisation.createHolder();

		const response = await client.delete(
			`/people/${other.membershipId}/accreditations/${accreditation.id}`,
		);

		expect(response.status).toBe(404);
	});
});

describe("GET /accreditation-names", () => {
	it("lists each name once, in a site requirement's spelling", async () => {
		const { organisation, client, path } = await setUpAccreditation({ name: "FIRST-AID" });
		await client.post(path).send({ name: "Welding" });
		await client.post(path).send({ name: "Welding" });
		await insertRow(server, "site_requirements", {
			org_id: organisation.id,
			site_id: organisation.siteId,
			name: "First aid",
		});

		expect((await client.get("/accreditation-names")).body.items).toEqual(["First aid", "Welding"]);
	});
});
