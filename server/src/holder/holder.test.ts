import { randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createTestOrganisation, listAuditEntries, queryAsOwner } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { decodePayload } from "../qr-token/payload.ts";
import { verifyQrToken } from "../qr-token/qr-token.ts";

const server = setUpTestServer();
const DEVICE_PUBLIC_KEY = randomBytes(32);

async function createHolder(cardColumns = {}, organisationColumns = {}) {
	const organisation = await createTestOrganisation(server, organisationColumns);
	const holder = await organisation.createHolder(cardColumns);
	await queryAsOwner(
		server,
		sql`update sessions set device_public_key = ${DEVICE_PUBLIC_KEY} where id = ${holder.sessionId}`,
	);
	return holder;
}

const INACTIVE_CARDS = [
	["suspended", { status: "suspended" }],
	["revoked", { status: "revoked" }],
	["expired", { expires_on: "2027-03-09" }],
];

describe("GET /card", () => {
	it("returns a null card for a member without one", async () => {
		const member = await (await createTestOrganisation(server)).createMember();

		const { body } = await member.client.get("/card").expect(200);

		expect(body).toMatchObject({ card: null, offlineToken: null });
	});

	it("returns an offline token that is bound to the session's device key", async () => {
		const holder = await createHolder();

		const { body } = await holder.client.get("/card");

		const { payload } = decodePayload(
			Buffer.from(body.offlineToken.token.split(".")[1], "base64url"),
		);
		expect(payload).toMatchObject({
			kind: "offline",
			cardId: holder.cardId,
			devicePublicKey: DEVICE_PUBLIC_KEY,
		});
	});

	it("ends the snapshot and the offline token after offlineHours", async () => {
		const holder = await createHolder({}, { offline_hours: 1 });

		const { body } = await holder.client.get("/card");

		expect(body).toMatchObject({
			serverTime: "2027-03-10T09:00:00.000Z",
			offlineUntil: "2027-03-10T10:00:00.000Z",
			offlineToken: { expiresAt: "2027-03-10T10:00:00.000Z" },
		});
	});

	it("ends the offline token with the card, at midnight in the organisation's time zone", async () => {
		const holder = await createHolder({ expires_on: "2027-03-10" }, { time_zone: "Europe/Berlin" });

		const { body } = await holder.client.get("/card");

		expect(body.offlineToken.expiresAt).toBe("2027-03-10T23:00:00.000Z");
	});

	it("returns no offline token to a session without a device key", async () => {
		const holder = await (await createTestOrganisation(server)).createHolder();

		const { body } = await holder.client.get("/card");

		expect(body).toMatchObject({ card: { displayStatus: "active" }, offlineToken: null });
	});

	it.each(INACTIVE_CARDS)("returns a %s card without a token", async (displayStatus, columns) => {
		const holder = await createHolder(columns);

		const { body } = await holder.client.get("/card").expect(200);

		expect(body).toMatchObject({ card: { displayStatus }, offlineToken: null });
	});
});

describe("GET /card/qr", () => {
	it("returns a live token that verifies", async () => {
		const holder = await createHolder();

		const { body } = await holder.client.get("/card/qr");

		const verification = await verifyQrToken(body.token, {
			keys: server.dependencies.config.signingKeys,
			organisationId: holder.organisationId,
			now: server.clock.now(),
		});
		expect(verification).toMatchObject({
			reason: null,
			payload: { kind: "live", cardId: holder.cardId, displayName: "Amara Okafor", version: 1 },
		});
	});

	it("ends the token 60 s after serverTime", async () => {
		const holder = await createHolder();

		const { body } = await holder.client.get("/card/qr");

		expect(Date.parse(body.expiresAt) - Date.parse(body.serverTime)).toBe(60_000);
	});

	it.each(INACTIVE_CARDS)("returns card_not_active for a %s card", async (_status, columns) => {
		const holder = await createHolder(columns);

		const { body } = await holder.client.get("/card/qr").expect(409);

		expect(body.code).toBe("card_not_active");
	});

	it.each([
		["23:59", "2027-06-30T21:59:00Z", 200],
		["00:01", "2027-06-30T22:01:00Z", 409],
	])(
		"at %s in Berlin around a card's last midnight (%s) answers %i",
		async (_, instant, status) => {
			server.clock.set(instant);
			const holder = await createHolder(
				{ expires_on: "2027-06-30" },
				{ time_zone: "Europe/Berlin" },
			);

			const response = await holder.client.get("/card/qr");

			expect(response.status).toBe(status);
		},
	);

	it("returns 401 to a revoked session", async () => {
		const holder = await createHolder();
		await queryAsOwner(
			server,
			sql`update sessions set revoked_at = get_current_time() where id = ${holder.sessionId}`,
		);

		const response = await holder.client.get("/card/qr");

		expect(response.status).toBe(401);
	});

	it("returns 403 to a removed member", async () => {
		const organisation = await createTestOrganisation(server);
		const holder = await organisation.createHolder({}, { state: "removed" });

		const { body } = await holder.client.get("/card/qr");

		expect(body.code).toBe("membership_not_approved");
	});
});

describe("POST /card/views", () => {
	it("writes one card.view_qr entry, and token refreshes write none", async () => {
		const holder = await createHolder();

		await holder.client.post("/card/views").expect(201);
		await holder.client.get("/card/qr");
		await holder.client.get("/card/qr");

		expect(await listAuditEntries(server, holder.organisationId)).toMatchObject([
			{ action: "card.view_qr", actorId: holder.membershipId, targetId: holder.membershipId },
		]);
	});
});
