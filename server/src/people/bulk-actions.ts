import sql, { type Sql } from "sql-template-tag";
import type { AuditAction } from "../audit/actions.ts";
import { recordAuditEntries } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { assertValidCardFields } from "./card-fields.ts";
import { lockPeople } from "./queries.ts";
import type { BulkRenewal, BulkResult, BulkSuspension } from "./schemas.ts";

interface BulkUpdate {
	ids: string[];
	reason: string;
	action: AuditAction;
	assignments: Sql;
	/** Selects the cards to which the action applies. */
	condition: Sql;
}

export function createBulkResult(requestedIds: string[], changedIds: string[]): BulkResult {
	const skippedIds = new Set(requestedIds);
	for (const id of changedIds) skippedIds.delete(id);
	return { changedIds, skippedIds: [...skippedIds] };
}

async function updateCards(
	transaction: Transaction,
	caller: MemberCaller,
	{ ids, reason, action, assignments, condition }: BulkUpdate,
): Promise<BulkResult> {
	await lockPeople(transaction, caller, ids);
	const rows = await queryRows<{ membershipId: string }>(
		transaction,
		sql`
			update identity_records set ${assignments}
			where org_id = ${caller.organisationId} and membership_id = any (${ids}) and ${condition}
			returning membership_id`,
	);
	const changedIds = rows.map((row) => row.membershipId);
	await recordAuditEntries(
		transaction,
		caller,
		changedIds.map((id) => ({ action, target: { type: "person", id }, reason })),
	);
	return createBulkResult(ids, changedIds);
}

/** Never shortens a card: one that already lasts until `expiresOn` is skipped. */
export async function renewCards(
	transaction: Transaction,
	caller: MemberCaller,
	{ ids, reason, expiresOn }: BulkRenewal,
): Promise<BulkResult> {
	await assertValidCardFields(transaction, caller.organisationId, { expiresOn });
	return updateCards(transaction, caller, {
		ids,
		reason,
		action: "card.renew",
		assignments: sql`expires_on = ${expiresOn}`,
		condition: sql`status <> 'revoked' and expires_on < ${expiresOn}`,
	});
}

export function suspendCards(
	transaction: Transaction,
	caller: MemberCaller,
	{ ids, reason }: BulkSuspension,
): Promise<BulkResult> {
	return updateCards(transaction, caller, {
		ids,
		reason,
		action: "card.suspend",
		assignments: sql`status = 'suspended', status_reason = ${reason}`,
		condition: sql`status = 'active'`,
	});
}
