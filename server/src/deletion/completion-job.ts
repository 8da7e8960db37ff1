import { minutesToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Job } from "../jobs/runner.ts";

/** Completes each request at the start of its due date, a last admin's included. */
export const completeDueDeletionsJob: Job = {
	name: "complete-due-deletions",
	intervalMs: minutesToMilliseconds(15),
	async runBatch(transaction) {
		// One request a transaction, so that it holds the row locks of one person only.
		const completedCount = await executeStatement(
			transaction,
			sql`
				select erase_member(due.id, null)
				from (
					select r.id from deletion_requests r join organisations o on o.id = r.org_id
					where r.state = 'open' and r.due_on <= get_local_date(o.time_zone, get_current_time())
					limit 1
				) due`,
		);
		return completedCount > 0;
	},
};
