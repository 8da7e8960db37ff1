import { randomUUID } from "node:crypto";
import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import {
	createTestOrganisation,
	createTestUser,
	listAuditEntries,
	queryAsOwner,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { purgeInvitationsJob } from "./purge-job.ts";

const server = setUpTestServer();
const DAY_MS = hoursToMilliseconds(24);

async function createInviter() {
	const organisation = await createTestOrganisation(server);
	const admin = await organisation.createAdmin();
	async function invite(fields = {}) {
		const response = await admin.client.post("/invitations").send({
			email: `${randomUUID()}@example.com`,
			fullName: "Zoë Müller",
			employmentType: "contractor",
			roleId: organisation.roleId,
			siteId: organisation.siteId,
			expiresOn: "2028-03-31",
			...fields,
		});
		return response.body;
	}
	const list = async (query = {}) => (await admin.client.get("/invitations").query(query)).body;
	return { organisation, admin, invite, list };
}

/** Sends an invitation `ageInDays` ago, then signs its invitee in. */
async function createInvitee(ageInDays = 0) {
	const inviter = await createInviter();
	server.clock.advance(-ageInDays * DAY_MS);
	const invitation = await inviter.invite();
	server.clock.advance(ageInDays * DAY_MS);
	const invitee = await createTestUser(server, invitation.email);
	const answer = (verb) => invitee.client.post(`/me/invitations/${invitation.id}/${verb}`);
	return { ...inviter, invitation, invitee, answer };
}

function listQueuedMail({ id }) {
	return queryAsOwner(
		server,
		sql`select recipient, content from outbox_messages where org_id = ${id}`,
	);
}

describe("POST /invitations", () => {
	it("queues a message to the normalised address", async () => {
		const { organisation, invite } = await createInviter();

		await invite({ email: " Zoe@Example.com " });

		expect(await listQueuedMail(organisation)).toMatchObject([
			{
				recipient: "zoe@example.com",
				content: { en: { subject: expect.stringContaining("Test Rail") } },
			},
		]);
	});

	it("answers alike for an address with and without an account elsewhere", async () => {
		const { invite } = await createInviter();
		const { email } = await (await createTestOrganisation(server)).createHolder();

		const [known, unknown] = [await invite({ email }), await invite()];

		expect({ ...known, id: unknown.id, email: unknown.email }).toEqual(unknown);
	});

	it.each([
		["approved", "already_member"],
		["pending", "already_applied"],
	])("refuses the address of a membership that is %s", async (state, code) => {
		const { organisation, invite } = await createInviter();
		const { email } = await organisation.createMember({ state });

		expect((await invite({ email })).errors).toMatchObject([{ field: "email", code }]);
	});

	it("refuses an address with a waiting invitation", async () => {
		const { invite } = await createInviter();
		const { email } = await invite();

		expect((await invite({ email })).errors).toMatchObject([{ code: "already_invited" }]);
	});

	it("refuses another organisation's site", async () => {
		const { invite } = await createInviter();
		const { siteId } = await createTestOrganisation(server);

		expect((await invite({ siteId })).errors).toMatchObject([{ field: "siteId" }]);
	});
});

describe("an admin's invitations", () => {
	it("are paged in name order", async () => {
		const { invite, list } = await createInviter();
		for (const fullName of ["Zoë", "Émile", "Dana"]) await invite({ fullName });

		const firstPage = await list({ limit: 2 });
		const secondPage = await list({ cursor: firstPage.nextCursor });

		const names = [...firstPage.items, ...secondPage.items].map(({ fullName }) => fullName);
		expect(names).toEqual(["Dana", "Émile", "Zoë"]);
	});

	it("are searched without regard to case or accents", async () => {
		const { invite, list } = await createInviter();
		for (const fullName of ["Zoë Müller", "Dana"]) await invite({ fullName });

		expect((await list({ search: "MULLER" })).items).toMatchObject([{ fullName: "Zoë Müller" }]);
	});

	it.each([
		[29, "waiting"],
		[30, "expired"],
	])("are, after %i days, %s", async (ageInDays, state) => {
		const { list } = await createInvitee(ageInDays);

		expect((await list()).items).toMatchObject([{ state }]);
	});

	it("wait for another 30 days once resent", async () => {
		const { organisation, admin, invitation } = await createInvitee(31);

		const response = await admin.client.post(`/invitations/${invitation.id}/resend`);

		expect(response.body).toMatchObject({ state: "waiting", acceptBy: "2027-04-09T09:00:00.000Z" });
		expect(await listQueuedMail(organisation)).toHaveLength(2);
	});

	it("are audited when created, resent and cancelled", async () => {
		const { organisation, admin, invitation } = await createInvitee();

		await admin.client.post(`/invitations/${invitation.id}/resend`);
		await admin.client.delete(`/invitations/${invitation.id}`);

		const actions = (await listAuditEntries(server, organisation.id)).map(({ action }) => action);
		expect(actions).toEqual(["invitation.create", "invitation.resend", "invitation.cancel"]);
	});

	it("are not mailed once cancelled", async () => {
		const { organisation, admin, invitation } = await createInvitee();

		await admin.client.delete(`/invitations/${invitation.id}`);

		expect(await listQueuedMail(organisation)).toEqual([]);
	});

	it("keep their invitee's name in the audit log once accepted", async () => {
		const { admin, answer } = await createInvitee();

		await answer("accept");

		expect((await admin.client.get("/audit?action=invitation.create")).body.items).toMatchObject([
			{ target: { type: "invitation", name: "Zoë Müller" } },
		]);
	});

	it("cannot be cancelled by another organisation's admin", async () => {
		const { invitation } = await createInvitee();
		const { admin } = await createInviter();

		expect((await admin.client.delete(`/invitations/${invitation.id}`)).status).toBe(404);
	});

	it.each([
		[59, 1],
		[61, 0],
	])("that are %i days old number %i after the purge", async (ageInDays, expectedCount) => {
		const { list } = await createInvitee(ageInDays);

		await runJob(server.dependencies, purgeInvitationsJob);

		expect((await list()).items).toHaveLength(expectedCount);
	});
});

describe("an invitee", () => {
	it("sees only the invitations to their own address", async () => {
		const { invite, invitation, invitee } = await createInvitee();
		await invite();

		expect((await invitee.client.get("/me/invitations")).body.items).toMatchObject([
			{ id: invitation.id, organisationName: "Test Rail", siteName: "North Depot" },
		]);
	});

	it("who accepts has a pending request with the card details", async () => {
		const { admin, answer } = await createInvitee();

		const membership = (await answer("accept")).body;

		expect((await admin.client.get(`/people/${membership.id}`)).body.person).toMatchObject({
			state: "pending",
			fullName: "Zoë Müller",
			proposal: {
				employmentType: "contractor",
				role: { name: "Engineer" },
				expiresOn: "2028-03-31",
			},
		});
	});

	it("who accepts is no longer listed as invited", async () => {
		const { answer, list } = await createInvitee();

		await answer("accept");

		expect((await list()).items).toEqual([]);
	});

	it("who enters the invite code instead gets the card details too", async () => {
		const { organisation, admin, invitee } = await createInvitee();

		const response = await invitee.client
			.post("/memberships")
			.send({ inviteCode: organisation.inviteCode, fullName: "Zoë M" });

		const { person } = (await admin.client.get(`/people/${response.body.id}`)).body;
		expect(person.proposal).toMatchObject({ expiresOn: "2028-03-31" });
	});

	it("who was removed returns as a pending holder", async () => {
		const { organisation, invite } = await createInviter();
		const { email, client } = await organisation.createMember({
			state: "removed",
			app_role: "admin",
		});
		const { id } = await invite({ email });

		const response = await client.post(`/me/invitations/${id}/accept`);

		expect(response.body).toMatchObject({ state: "pending", appRole: "holder" });
	});

	it("who held a card returns under the invitation's name", async () => {
		const { organisation, invite } = await createInviter();
		const { email, client } = await organisation.createHolder(
			{ status: "revoked" },
			{ state: "removed" },
		);
		const { id } = await invite({ email });

		expect((await client.post(`/me/invitations/${id}/accept`)).body.fullName).toBe("Zoë Müller");
	});

	it("who declines is listed as declined", async () => {
		const { answer, list } = await createInvitee();

		await answer("decline");

		expect((await list()).items).toMatchObject([{ state: "declined" }]);
	});

	it("cannot accept an expired invitation", async () => {
		const { answer } = await createInvitee(30);

		expect((await answer("accept")).body.code).toBe("invitation_unavailable");
	});

	it("cannot accept a cancelled invitation", async () => {
		const { admin, invitation, answer } = await createInvitee();
		await admin.client.delete(`/invitations/${invitation.id}`);

		expect((await answer("accept")).body.code).toBe("invitation_unavailable");
	});

	it.each(["accept", "decline"])("cannot %s another person's invitation", async (verb) => {
		const { invitation } = await createInvitee();
		const { client } = await createTestUser(server);

		const response = await client.post(`/me/invitations/${invitation.id}/${verb}`);

		expect(response.body.code).toBe("invitation_unavailable");
	});
});
