import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { listAuditEntries, queryAsOwner } from "../../test/fixtures.ts";
import { interleaveTransaction } from "../../test/locks.ts";
import { createAdministeredOrganisation } from "../../test/people-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

const changeAppRole = (admin, { membershipId }, appRole) =>
	admin.client.put(`/people/${membershipId}/app-role`).send({ appRole });
const removePerson = (admin, { membershipId }) =>
	admin.client.post(`/people/${membershipId}/remove`).send({ reason: "Left the company" });

function listAdmins(organisation) {
	return queryAsOwner(
		server,
		sql`
			select id from memberships
			where org_id = ${organisation.id} and state = 'approved' and app_role = 'admin'`,
	);
}

describe("PUT /people/:id/app-role", () => {
	it("applies to the person's next request", async () => {
		const { admin, createMember } = await createAdministeredOrganisation(server);
		const member = await createMember();

		await changeAppRole(admin, member, "admin");

		expect((await member.client.get("/people")).status).toBe(200);
	});

	it("does not demote the last admin", async () => {
		const { admin } = await createAdministeredOrganisation(server);

		expect((await changeAppRole(admin, admin, "holder")).body).toMatchObject({
			status: 409,
			code: "last_admin",
		});
	});

	it("does not demote an admin whose only colleague has requested deletion", async () => {
		const { admin, createAdmin } = await createAdministeredOrganisation(server);
		await (await createAdmin()).client.post("/deletion-requests");

		expect((await changeAppRole(admin, admin, "holder")).body.code).toBe("last_admin");
	});

	it("leaves one admin when two demote each other at once", async () => {
		const organisation = await createAdministeredOrganisation(server);
		const [first, second] = [organisation.admin, await organisation.createAdmin()];

		const responses = await Promise.all([
			changeAppRole(first, second, "holder"),
			changeAppRole(second, first, "holder"),
		]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
		expect(await listAdmins(organisation)).toHaveLength(1);
	});

	it("leaves one admin when two step down at once", async () => {
		const organisation = await createAdministeredOrganisation(server);
		const [first, second] = [organisation.admin, await organisation.createAdmin()];

		const responses = await Promise.all([
			changeAppRole(first, first, "holder"),
			removePerson(second, second),
		]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
		expect(await listAdmins(organisation)).toHaveLength(1);
	});

	it("returns person_not_approved for an applicant", async () => {
		const { admin, createApplicant } = await createAdministeredOrganisation(server);

		expect((await changeAppRole(admin, await createApplicant(), "admin")).body.code).toBe(
			"person_not_approved",
		);
	});
});

describe("POST /people/:id/remove", () => {
	it("revokes the card", async () => {
		const { admin, createHolder, getPerson } = await createAdministeredOrganisation(server);
		const holder = await createHolder();

		await removePerson(admin, holder);

		expect(await getPerson(holder.membershipId)).toMatchObject({
			state: "removed",
			card: { status: "revoked" },
		});
	});

	it("takes the person off the list", async () => {
		const { admin, createHolder } = await createAdministeredOrganisation(server);

		await removePerson(admin, await createHolder());

		expect((await admin.client.get("/people")).body.items).toMatchObject([
			{ id: admin.membershipId },
		]);
	});

	it("records the reason when admins remove themselves", async () => {
		const organisation = await createAdministeredOrganisation(server);
		await organisation.createAdmin();

		await removePerson(organisation.admin, organisation.admin);

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "membership.remove", reason: "Left the company" },
		]);
	});

	it("does not remove the last admin", async () => {
		const { admin } = await createAdministeredOrganisation(server);

		expect((await removePerson(admin, admin)).body.code).toBe("last_admin");
	});
});

describe("POST /people/:id/sign-out", () => {
	it("gives the signed-out phone's access token no QR token", async () => {
		const { admin, createHolder } = await createAdministeredOrganisation(server);
		const holder = await createHolder();

		await admin.client.post(`/people/${holder.membershipId}/sign-out`);

		expect((await holder.client.get("/card/qr")).status).toBe(401);
	});

	it("does not deadlock with the person's own revocation of a session", async () => {
		const { admin, createHolder } = await createAdministeredOrganisation(server);
		const { membershipId, userId, sessionId } = await createHolder();

		const response = await interleaveTransaction(server, {
			lockingStatement: sql`select from sessions where id = ${sessionId} for update`,
			sendRequest: () => admin.client.post(`/people/${membershipId}/sign-out`),
			concurrentStatement: sql`select revoke_sessions(${userId}, ${[sessionId]})`,
		});

		expect(response.status).toBe(200);
	});

	it("invalidates the QR token that the phone already shows", async () => {
		const { admin, createHolder } = await createAdministeredOrganisation(server);
		const holder = await createHolder();
		const { token } = (await holder.client.get("/card/qr")).body;

		await admin.client.post(`/people/${holder.membershipId}/sign-out`);

		const response = await admin.client.post("/verify").send({ scanId: randomUUID(), token });
		expect(response.body).toMatchObject({ result: "invalid", reason: "card_changed" });
	});
});
