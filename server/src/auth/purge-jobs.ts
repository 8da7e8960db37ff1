import sql from "sql-template-tag";
import { createPurgeJob } from "../jobs/purge-job.ts";
import type { Job } from "../jobs/runner.ts";

const IS_EXPIRED = sql`expires_at <= get_current_time()`;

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
