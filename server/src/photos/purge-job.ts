import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Job } from "../jobs/runner.ts";

/** Deletes replaced photos, and uploads that no save used within a day. */
export const purgeUnusedPhotosJob: Job = {
	name: "purge-unused-photos",
	intervalMs: hoursToMilliseconds(6),
	async runBatch(transaction) {
		await executeStatement(
			transaction,
			sql`
				delete from photos p
				where p.created_at < get_current_time() - interval '1 day'
					and not exists (select from identity_records c where c.photo_id = p.id)
					and not exists (select from card_proposals c where c.photo_id = p.id)`,
		);
		return false;
	},
};
