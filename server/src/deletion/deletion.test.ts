import sql from "sql-template-tag";
import { beforeEach, describe, expect, it } from "vitest";
import {
	createTestOrganisation,
	createTestUser,
	listAuditEntries,
	queryAsOwner,
	type TestMember,
	type TestOrganisation,
} from "../../test/fixtures.ts";
import { interleaveTransaction } from "../../test/locks.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { completeDueDeletionsJob } from "./completion-job.ts";

const server = setUpTestServer();
let organisation: TestOrganisation;
let admin: TestMember;

beforeEach(async () => {
	organisation = await createTestOrganisation(server);
	admin = await organisation.createAdmin();
});

const requestDeletion = (user) => user.client.post("/deletion-requests").expect(201);
const listRequests = async (caller = admin) => (await caller.client.get("/deletion-requests")).body;

async function findRequestId(member) {
	const statement = sql`select id from deletion_requests where membership_id = ${member.membershipId}`;
	return (await queryAsOwner(server, statement))[0].id;
}

async function completeRequest(member, caller = admin) {
	return caller.client.post(`/deletion-requests/${await findRequestId(member)}/complete`);
}

async function hasProfile({ userId }) {
	return (
		(await queryAsOwner(server, sql`select from profiles where user_id = ${userId}`)).length > 0
	);
}

async function createMemberOfTwoOrganisations() {
	const member = await organisation.createHolder();
	const other = await createTestOrganisation(server);
	const otherMember = await other.createHolder({}, { user_id: member.userId, email: member.email });
	return { member, otherMember, otherAdmin: await other.createAdmin() };
}

describe("POST /deletion-requests", () => {
	it("opens a request that is due on day 30", async () => {
		const holder = await organisation.createHolder();

		await requestDeletion(holder);

		expect((await holder.client.get("/me/deletion")).body).toMatchObject({
			state: "open",
			organisations: [{ organisationName: "Test Rail", dueOn: "2027-04-08", isLastAdmin: false }],
		});
	});

	it("records one audit entry when it is repeated", async () => {
		const holder = await organisation.createHolder();

		await Promise.all([requestDeletion(holder), requestDeletion(holder)]);

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "deletion.request", actorId: holder.membershipId },
		]);
	});

	it.each(["pending", "removed"])("accepts a request from a %s member", async (state) => {
		await requestDeletion(await organisation.createMember({ state }));

		expect((await listRequests()).openCount).toBe(1);
	});

	it("deletes a user without a membership at once", async () => {
		const user = await createTestUser(server);

		const { body } = await requestDeletion(user);

		expect([body.state, await hasProfile(user)]).toEqual(["done", false]);
	});
});

describe("GET /me/deletion", () => {
	it("warns the last admin before any request", async () => {
		const { body } = await admin.client.get("/me/deletion");

		expect(body).toMatchObject({ state: "none", organisations: [{ isLastAdmin: true }] });
	});

	it("warns an admin whose only colleague is also leaving", async () => {
		await requestDeletion(await organisation.createAdmin());

		const { body } = await admin.client.get("/me/deletion");

		expect(body.organisations).toMatchObject([{ isLastAdmin: true }]);
	});
});

describe("GET /deletion-requests", () => {
	it("pages the open requests, oldest first, with the days left", async () => {
		await requestDeletion(await organisation.createMember({ full_name: "Mei Lin" }));
		server.clock.set("2027-03-20T09:00:00Z");
		await requestDeletion(await organisation.createMember({ full_name: "Owen Pryce" }));

		const { body: first } = await admin.client.get("/deletion-requests?limit=1");
		const { body: second } = await admin.client.get(
			`/deletion-requests?cursor=${first.nextCursor}`,
		);

		expect([...first.items, ...second.items]).toMatchObject([
			{ fullName: "Mei Lin", daysLeft: 19 },
			{ fullName: "Owen Pryce", daysLeft: 29 },
		]);
	});
});

describe("POST /deletion-requests/:id/complete", () => {
	async function deleteHolder() {
		const holder = await organisation.createHolder();
		await requestDeletion(holder);
		expect((await completeRequest(holder)).status).toBe(200);
		return holder;
	}

	it("ends the person's sessions", async () => {
		const holder = await deleteHolder();

		expect((await holder.client.get("/me")).status).toBe(401);
	});

	it("does not deadlock with a revocation of the person's session", async () => {
		const holder = await organisation.createHolder();
		await requestDeletion(holder);

		const response = await interleaveTransaction(server, {
			lockingStatement: sql`select from sessions where id = ${holder.sessionId} for update`,
			sendRequest: () => completeRequest(holder),
			concurrentStatement: sql`select revoke_sessions(${holder.userId}, ${[holder.sessionId]})`,
		});

		expect(response.status).toBe(200);
	});

	it("puts the card on the revocation list", async () => {
		const { cardId } = await deleteHolder();

		const { body } = await admin.client.get("/revocation-list");

		expect(body.entries).toMatchObject([{ cardId, status: "revoked" }]);
	});

	it("keeps the audit entries, with the id and without the name", async () => {
		const deletedUser = { id: (await deleteHolder()).membershipId, name: null };

		const { body } = await admin.client.get("/audit");

		expect(body.items).toMatchObject([
			{ action: "deletion.complete", actor: { name: "Priya Nair" }, target: deletedUser },
			{ action: "deletion.request", actor: deletedUser },
		]);
	});

	it("returns 404 for a request that is already complete", async () => {
		expect((await completeRequest(await deleteHolder())).status).toBe(404);
	});

	it("returns 404 to another organisation's admin", async () => {
		const { member, otherAdmin } = await createMemberOfTwoOrganisations();
		await requestDeletion(member);

		expect((await completeRequest(member, otherAdmin)).status).toBe(404);
	});

	it("leaves the person's card in another organisation", async () => {
		const { member, otherMember } = await createMemberOfTwoOrganisations();
		await requestDeletion(member);

		await completeRequest(member);

		expect((await otherMember.client.get("/card/qr")).status).toBe(200);
	});

	it("deletes the profile when two organisations complete at once", async () => {
		const { member, otherMember, otherAdmin } = await createMemberOfTwoOrganisations();
		await requestDeletion(member);

		await Promise.all([completeRequest(member), completeRequest(otherMember, otherAdmin)]);

		expect(await hasProfile(member)).toBe(false);
	});

	it("refuses the last admin's request", async () => {
		await requestDeletion(admin);

		expect((await completeRequest(admin)).body.code).toBe("last_admin");
	});

	it("keeps one admin when two complete each other's requests at once", async () => {
		const colleague = await organisation.createAdmin();
		await Promise.all([requestDeletion(admin), requestDeletion(colleague)]);

		await Promise.all([completeRequest(admin, colleague), completeRequest(colleague, admin)]);

		expect([await hasProfile(admin), await hasProfile(colleague)].sort()).toEqual([false, true]);
	});
});

describe("completeDueDeletionsJob", () => {
	const DUE_DATE_START = "2027-04-07T23:00:00Z";

	function runAt(instant) {
		server.clock.set(instant);
		return runJob(server.dependencies, completeDueDeletionsJob);
	}

	it("leaves a request open until its due date starts in the organisation's time zone", async () => {
		const holder = await organisation.createHolder();
		await requestDeletion(holder);

		await runAt("2027-04-07T22:59:00Z");

		expect(await hasProfile(holder)).toBe(true);
	});

	it("completes the last admin's request on its due date", async () => {
		await requestDeletion(admin);

		await runAt(DUE_DATE_START);

		expect(await hasProfile(admin)).toBe(false);
	});

	it("completes each request once with two runners at once", async () => {
		await requestDeletion(await organisation.createHolder());
		await requestDeletion(await organisation.createHolder());

		await Promise.all([runAt(DUE_DATE_START), runAt(DUE_DATE_START)]);

		const { body } = await admin.client.get("/audit?action=deletion.complete");
		expect(body.items).toMatchObject([{ actor: null }, { actor: null }]);
	});
});
