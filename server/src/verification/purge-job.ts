import sql from "sql-template-tag";
import { createPurgeJob } from "../jobs/purge-job.ts";
import type { Job } from "../jobs/runner.ts";

/** A change stays after it has left the revocation list, to re-check scans that are uploaded late. */
export const purgeCardChangesJob: Job = createPurgeJob(
	"card_changes",
	sql`changed_at < get_current_time() - interval '30 days'`,
);
