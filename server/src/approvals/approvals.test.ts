import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { insertRow, listAuditEntries, queryAsOwner } from "../../test/fixtures.ts";
import { createAdministeredOrganisation } from "../../test/people-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

async function setUpApplicant(proposalColumns = {}) {
	const organisation = await createAdministeredOrganisation(server);
	const applicant = await organisation.createApplicant(proposalColumns);
	const id = applicant.membershipId;
	const approve = (body) => organisation.admin.client.post(`/approvals/${id}/approve`).send(body);
	const reject = (body) => organisation.admin.client.post(`/approvals/${id}/reject`).send(body);
	return { organisation, admin: organisation.admin, applicant, id, approve, reject };
}

function listQueuedMail(organisation) {
	return queryAsOwner(
		server,
		sql`select recipient, content from outbox_messages where org_id = ${organisation.id}`,
	);
}

describe("GET /approvals", () => {
	it("lists a request with its proposal", async () => {
		const { admin, applicant, id } = await setUpApplicant();

		const response = await admin.client.get("/approvals");

		expect(response.body.items).toMatchObject([
			{
				id,
				email: applicant.email,
				isComplete: true,
				proposal: { photoPath: `/photos/${applicant.photoId}`, site: { name: "North Depot" } },
			},
		]);
	});

	it.each([
		["no photo", { photo_id: null }],
		["no site", { site_id: null }],
		["a past expiry", { expires_on: "2027-03-09" }],
	])("marks a proposal with %s as incomplete", async (_description, proposalColumns) => {
		const { admin } = await setUpApplicant(proposalColumns);

		const response = await admin.client.get("/approvals");

		expect(response.body.items[0].isComplete).toBe(false);
	});

	it("pages from the newest request to the oldest", async () => {
		const { organisation, admin, id } = await setUpApplicant();
		server.clock.advance(1000);
		const newer = await organisation.createMember({ state: "pending" });

		const first = (await admin.client.get("/approvals").query({ limit: 1 })).body;
		const second = (await admin.client.get("/approvals").query({ cursor: first.nextCursor })).body;

		expect([...first.items, ...second.items]).toMatchObject([{ id: newer.membershipId }, { id }]);
	});
});

describe("GET /approvals/count", () => {
	it("counts only pending requests", async () => {
		const { admin } = await setUpApplicant();

		expect((await admin.client.get("/approvals/count")).body).toEqual({ count: 1 });
	});
});

describe("POST /approvals/:id/approve", () => {
	it("sets the appRole and issues an active card with a six-digit number", async () => {
		const { organisation, id, approve } = await setUpApplicant();

		const response = await approve({
			appRole: "verifier",
			card: await organisation.createNewCard(id),
		});

		expect(response.body).toMatchObject({
			state: "approved",
			appRole: "verifier",
			proposal: null,
			card: { status: "active", cardNumber: expect.stringMatching(/^\d{6}$/) },
		});
	});

	it("gives the card the number that the proposal reserves", async () => {
		const { organisation, id, approve } = await setUpApplicant({ card_number: "HL-42" });

		const response = await approve({
			appRole: "holder",
			card: await organisation.createNewCard(id),
		});

		expect(response.body.card.cardNumber).toBe("HL-42");
	});

	it("approves without a card and keeps the proposal", async () => {
		const { applicant, approve } = await setUpApplicant();

		const response = await approve({ appRole: "holder" });

		expect(response.body).toMatchObject({
			state: "approved",
			card: null,
			proposal: { photoId: applicant.photoId },
		});
	});

	it("gives a returning member who is approved without a card no revoked card to show", async () => {
		const { organisation, admin } = await setUpApplicant();
		const { membershipId } = await organisation.createHolder(
			{ status: "revoked" },
			{ state: "pending" },
		);

		const response = await admin.client
			.post(`/approvals/${membershipId}/approve`)
			.send({ appRole: "holder" });

		expect(response.body.card).toBeNull();
	});

	it("leaves the request pending when the card is invalid", async () => {
		const { organisation, id, approve } = await setUpApplicant();
		const card = { ...(await organisation.createNewCard(id)), expiresOn: "2027-03-09" };

		const response = await approve({ appRole: "holder", card });

		expect(response.body.errors).toMatchObject([{ field: "expiresOn", code: "expiry_in_past" }]);
		expect((await organisation.getPerson(id)).state).toBe("pending");
	});

	it("rejects another person's photo", async () => {
		const { organisation, admin, approve } = await setUpApplicant();

		const response = await approve({
			appRole: "holder",
			card: await organisation.createNewCard(admin.membershipId),
		});

		expect(response.body.errors).toMatchObject([{ field: "photoId", code: "photo_unavailable" }]);
	});

	it("rejects an archived site", async () => {
		const { organisation, id, approve } = await setUpApplicant();
		const site = await insertRow(server, "sites", {
			org_id: organisation.id,
			name: "Old Yard",
			archived: true,
		});
		const card = { ...(await organisation.createNewCard(id)), siteId: site.id };

		const response = await approve({ appRole: "holder", card });

		expect(response.body.errors).toMatchObject([{ field: "siteId", code: "choice_unavailable" }]);
	});

	it("records the approval and the issue in the audit log", async () => {
		const { organisation, id, approve } = await setUpApplicant();

		await approve({ appRole: "holder", card: await organisation.createNewCard(id) });

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "membership.approve", targetId: id, details: { appRole: "holder" } },
			{ action: "card.issue", targetId: id },
		]);
	});

	it("queues a mail to the applicant", async () => {
		const { organisation, applicant, approve } = await setUpApplicant();

		await approve({ appRole: "holder" });

		expect(await listQueuedMail(organisation)).toMatchObject([
			{
				recipient: applicant.email,
				content: { en: { subject: "Test Rail approved your request" } },
			},
		]);
	});

	it("lets one of two concurrent decisions win and tells the other admin", async () => {
		const { organisation, id, approve } = await setUpApplicant();
		const otherAdmin = await organisation.createAdmin();

		const responses = await Promise.all([
			approve({ appRole: "holder" }),
			otherAdmin.client.post(`/approvals/${id}/reject`).send({ reason: "Unknown" }),
		]);

		const outcomes = responses.map(({ status, body }) => body.code ?? status);
		expect(outcomes.sort()).toEqual([200, "request_already_decided"]);
		expect(await listQueuedMail(organisation)).toHaveLength(1);
	});
});

describe("POST /approvals/:id/reject", () => {
	it("requires a reason", async () => {
		const { reject } = await setUpApplicant();

		expect((await reject({ reason: "  " })).body.errors).toMatchObject([{ field: "reason" }]);
	});

	it("rejects the request and discards its proposal", async () => {
		const { organisation, id, reject } = await setUpApplicant();

		await reject({ reason: "Not on the roster" });

		expect(await organisation.getPerson(id)).toMatchObject({ state: "rejected", proposal: null });
	});

	it("mails the reason to the applicant", async () => {
		const { organisation, reject } = await setUpApplicant();

		await reject({ reason: "Not on the roster" });

		const [mail] = await listQueuedMail(organisation);
		expect(mail.content.en.paragraphs).toContain("Reason: Not on the roster");
	});
});

describe("POST /approvals/approve", () => {
	function approveAll(admin, applicants) {
		const requests = applicants.map(({ membershipId, photoId }) => ({ id: membershipId, photoId }));
		return admin.client.post("/approvals/approve").send({ requests });
	}

	it("issues each proposed card", async () => {
		const { organisation, admin, applicant } = await setUpApplicant();
		const applicants = [applicant, await organisation.createApplicant()];

		await approveAll(admin, applicants);

		for (const { membershipId, photoId } of applicants) {
			expect(await organisation.getPerson(membershipId)).toMatchObject({
				appRole: "holder",
				card: { photoId, status: "active", expiresOn: "2028-06-30" },
			});
		}
		expect(await listQueuedMail(organisation)).toHaveLength(2);
	});

	it("skips an incomplete request", async () => {
		const { admin, applicant, id } = await setUpApplicant({ role_id: null });

		expect((await approveAll(admin, [applicant])).body).toEqual({
			changedIds: [],
			skippedIds: [id],
		});
	});

	it("skips a request whose photo is not the one that the admin reviewed", async () => {
		const { organisation, admin, id } = await setUpApplicant();
		const photoId = await organisation.createPhoto(id);

		const response = await approveAll(admin, [{ membershipId: id, photoId }]);

		expect(response.body.skippedIds).toEqual([id]);
	});

	it("skips a request that is already decided", async () => {
		const { admin, applicant, id, approve } = await setUpApplicant();
		await approve({ appRole: "verifier" });

		expect((await approveAll(admin, [applicant])).body.skippedIds).toEqual([id]);
	});
});
