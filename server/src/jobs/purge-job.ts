import { hoursToMilliseconds } from "date-fns";
import sql, { raw, type Sql } from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Job } from "./runner.ts";

const BATCH_SIZE = 1000;

/** Deletes the rows of `table` that satisfy `condition`, and skips any that a request has locked. */
export function createPurgeJob(table: string, condition: Sql): Job {
	return {
		name: `purge-${table}`,
		intervalMs: hoursToMilliseconds(1),
		async runBatch(transaction) {
			const deletedCount = await executeStatement(
				transaction,
				sql`
					delete from ${raw(table)} where ctid = any (array(
						select ctid from ${raw(table)} where ${condition}
						limit ${BATCH_SIZE} for update skip locked))`,
			);
			return deletedCount === BATCH_SIZE;
		},
	};
}
