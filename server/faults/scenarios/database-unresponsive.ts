import { assertOnlyRetryableFailures } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { getMaxDurationMs, waitUntil } from "../support/timing.ts";

/** More than the load's clients, so that both open and new connections time out. */
const REFUSAL_COUNT = 18;

/** PostgreSQL keeps its connections open and answers nothing, as behind a network partition. */
export async function suspendDatabase({ cluster, load }: ScenarioContext): Promise<string> {
	await cluster.runSuspended(() =>
		waitUntil(
			`${REFUSAL_COUNT} requests are refused`,
			() => load.replies.filter(({ status }) => status !== 200).length >= REFUSAL_COUNT,
		),
	);
	const recoveryMs = await load.waitForSuccesses(1);

	const refusals = assertOnlyRetryableFailures(load.replies);
	const slowestMs = getMaxDurationMs(refusals);
	return `${refusals.length} 503s within ${slowestMs} ms, recovered in ${recoveryMs} ms`;
}
