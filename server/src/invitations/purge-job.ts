import sql from "sql-template-tag";
import { createPurgeJob } from "../jobs/purge-job.ts";
import type { Job } from "../jobs/runner.ts";

/** An expired invitation stays listed for 30 more days, so that an admin can resend it. */
export const purgeInvitationsJob: Job = createPurgeJob(
	"invitations",
	sql`get_invitation_expiry(sent_at) < get_current_time() - interval '30 days'`,
);
