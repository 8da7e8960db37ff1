import sql from "sql-template-tag";
import { recordAuditEntries } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { getCallerLanguage } from "../auth/caller-language.ts";
import { queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { queueMail } from "../mail/queue.ts";
import { getOrganisationSummary } from "../organisation/summary.ts";
import { createInvitationMail } from "./mail.ts";

export interface Invitee {
	id: string;
	email: string;
	fullName: string;
}

export interface InvitationDetails {
	email: string;
	fullName: string;
	employmentType: string;
	roleId: string;
	siteId: string;
	expiresOn: string;
	cardNumber?: string | null;
}

/** Queues each invitee's mail and records `action` for each. */
export async function announceInvitations(
	transaction: Transaction,
	caller: MemberCaller,
	action: "invitation.create" | "invitation.resend",
	invitees: Invitee[],
): Promise<void> {
	const { name } = await getOrganisationSummary(transaction, caller.organisationId);
	const fallbackLanguage = await getCallerLanguage(transaction);
	await queueMail(
		transaction,
		caller.organisationId,
		invitees.map((invitee) => ({
			recipient: invitee.email,
			content: createInvitationMail(name, invitee),
			fallbackLanguage,
			invitationId: invitee.id,
		})),
	);
	await recordAuditEntries(
		transaction,
		caller,
		invitees.map(({ id }) => ({ action, target: { type: "invitation", id } })),
	);
}

/** Replaces an expired or declined invitation. The result omits an address with a waiting one. */
export async function sendInvitations(
	transaction: Transaction,
	caller: MemberCaller,
	invitations: InvitationDetails[],
): Promise<Invitee[]> {
	const invitees = await queryRows<Invitee>(
		transaction,
		sql`
			insert into invitations as i
				(org_id, email, full_name, employment_type, role_id, site_id, expires_on, card_number)
			select ${caller.organisationId}, invitation.*
			from jsonb_to_recordset(${JSON.stringify(invitations)}) as invitation (
				email text, "fullName" text, "employmentType" text, "roleId" uuid, "siteId" uuid,
				"expiresOn" date, "cardNumber" text)
			on conflict (email, org_id) do update
			set full_name = excluded.full_name, employment_type = excluded.employment_type,
				role_id = excluded.role_id, site_id = excluded.site_id, expires_on = excluded.expires_on,
				card_number = coalesce(excluded.card_number, i.card_number),
				sent_at = excluded.sent_at, is_declined = false
			where get_invitation_state(i.sent_at, i.is_declined) <> 'waiting'
			returning id, email, full_name`,
	);
	await announceInvitations(transaction, caller, "invitation.create", invitees);
	return invitees;
}
