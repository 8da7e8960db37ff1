import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { queryAsOwner } from "../../test/fixtures.ts";
import { createScanFixture } from "../../test/scan-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { listPublicKeys } from "../qr-token/signing-keys.ts";
import { purgeCardChangesJob } from "./purge-job.ts";

const server = setUpTestServer();

async function getRevocationList({ verifier }, since?: string) {
	return (await verifier.client.get("/revocation-list").query({ since })).body;
}

describe("GET /revocation-list", () => {
	it("returns the server time, the offline window and the public keys", async () => {
		const fixture = await createScanFixture(server, {}, { offline_hours: 12 });

		expect(await getRevocationList(fixture)).toEqual({
			serverTime: "2027-03-10T09:00:00.000Z",
			offlineHours: 12,
			publicKeys: listPublicKeys(server.dependencies.config.signingKeys),
			entries: [],
		});
	});

	it("lists only the latest change of a card", async () => {
		const fixture = await createScanFixture(server);
		await fixture.updateCard("status = 'suspended'");
		await fixture.updateCard("status = 'active'");

		expect((await getRevocationList(fixture)).entries).toEqual([
			{
				cardId: fixture.holder.cardId,
				version: 3,
				status: "active",
				keepUntil: "2027-03-17T10:00:00.000Z",
			},
		]);
	});

	it("lists a removed member's card as revoked", async () => {
		const fixture = await createScanFixture(server);
		await fixture.updateRow("memberships", fixture.holder.membershipId, "state = 'removed'");

		expect((await getRevocationList(fixture)).entries).toMatchObject([{ status: "revoked" }]);
	});

	it("lists a deleted member's card as revoked", async () => {
		const fixture = await createScanFixture(server);
		await fixture.deleteHolder();

		expect((await getRevocationList(fixture)).entries).toMatchObject([
			{ cardId: fixture.holder.cardId, version: 2, status: "revoked" },
		]);
	});

	it("omits another organisation's changes", async () => {
		await (await createScanFixture(server)).updateCard("status = 'revoked'");

		expect((await getRevocationList(await createScanFixture(server))).entries).toEqual([]);
	});

	it.each([
		[168, 1],
		[169, 0],
	])("after %d hours lists %d entries", async (hourCount, expectedCount) => {
		const fixture = await createScanFixture(server);
		await fixture.updateCard("status = 'revoked'");
		server.clock.advance(hoursToMilliseconds(hourCount));

		expect((await getRevocationList(fixture)).entries).toHaveLength(expectedCount);
	});

	it.each([
		["repeats a change from just before since, which may have committed later", 4, 1],
		["omits a change from well before since", 6, 0],
	])("%s", async (_title, minuteCount, expectedCount) => {
		const fixture = await createScanFixture(server);
		await fixture.updateCard("status = 'revoked'");
		server.clock.advance(minutesToMilliseconds(minuteCount));

		const { entries } = await getRevocationList(fixture, server.clock.now().toISOString());

		expect(entries).toHaveLength(expectedCount);
	});
});

describe("purgeCardChangesJob", () => {
	it("deletes only the changes that are older than 30 days", async () => {
		const { holder, updateCard } = await createScanFixture(server);
		await updateCard("status = 'suspended'");
		server.clock.advance(hoursToMilliseconds(31 * 24));
		await updateCard("status = 'revoked'");

		await runJob(server.dependencies, purgeCardChangesJob);

		expect(
			await queryAsOwner(
				server,
				sql`select status from card_changes where card_id = ${holder.cardId}`,
			),
		).toEqual([{ status: "revoked" }]);
	});
});
