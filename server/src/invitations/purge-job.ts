import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Job } from "../jobs/runner.ts";

/** An expired invitation stays listed for 30 more days, so that an admin can resend it. */
export const purgeInvitationsJob: Job = {
	name: "purge-invitations",
	intervalMs: hoursToMilliseconds(6),
	async runBatch(transaction) {
		await executeStatement(
			transaction,
			sql`
				delete from invitations
				where get_invitation_expiry(sent_at) < get_current_time() - interval '30 days'`,
		);
		return false;
	},
};
