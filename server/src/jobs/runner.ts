import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import sql from "sql-template-tag";
import { queryRow } from "../database/query.ts";
import { runOwnerTransaction, type Transaction } from "../database/transaction.ts";
import type { Dependencies } from "../dependencies.ts";

export interface Job {
	name: string;
	intervalMs: number;
	/** Processes one bounded batch as the database owner. Resolves to true if more work remains. */
	runBatch(transaction: Transaction, dependencies: Dependencies): Promise<boolean>;
}

/** Runs batches until none remains. Returns early if another instance holds the job's lock. */
export async function runJob(
	dependencies: Dependencies,
	job: Job,
	signal?: AbortSignal,
): Promise<void> {
	const { jobPool, clock } = dependencies;
	let hasMoreWork = true;
	while (hasMoreWork && !signal?.aborted) {
		hasMoreWork = await runOwnerTransaction({ ownerPool: jobPool, clock }, async (transaction) => {
			const { isLocked } = await queryRow<{ isLocked: boolean }>(
				transaction,
				sql`select pg_try_advisory_xact_lock(hashtextextended(${job.name}, 0)) as is_locked`,
			);
			return isLocked && job.runBatch(transaction, dependencies);
		});
	}
}

async function repeatJob(dependencies: Dependencies, job: Job, signal: AbortSignal): Promise<void> {
	while (!signal.aborted) {
		await runJob(dependencies, job, signal).catch((error: unknown) =>
			dependencies.logger.error({ err: error, job: job.name }, "job failed"),
		);
		// Rejects only on abort, which the loop condition handles.
		await sleep(job.intervalMs, undefined, { signal }).catch(() => {});
	}
}

/** Returns a function that stops the jobs and waits for the batches in progress. */
export function startJobs(dependencies: Dependencies, jobs: Job[]): () => Promise<void> {
	const controller = new AbortController();
	setMaxListeners(jobs.length, controller.signal);
	const loops = jobs.map((job) => repeatJob(dependencies, job, controller.signal));
	return async () => {
		controller.abort();
		await Promise.all(loops);
	};
}
