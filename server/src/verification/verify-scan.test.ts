import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { listAuditEntries } from "../../test/fixtures.ts";
import { createScanFixture } from "../../test/scan-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { verifyScan } from "./verify-scan.ts";

const server = setUpTestServer();

/** Text that is no token needs no signature check, so concurrent calls always share a batch. */
async function scanInOneBatch(...scans) {
	const results = await Promise.allSettled(
		scans.map(({ caller, organisation, scanId = randomUUID() }) => {
			const { userId, sessionId } = caller;
			const claims = { userId, sessionId, organisationId: organisation.id };
			return verifyScan(server.dependencies, claims, { scanId, token: "text" });
		}),
	);
	return results.map((result) => result.value?.reason ?? result.reason.code);
}

describe("scans that share a database call", () => {
	it("authorises each caller by itself", async () => {
		const { organisation, holder, verifier } = await createScanFixture(server);

		const outcomes = await scanInOneBatch(
			{ organisation, caller: holder },
			{ organisation, caller: verifier },
		);

		expect(outcomes).toEqual(["forbidden", "unknown"]);
	});

	it("logs each scan in its caller's organisation", async () => {
		const fixtures = [await createScanFixture(server), await createScanFixture(server)];

		await scanInOneBatch(
			...fixtures.map(({ organisation, verifier }) => ({ organisation, caller: verifier })),
		);

		for (const { organisation, verifier } of fixtures) {
			const entries = await listAuditEntries(server, organisation.id);
			expect(entries).toMatchObject([{ actorId: verifier.membershipId }]);
		}
	});

	it("records a repeated scanId once", async () => {
		const { organisation, verifier } = await createScanFixture(server);
		const scan = { organisation, caller: verifier, scanId: randomUUID() };

		const outcomes = await scanInOneBatch(scan, scan);

		expect(outcomes.sort()).toEqual(["scan_already_recorded", "unknown"]);
	});
});
