import sql from "sql-template-tag";
import { expect, vi } from "vitest";
import { executeStatement, type Statement } from "../src/database/query.ts";
import { runOwnerTransaction } from "../src/database/transaction.ts";
import { queryAsOwner } from "./fixtures.ts";
import type { TestServer } from "./test-server.ts";

const LOCK_WAIT_TIMEOUT_MS = 5000;

interface Interleaving<Result> {
	/** Takes the lock for which `sendRequest` waits. */
	lockingStatement: Statement;
	sendRequest(): PromiseLike<Result>;
	/** Runs in the locking transaction while the request waits. */
	concurrentStatement?: Statement;
}

function waitUntilBlocked(server: TestServer) {
	const statement = sql`
		select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
	return vi.waitFor(async () => expect(await queryAsOwner(server, statement)).toHaveLength(1), {
		timeout: LOCK_WAIT_TIMEOUT_MS,
	});
}

/** Commits a transaction in the middle of a request, and resolves the request's result. */
export async function interleaveTransaction<Result>(
	server: TestServer,
	{ lockingStatement, sendRequest, concurrentStatement }: Interleaving<Result>,
) {
	const { result } = await runOwnerTransaction(server.dependencies, async (transaction) => {
		await executeStatement(transaction, lockingStatement);
		const result = Promise.resolve(sendRequest());
		await waitUntilBlocked(server);
		if (concurrentStatement) await executeStatement(transaction, concurrentStatement);
		return { result };
	});
	return result;
}
