import { minutesToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { queryOptionalRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Job } from "../jobs/runner.ts";
import { queueMail } from "../mail/queue.ts";
import { createDigestMail, type DigestLine } from "./digest-mail.ts";
import { type RemindedOrganisation, SELECT_REMINDED_ORGANISATIONS } from "./organisations.ts";

/** Records the current week for one organisation that has had no digest in it, and returns it. */
function claimOrganisation(transaction: Transaction): Promise<RemindedOrganisation | null> {
	return queryOptionalRow(
		transaction,
		sql`
			with due as (
				select o.id, o.name, o.today, date_trunc('week', o.today)::date as week_start
				from (${SELECT_REMINDED_ORGANISATIONS}) o
				where not exists (
					select from digest_weeks w where w.org_id = o.id and w.week_start + 7 > o.today)
				limit 1
			), claimed as (
				insert into digest_weeks (org_id, week_start) select id, week_start from due
				on conflict (org_id) do update set week_start = excluded.week_start
			)
			select id, name, today from due`,
	);
}

function listDigestLines(
	transaction: Transaction,
	{ id, today }: RemindedOrganisation,
): Promise<DigestLine[]> {
	return queryRows(
		transaction,
		sql`
			select min(accreditation_name) as accreditation_name, count(*)::int as expiring_count,
				count(*) filter (where expires_on <= ${today}::date + 7)::int as within_week_count
			from list_upcoming_expiries(${id}, ${today})
			group by subject_key order by subject_key <> 'card', subject_key`,
	);
}

async function queueDigest(
	transaction: Transaction,
	organisation: RemindedOrganisation,
): Promise<void> {
	const lines = await listDigestLines(transaction, organisation);
	if (lines.length === 0) return;
	// The lock keeps a concurrent deletion from missing the mail queued here.
	const admins = await queryRows<{ email: string }>(
		transaction,
		sql`
			select email from memberships
			where org_id = ${organisation.id} and state = 'approved' and app_role = 'admin' for key share`,
	);
	const content = createDigestMail(organisation.name, lines);
	const messages = admins.map(({ email }) => ({ recipient: email, content }));
	await queueMail(transaction, organisation.id, messages);
}

/** Tells admins what expires soon, on Monday morning or at the week's first run after it. */
export const queueWeeklyDigestsJob: Job = {
	name: "queue-weekly-digests",
	intervalMs: minutesToMilliseconds(30),
	async runBatch(transaction) {
		const organisation = await claimOrganisation(transaction);
		if (organisation) await queueDigest(transaction, organisation);
		return organisation !== null;
	},
};
