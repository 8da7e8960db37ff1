import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createTestSession, listAuditEntries } from "../../test/fixtures.ts";
import { createScanFixture } from "../../test/scan-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

/** `scan` is a Valid that the phone showed ten seconds after the token was issued. */
async function createUploadFixture() {
	const fixture = await createScanFixture(server);
	const { organisation, verifier, token } = fixture;
	const scannedAt = "2027-03-10T09:00:10.000Z";
	const scan = { scanId: randomUUID(), token, scannedAt, result: "valid" };
	return {
		...fixture,
		scan,
		listEntries: () => listAuditEntries(server, organisation.id),
		upload(scans: unknown[] = [scan], { client } = verifier) {
			server.clock.set("2027-03-10T12:00:00Z");
			return client.post("/scans/offline").send({ organisationId: organisation.id, scans });
		},
	};
}

describe("POST /scans/offline", () => {
	it("logs a scan with its scan time and its upload time", async () => {
		const { organisation, verifier, holder, scan, upload, listEntries } =
			await createUploadFixture();

		await upload([{ ...scan, siteId: organisation.siteId }]);

		expect(await listEntries()).toMatchObject([
			{
				action: "verify.scan_offline",
				result: "valid",
				isFlagged: false,
				actorId: verifier.membershipId,
				targetId: holder.membershipId,
				siteId: organisation.siteId,
				at: scan.scannedAt,
				details: { uploadedAt: "2027-03-10T12:00:00.000Z" },
			},
		]);
	});

	it("logs an Invalid with the reason that the phone showed", async () => {
		const { scan, upload, listEntries } = await createUploadFixture();

		await upload([{ ...scan, token: "text", result: "invalid", reason: "unknown" }]);

		expect(await listEntries()).toMatchObject([
			{ result: "invalid", isFlagged: false, targetId: null, details: { scanReason: "unknown" } },
		]);
	});

	it("logs one flagged entry when a revoked card was accepted and uploaded twice", async () => {
		const { updateCard, upload, listEntries } = await createUploadFixture();
		await updateCard("status = 'revoked'");

		await upload();
		await upload();

		expect(await listEntries()).toMatchObject([
			{ result: "valid", isFlagged: true, details: { flagReason: "revoked" } },
		]);
	});

	it("does not flag a scan of a card that was revoked afterwards", async () => {
		const { updateCard, upload, listEntries } = await createUploadFixture();
		server.clock.advance(60_000);
		await updateCard("status = 'revoked'");

		await upload();

		expect(await listEntries()).toMatchObject([{ isFlagged: false }]);
	});

	it("flags a scan made during a suspension that has since ended", async () => {
		const { updateCard, upload, listEntries } = await createUploadFixture();
		await updateCard("status = 'suspended'");
		server.clock.advance(60_000);
		await updateCard("status = 'active'");

		await upload();

		expect(await listEntries()).toMatchObject([{ details: { flagReason: "suspended" } }]);
	});

	it("flags a scan of a deleted member's card", async () => {
		const { deleteHolder, upload, listEntries } = await createUploadFixture();
		await deleteHolder();

		await upload();

		expect(await listEntries()).toMatchObject([{ details: { flagReason: "revoked" } }]);
	});

	it("replaces a future scan time with the upload time, and re-checks the token then", async () => {
		const { scan, upload, listEntries } = await createUploadFixture();

		await upload([{ ...scan, scannedAt: "2999-01-01T00:00:00Z" }]);

		expect(await listEntries()).toMatchObject([
			{ at: "2027-03-10T12:00:00.000Z", details: { flagReason: "token_expired" } },
		]);
	});

	it("adds no entry for a scan that the server also verified as valid", async () => {
		const { scan, verify, upload, listEntries } = await createUploadFixture();
		await verify({ scanId: scan.scanId });

		await upload();

		expect(await listEntries()).toMatchObject([{ action: "verify.scan" }]);
	});

	it("adds one flagged entry when the server's late answer contradicted a Valid", async () => {
		const { scan, updateCard, verify, upload, listEntries } = await createUploadFixture();
		await updateCard("status = 'suspended'");
		await verify({ scanId: scan.scanId });

		await upload();
		await upload();

		expect(await listEntries()).toMatchObject([
			{ action: "verify.scan", result: "invalid" },
			{ result: "valid", isFlagged: true, details: { flagReason: "suspended" } },
		]);
	});

	it("logs the rest of a batch that holds malformed scans", async () => {
		const { scan, upload, listEntries } = await createUploadFixture();

		const { body } = await upload([{ ...scan, scannedAt: "0000-01-01T00:00:00Z" }, scan, 7]);

		expect(body.rejectedIndexes).toEqual([0, 2]);
		expect(await listEntries()).toHaveLength(1);
	});

	it("logs a scan with an unknown siteId without a site", async () => {
		const { scan, upload, listEntries } = await createUploadFixture();

		await upload([{ ...scan, siteId: randomUUID() }]);

		expect(await listEntries()).toMatchObject([{ siteId: null }]);
	});

	it.each(["state = 'removed'", "app_role = 'holder'"])(
		"flags the scans of a former verifier (%s)",
		async (assignment) => {
			const { verifier, updateRow, upload, listEntries } = await createUploadFixture();
			await updateRow("memberships", verifier.membershipId, assignment);

			await upload();

			expect(await listEntries()).toMatchObject([
				{ isFlagged: true, details: { flagReason: "verifier_removed" } },
			]);
		},
	);

	it("accepts scans through a session that has not selected their organisation", async () => {
		const { verifier, scan, upload, listEntries } = await createUploadFixture();

		await upload([scan], await createTestSession(server, verifier.userId, null));

		expect(await listEntries()).toHaveLength(1);
	});

	it("returns 403 to a holder who never was a verifier", async () => {
		const { holder, scan, upload, listEntries } = await createUploadFixture();

		expect((await upload([scan], holder)).status).toBe(403);
		expect(await listEntries()).toEqual([]);
	});

	it("returns 403 to another organisation's verifier", async () => {
		const { scan, upload } = await createUploadFixture();
		const { verifier } = await createScanFixture(server);

		expect((await upload([scan], verifier)).status).toBe(403);
	});
});
