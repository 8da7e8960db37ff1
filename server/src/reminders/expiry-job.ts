import { minutesToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Job } from "../jobs/runner.ts";
import { queueMail } from "../mail/queue.ts";
import { createExpiryMail, type Expiry } from "./expiry-mail.ts";
import { type RemindedOrganisation, SELECT_REMINDED_ORGANISATIONS } from "./organisations.ts";

const HOLDERS_PER_BATCH = 1000;

interface HolderReminder {
	email: string;
	expiries: [Expiry, ...Expiry[]];
}

/**
 * Records and returns the reminders that are due and not yet queued. A reminder stays due until
 * the next one replaces it or the expiry passes, so downtime delays it without skipping it.
 */
function claimDueReminders(
	transaction: Transaction,
	{ id, today }: RemindedOrganisation,
): Promise<HolderReminder[]> {
	return queryRows(
		transaction,
		sql`
			with upcoming as (
				select *, case when expires_on <= ${today}::date + 7 then 7 else 30 end as notice_days
				from list_upcoming_expiries(${id}, ${today})
			), due as (
				select * from upcoming u
				where not exists (
					select from queued_reminders q
					where (q.membership_id, q.subject_key, q.expires_on, q.notice_days)
						= (u.membership_id, u.subject_key, u.expires_on, u.notice_days))
			), holders as (
				-- The lock keeps a concurrent deletion from missing the mail queued here.
				select id, email from memberships where id in (select membership_id from due)
				limit ${HOLDERS_PER_BATCH} for key share
			), claimed as (
				insert into queued_reminders (org_id, membership_id, subject_key, expires_on, notice_days)
				select ${id}, membership_id, subject_key, expires_on, notice_days
				from due join holders h on h.id = due.membership_id
			)
			select h.email, json_agg(json_build_object(
				'accreditationName', accreditation_name, 'expiresOn', expires_on,
				'daysLeft', expires_on - ${today}::date) order by expires_on, subject_key) as expiries
			from due join holders h on h.id = due.membership_id
			group by h.email`,
	);
}

/** Tells holders 30 and 7 days before an expiry, in one message for all that is due at once. */
export const queueExpiryRemindersJob: Job = {
	name: "queue-expiry-reminders",
	intervalMs: minutesToMilliseconds(30),
	async runBatch(transaction) {
		const organisations = await queryRows<RemindedOrganisation>(
			transaction,
			SELECT_REMINDED_ORGANISATIONS,
		);
		for (const organisation of organisations) {
			const reminders = await claimDueReminders(transaction, organisation);
			const messages = reminders.map(({ email, expiries }) => ({
				recipient: email,
				content: createExpiryMail(organisation.name, expiries),
			}));
			await queueMail(transaction, organisation.id, messages);
			if (reminders.length === HOLDERS_PER_BATCH) return true;
		}
		return false;
	},
};
