import assert from "node:assert/strict";
import { assertOnlyRetryableFailures, subscribe } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { PROMPT_DURATION_MS } from "../support/settings.ts";
import { getMaxDurationMs, waitUntil } from "../support/timing.ts";

const REFUSAL_COUNT = 200;

/** Crashes and restarts PostgreSQL under a server that keeps running. */
export async function restartDatabase({ cluster, data, load }: ScenarioContext): Promise<string> {
	// The load never changes the admin's card, so only the listener's reconnection causes an event.
	const idleSocket = await subscribe(data.admin);

	await cluster.crash();
	await waitUntil(
		`${REFUSAL_COUNT} requests are refused`,
		() => load.replies.filter(({ status }) => status !== 200).length >= REFUSAL_COUNT,
	);
	await cluster.start();
	const recoveryMs = await load.waitForSuccesses(1);

	await waitUntil(
		"the open socket is brought up to date, or told to reconnect",
		() =>
			idleSocket.eventTypes.includes("card.changed") ||
			idleSocket.socket.readyState === idleSocket.socket.CLOSED,
	);
	const { eventTypes } = await subscribe(data.holder);
	await waitUntil("a new socket receives a change", () => eventTypes.includes("card.changed"));

	const refusals = assertOnlyRetryableFailures(load.replies);
	const slowestMs = getMaxDurationMs(refusals);
	assert.ok(slowestMs < PROMPT_DURATION_MS, `A 503 took ${slowestMs} ms`);
	return `${refusals.length} 503s within ${slowestMs} ms, recovered ${recoveryMs} ms after PostgreSQL`;
}
