import assert from "node:assert/strict";
import { runInTransaction } from "../../src/database/transaction.ts";
import { assertOnlyRetryableFailures, sendRequest } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { PROMPT_DURATION_MS } from "../support/settings.ts";
import { getMaxDurationMs, waitUntil } from "../support/timing.ts";

/** The default of ROUTE_CONCURRENCY_LIMIT. */
const CONCURRENCY_LIMIT = 256;
const BURST_SIZE = 400;

/** Sends a burst of scans while a lock keeps every scan from finishing. */
export async function overloadServer({ database, data, load }: ScenarioContext): Promise<string> {
	const listShedReplies = () => load.replies.filter(({ text }) => text.includes("its limit"));

	const { burst } = await runInTransaction(database, async (transaction) => {
		await transaction.query("lock table audit_entries");
		const burst = Promise.all(Array.from({ length: BURST_SIZE }, load.sendScan));
		await waitUntil(
			"the excess is shed",
			() => listShedReplies().length >= BURST_SIZE - CONCURRENCY_LIMIT,
		);
		assert.equal((await sendRequest(data.admin, "/health/live")).status, 200);
		return { burst };
	});
	const answeredCount = (await burst).filter(({ status }) => status === 200).length;
	await load.waitForSuccesses(200);

	assertOnlyRetryableFailures(load.replies);
	const slowestMs = getMaxDurationMs(listShedReplies());
	assert.ok(slowestMs < PROMPT_DURATION_MS, `Shedding a request took ${slowestMs} ms`);
	return `answered ${answeredCount} of ${BURST_SIZE} simultaneous scans, shed the rest within ${slowestMs} ms`;
}
