import assert from "node:assert/strict";
import sql from "sql-template-tag";
import { executeStatement } from "../../src/database/query.ts";
import { runInTransaction } from "../../src/database/transaction.ts";
import { CLOSE_CODES } from "../../src/events/schemas.ts";
import { sendRequest, subscribe } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { waitUntil } from "../support/timing.ts";

const SOCKET_COUNT = 50;

/** Sends SIGTERM while a request waits for a lock, and the load keeps its connections busy. */
export async function terminateServer({
	database,
	instance,
	data,
}: ScenarioContext): Promise<string> {
	const sockets = await Promise.all(
		Array.from({ length: SOCKET_COUNT }, () => subscribe(data.admin)),
	);

	const { reply, exitCode, signalledAtMs } = await runInTransaction(
		database,
		async (transaction) => {
			await transaction.query("lock table invitations");
			const reply = sendRequest(data.admin, "/invitations");
			const findWaiter = sql`select from pg_locks where relation = 'invitations'::regclass and not granted`;
			await waitUntil(
				"the request waits",
				async () => (await executeStatement(database, findWaiter)) > 0,
			);

			const stop = { exitCode: instance.stop("SIGTERM"), signalledAtMs: Date.now() };
			for (const { waitUntilClosed } of sockets) {
				assert.equal(await waitUntilClosed(), CLOSE_CODES.serverStopping);
			}
			return { reply, ...stop };
		},
	);

	assert.equal((await reply).status, 200, "The request in progress was not answered");
	assert.equal(await exitCode, 0);
	const durationMs = Date.now() - signalledAtMs;
	return `answered the request in progress, closed ${SOCKET_COUNT} sockets, exited in ${durationMs} ms`;
}
