import { hoursToMilliseconds } from "date-fns";
import sql, { raw, type Sql } from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Job } from "../jobs/runner.ts";

const BATCH_SIZE = 1000;
const IS_EXPIRED = sql`expires_at <= get_current_time()`;

/** Skips a row that a request has locked, such as the profile of a user who is joining. */
function createPurgeJob(table: string, condition: Sql): Job {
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

export const accountPurgeJobs: Job[] = [
	createPurgeJob(
		"profiles",
		sql`
			created_at <= get_current_time() - interval '30 days'
			and not exists (select from memberships m where m.user_id = profiles.user_id)`,
	),
	createPurgeJob("sessions", sql`revoked_at is not null or ${IS_EXPIRED}`),
	createPurgeJob("sign_in_codes", IS_EXPIRED),
	createPurgeJob("sign_in_attempts", IS_EXPIRED),
	createPurgeJob("rate_limits", IS_EXPIRED),
];
