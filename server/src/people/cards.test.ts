import { describe, expect, it } from "vitest";
import { insertRow, listAuditEntries } from "../../test/fixtures.ts";
import { createAdministeredOrganisation } from "../../test/people-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runOwnerTransaction } from "../database/transaction.ts";
import { generateCardNumbers } from "./card-numbers.ts";

const server = setUpTestServer();

async function setUpCard(cardColumns = {}) {
	const organisation = await createAdministeredOrganisation(server);
	const holder = await organisation.createHolder(cardColumns);
	const id = holder.membershipId;
	const { client } = organisation.admin;
	const changeStatus = (status, reason = "Medical overdue") =>
		client.post(`/people/${id}/status`).send({ status, reason });
	const issueCard = async () =>
		client.post(`/people/${id}/cards`).send(await organisation.createNewCard(id));
	return { organisation, holder, id, changeStatus, issueCard };
}

describe("POST /people/:id/status", () => {
	it("suspends a card with its reason and a new version", async () => {
		const { changeStatus } = await setUpCard();

		const response = await changeStatus("suspended");

		expect(response.body.card).toMatchObject({
			status: "suspended",
			statusReason: "Medical overdue",
			version: 2,
		});
	});

	it.each([
		["active", "suspended", "card.suspend"],
		["suspended", "active", "card.reinstate"],
		["suspended", "revoked", "card.revoke"],
	])("records a change from %s to %s as %s", async (status, newStatus, action) => {
		const { organisation, id, changeStatus } = await setUpCard({ status });

		await changeStatus(newStatus);

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action, targetId: id, reason: "Medical overdue" },
		]);
	});

	it("requires a reason", async () => {
		const { changeStatus } = await setUpCard();

		expect((await changeStatus("suspended", "")).body.errors).toMatchObject([{ field: "reason" }]);
	});

	it("does not reinstate a revoked card", async () => {
		const { changeStatus } = await setUpCard({ status: "revoked" });

		expect((await changeStatus("active")).body).toMatchObject({
			status: 409,
			code: "card_revoked",
		});
	});

	it("returns card_status_unchanged for the current status", async () => {
		const { changeStatus } = await setUpCard({ status: "suspended" });

		expect((await changeStatus("suspended")).body.code).toBe("card_status_unchanged");
	});
});

describe("POST /people/:id/cards", () => {
	it("replaces a revoked card with an active one that has a new number", async () => {
		const { holder, issueCard } = await setUpCard({ status: "revoked" });

		const { card } = (await issueCard()).body;

		expect(card.status).toBe("active");
		expect(card.id).not.toBe(holder.cardId);
		expect(card.cardNumber).not.toBe(holder.cardNumber);
	});

	it("copies the revoked card's accreditations and notes", async () => {
		const { organisation, holder, issueCard } = await setUpCard({
			status: "revoked",
			compliance_notes: "Night work only",
		});
		await insertRow(server, "accreditations", {
			org_id: organisation.id,
			identity_id: holder.cardId,
			name: "First aid",
		});

		const { card } = (await issueCard()).body;

		expect(card).toMatchObject({
			complianceNotes: "Night work only",
			accreditations: [{ name: "First aid" }],
		});
	});

	it("returns card_already_issued while the card is not revoked", async () => {
		const { issueCard } = await setUpCard({ status: "suspended" });

		expect((await issueCard()).body.code).toBe("card_already_issued");
	});
});

describe("generateCardNumbers", () => {
	it("skips the numbers of cards, proposals and invitations", async () => {
		const { organisation } = await setUpCard({ card_number: "000001" });
		await organisation.createApplicant({ card_number: "000002" });
		await insertRow(server, "invitations", {
			org_id: organisation.id,
			email: "mei@example.com",
			full_name: "Mei Lin",
			employment_type: "employee",
			role_id: organisation.roleId,
			site_id: organisation.siteId,
			expires_on: "2028-01-31",
			card_number: "000003",
		});
		// The first 100 candidates cycle through the taken numbers.
		let callCount = 0;
		const createCandidate = () => (++callCount > 100 ? "000004" : `00000${(callCount % 3) + 1}`);

		const cardNumbers = await runOwnerTransaction(server.dependencies, (transaction) =>
			generateCardNumbers(transaction, organisation.id, 1, createCandidate),
		);

		expect(cardNumbers).toEqual(["000004"]);
	});
});

describe("POST /people/renew", () => {
	const renew = ({ admin }, ids, expiresOn = "2029-03-31") =>
		admin.client.post("/people/renew").send({ ids, expiresOn, reason: "Annual review" });

	it("renews each card with one audit entry per person", async () => {
		const { organisation, id } = await setUpCard({ expires_on: "2026-01-01" });
		const other = await organisation.createHolder();

		await renew(organisation, [id, other.membershipId, id]);

		const entry = { action: "card.renew", reason: "Annual review" };
		expect(await listAuditEntries(server, organisation.id)).toMatchObject([entry, entry]);
		expect((await organisation.getPerson(id)).card).toMatchObject({
			expiresOn: "2029-03-31",
			version: 1,
		});
	});

	it.each([
		["a revoked card", { status: "revoked" }],
		["a card that lasts longer", { expires_on: "2030-01-01" }],
	])("skips %s", async (_description, cardColumns) => {
		const { organisation, id } = await setUpCard(cardColumns);

		expect((await renew(organisation, [id])).body).toEqual({ changedIds: [], skippedIds: [id] });
	});

	it("skips another organisation's person", async () => {
		const { id } = await setUpCard();
		const otherOrganisation = await createAdministeredOrganisation(server);

		expect((await renew(otherOrganisation, [id])).body.skippedIds).toEqual([id]);
	});

	it("rejects an expiry more than 10 years ahead", async () => {
		const { organisation, id } = await setUpCard();

		expect((await renew(organisation, [id], "2037-03-11")).body.errors).toMatchObject([
			{ code: "expiry_too_far" },
		]);
	});
});

describe("POST /people/suspend", () => {
	it("suspends the active cards and skips the others", async () => {
		const { organisation, id } = await setUpCard();
		const revoked = await organisation.createHolder({ status: "revoked" });

		const response = await organisation.admin.client
			.post("/people/suspend")
			.send({ ids: [id, revoked.membershipId], reason: "Site closed" });

		expect(response.body).toEqual({ changedIds: [id], skippedIds: [revoked.membershipId] });
		expect((await organisation.getPerson(id)).card).toMatchObject({
			status: "suspended",
			statusReason: "Site closed",
		});
	});
});
