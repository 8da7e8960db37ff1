import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Job } from "../jobs/runner.ts";

/** A change stays after it has left the revocation list, to re-check scans that are uploaded late. */
export const purgeCardChangesJob: Job = {
	name: "purge-card-changes",
	intervalMs: hoursToMilliseconds(6),
	async runBatch(transaction) {
		await executeStatement(
			transaction,
			sql`delete from card_changes where changed_at < get_current_time() - interval '30 days'`,
		);
		return false;
	},
};
