import { generateKeyPairSync, randomBytes, randomUUID, sign } from "node:crypto";
import { describe, expect, it } from "vitest";
import { insertRow, listAuditEntries } from "../../test/fixtures.ts";
import { createScanFixture } from "../../test/scan-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { exportPublicKey } from "../qr-token/ed25519.ts";
import { signQrToken } from "../qr-token/qr-token.ts";

const server = setUpTestServer();
const deviceKey = generateKeyPairSync("ed25519");
const otherDeviceKey = generateKeyPairSync("ed25519");

function appendProof(token, { privateKey }, ageSeconds) {
	const message = `${token}.${server.clock.now().getTime() / 1000 - ageSeconds}`;
	return `${message}.${sign(null, Buffer.from(message), privateKey).toString("base64url")}`;
}

function addAccreditation({ organisation, holder }, columns) {
	const owner = { org_id: organisation.id, identity_id: holder.cardId };
	return insertRow(server, "accreditations", { ...owner, ...columns });
}

describe("POST /verify", () => {
	it("returns the card of a valid token, without notes or the status reason", async () => {
		const fixture = await createScanFixture(server, {
			compliance_notes: "Private",
			status_reason: "Private",
		});
		await addAccreditation(fixture, { name: "First aid", expires_on: "2027-03-22", notes: "No" });

		const { body } = await fixture.verify();

		expect(body).toEqual({
			result: "valid",
			reason: null,
			checkedAt: "2027-03-10T09:00:00.000Z",
			missingAccreditations: [],
			card: {
				fullName: "Amara Okafor",
				organisationName: "Test Rail",
				employmentType: "employee",
				role: { id: fixture.organisation.roleId, name: "Engineer" },
				site: { id: fixture.organisation.siteId, name: "North Depot" },
				cardNumber: fixture.holder.cardNumber,
				expiresOn: "2028-03-31",
				accreditations: [
					{
						id: expect.any(String),
						name: "First aid",
						expiresOn: "2027-03-22",
						state: "expiring",
						daysLeft: 12,
					},
				],
			},
		});
	});

	it("logs a valid scan with its verifier, holder and site", async () => {
		const { organisation, verifier, holder, verify } = await createScanFixture(server);

		await verify({ siteId: organisation.siteId });

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{
				action: "verify.scan",
				result: "valid",
				actorId: verifier.membershipId,
				targetId: holder.membershipId,
				siteId: organisation.siteId,
				at: "2027-03-10T09:00:00.000Z",
			},
		]);
	});

	it.each([
		["revoked", "status = 'revoked', expires_on = '2027-03-09'"],
		["suspended", "status = 'suspended'"],
		["card_expired", "expires_on = '2027-03-09'"],
		["card_changed", "employment_type = 'contractor'"],
	])("returns %s and no card after the update %s", async (reason, assignment) => {
		const { updateCard, verify } = await createScanFixture(server);
		await updateCard(assignment);

		const { body } = await verify();

		expect(body).toMatchObject({ result: "invalid", reason, card: null });
	});

	it("logs the reason and the holder of a token captured two minutes ago", async () => {
		const { organisation, holder, verify } = await createScanFixture(server);
		server.clock.advance(120_000);

		await verify();

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{
				result: "invalid",
				targetId: holder.membershipId,
				details: { scanReason: "token_expired" },
			},
		]);
	});

	it.each([
		["a current proof", null, (token) => appendProof(token, deviceKey, 0)],
		[
			"a proof from two minutes ago",
			"token_expired",
			(token) => appendProof(token, deviceKey, 120),
		],
		["another device's proof", "bad_signature", (token) => appendProof(token, otherDeviceKey, 0)],
		["no proof", "bad_signature", (token) => token],
	])("checks an offline token with %s", async (_description, reason, presentToken) => {
		const { payload, verify } = await createScanFixture(server);
		const offlineToken = await signQrToken(
			{
				...payload,
				kind: "offline",
				expiresAt: payload.issuedAt + 3600,
				devicePublicKey: Buffer.from(exportPublicKey(deviceKey.publicKey), "base64url"),
			},
			server.dependencies.config.signingKeys,
		);
		server.clock.advance(600_000);

		expect((await verify({ token: presentToken(offlineToken) })).body.reason).toBe(reason);
	});

	it("logs a forged token without a target", async () => {
		const { organisation, token, verify } = await createScanFixture(server);
		const forgedToken = token.slice(0, -86) + randomBytes(64).toString("base64url");

		await verify({ token: forgedToken });

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ result: "invalid", targetId: null, details: { scanReason: "bad_signature" } },
		]);
	});

	it.each([
		["23:59", "2027-06-30T21:59:00Z", null],
		["00:01", "2027-06-30T22:01:00Z", "card_expired"],
	])("ends a Europe/Berlin card at local midnight: %s", async (_localTime, instant, reason) => {
		server.clock.set(instant);
		const { verify } = await createScanFixture(
			server,
			{ expires_on: "2027-06-30" },
			{ time_zone: "Europe/Berlin" },
		);

		expect((await verify()).body.reason).toBe(reason);
	});

	it.each([
		["an empty string", ""],
		["a URL", "https://example.com/?q='; drop table"],
		["a NUL and an unpaired surrogate", "CM1.\u0000.\ud800"],
		["the largest QR code's worth of control characters", "\u0001".repeat(7089)],
	])("returns unknown for %s", async (_description, token) => {
		const { verify } = await createScanFixture(server);

		expect((await verify({ token })).body).toMatchObject({ result: "invalid", reason: "unknown" });
	});

	it("returns unknown for another organisation's card", async () => {
		const { token } = await createScanFixture(server);
		const { verify } = await createScanFixture(server);

		expect((await verify({ token })).body).toMatchObject({ reason: "unknown", card: null });
	});

	it("returns unknown for a removed member's card", async () => {
		const { holder, updateRow, verify } = await createScanFixture(server);
		await updateRow("memberships", holder.membershipId, "state = 'removed'");

		expect((await verify()).body.reason).toBe("unknown");
	});

	it("returns unknown for a deleted member's card", async () => {
		const { deleteHolder, verify } = await createScanFixture(server);
		await deleteHolder();

		expect((await verify()).body.reason).toBe("unknown");
	});

	it("answers one of two requests with the same scanId with 409, and logs once", async () => {
		const { organisation, verify } = await createScanFixture(server);
		const scanId = randomUUID();

		const responses = await Promise.all([verify({ scanId }), verify({ scanId })]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
		expect(await listAuditEntries(server, organisation.id)).toHaveLength(1);
	});

	it("returns 403 to a holder, and logs nothing", async () => {
		const { organisation, holder, verify } = await createScanFixture(server);

		expect((await verify({}, holder)).body.code).toBe("forbidden");
		expect(await listAuditEntries(server, organisation.id)).toEqual([]);
	});

	it("returns membership_not_approved to a removed verifier", async () => {
		const { verifier, updateRow, verify } = await createScanFixture(server);
		await updateRow("memberships", verifier.membershipId, "state = 'removed'");

		expect((await verify()).body.code).toBe("membership_not_approved");
	});

	it("returns 401 for a revoked session", async () => {
		const { verifier, updateRow, verify } = await createScanFixture(server);
		await updateRow("sessions", verifier.sessionId, "revoked_at = get_current_time()");

		expect((await verify()).status).toBe(401);
	});
});

describe("POST /verify with siteId", () => {
	async function createSiteFixture() {
		const fixture = await createScanFixture(server);
		const { id, siteId } = fixture.organisation;
		const requirement = { org_id: id, site_id: siteId, name: "Confined spaces" };
		await insertRow(server, "site_requirements", requirement);
		return { ...fixture, verifyAtSite: () => fixture.verify({ siteId }) };
	}

	it("stays valid and lists an absent accreditation", async () => {
		const { verifyAtSite } = await createSiteFixture();

		expect((await verifyAtSite()).body).toMatchObject({
			result: "valid",
			missingAccreditations: ["Confined spaces"],
		});
	});

	it("logs the missing accreditations", async () => {
		const { organisation, verifyAtSite } = await createSiteFixture();

		await verifyAtSite();

		const [entry] = await listAuditEntries(server, organisation.id);
		expect(entry.details).toEqual({ missingAccreditations: ["Confined spaces"] });
	});

	it.each([
		["on its last day", { name: "Confined spaces", expires_on: "2027-03-10" }, []],
		["a day later", { name: "Confined spaces", expires_on: "2027-03-09" }, ["Confined spaces"]],
		["in another spelling", { name: "CONFINÉD-SPACES" }, []],
	])("checks an accreditation %s", async (_description, columns, expectedNames) => {
		const fixture = await createSiteFixture();
		await addAccreditation(fixture, columns);

		expect((await fixture.verifyAtSite()).body.missingAccreditations).toEqual(expectedNames);
	});

	it("refuses another organisation's site instead of skipping its requirements", async () => {
		const { verify } = await createScanFixture(server);
		const { organisation } = await createScanFixture(server);

		const { body } = await verify({ siteId: organisation.siteId });

		expect(body).toMatchObject({ status: 422, code: "scan_site_unknown" });
	});
});
