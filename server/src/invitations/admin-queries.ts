import sql, { empty } from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError, createValidationError } from "../http/api-error.ts";
import { createPage, decodeCursor, nameSortKeySchema, type Page } from "../http/paging.ts";
import { assertValidCardFields } from "../people/card-fields.ts";
import type { Invitation, InvitationQuery, NewInvitation } from "./schemas.ts";
import { announceInvitations, type Invitee, sendInvitations } from "./send.ts";

const SELECT_INVITATIONS = sql`
	select id, email, full_name, sort_name, employment_type, expires_on, card_number, sent_at,
		get_invitation_expiry(sent_at) as accept_by,
		get_invitation_state(sent_at, is_declined) as state,
		(select json_build_object('id', id, 'name', name) from roles where id = role_id) as role,
		(select json_build_object('id', id, 'name', name) from sites where id = site_id) as site
	from invitations`;

function createNotFoundError(id: string): ApiError {
	return new ApiError("not_found", `No invitation has id ${id}`);
}

function getInvitation(transaction: Transaction, id: string): Promise<Invitation> {
	return queryRow(transaction, sql`${SELECT_INVITATIONS} where id = ${id}`);
}

export async function listInvitations(
	transaction: Transaction,
	organisationId: string,
	{ cursor, limit, search }: InvitationQuery,
): Promise<Page<Invitation>> {
	const after = decodeCursor(cursor, nameSortKeySchema);
	const text = sql`normalise_text(${search})`;
	const rows = await queryRows<Invitation & { sortName: string }>(
		transaction,
		sql`
			${SELECT_INVITATIONS}
			where org_id = ${organisationId}
				${after ? sql`and (sort_name, id) > (${after[0]}, ${after[1]})` : empty}
				${search ? sql`and (strpos(sort_name, ${text}) > 0 or strpos(email, ${text}) > 0)` : empty}
			order by sort_name, id limit ${limit + 1}`,
	);
	return createPage(rows, limit, ({ sortName, id }) => [sortName, id]);
}

export async function createInvitation(
	transaction: Transaction,
	caller: MemberCaller,
	invitation: NewInvitation,
): Promise<Invitation> {
	await assertValidCardFields(transaction, caller.organisationId, invitation);
	const membership = await queryOptionalRow<{ state: string }>(
		transaction,
		sql`
			select state from memberships
			where org_id = ${caller.organisationId} and email = ${invitation.email}
				and state in ('pending', 'approved')`,
	);
	if (membership) {
		const code = membership.state === "pending" ? "already_applied" : "already_member";
		const message = `The address has a membership that is ${membership.state}`;
		throw createValidationError({ field: "email", code, message });
	}
	const [invitee] = await sendInvitations(transaction, caller, [invitation]);
	if (!invitee) {
		const message = "The address has a waiting invitation";
		throw createValidationError({ field: "email", code: "already_invited", message });
	}
	return getInvitation(transaction, invitee.id);
}

/** Restarts the 30 days, also for an expired or declined invitation. */
export async function resendInvitation(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
): Promise<Invitation> {
	const invitee = await queryOptionalRow<Invitee>(
		transaction,
		sql`
			update invitations set sent_at = get_current_time(), is_declined = false
			where org_id = ${caller.organisationId} and id = ${id}
			returning id, email, full_name`,
	);
	if (!invitee) throw createNotFoundError(id);
	await announceInvitations(transaction, caller, "invitation.resend", [invitee]);
	return getInvitation(transaction, id);
}

export async function cancelInvitation(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
): Promise<void> {
	const deletedCount = await executeStatement(
		transaction,
		sql`delete from invitations where org_id = ${caller.organisationId} and id = ${id}`,
	);
	if (deletedCount === 0) throw createNotFoundError(id);
	await recordAuditEntry(transaction, caller, {
		action: "invitation.cancel",
		target: { type: "invitation", id },
	});
}
