import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import type { ScenarioContext } from "../support/scenario.ts";
import { API_URL } from "../support/settings.ts";

const MAX_SHUTDOWN_MS = 12_000;

/** Sends SIGTERM while a client never sends the body of its request. */
export async function terminateBlockedServer({ instance }: ScenarioContext): Promise<string> {
	const headers = { "Content-Type": "application/json", Expect: "100-continue" };
	const stalledRequest = request(`${API_URL}/auth/login`, { method: "POST", headers });
	await once(stalledRequest, "continue");
	const connectionReset = once(stalledRequest, "error");

	const signalledAtMs = Date.now();
	const exitCode = await instance.stop("SIGTERM");
	const durationMs = Date.now() - signalledAtMs;

	await connectionReset;
	assert.equal(exitCode, 1);
	assert.ok(durationMs < MAX_SHUTDOWN_MS, `The shutdown took ${durationMs} ms`);
	return `exited with 1 after ${durationMs} ms`;
}
