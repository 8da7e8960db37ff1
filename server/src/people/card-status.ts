import sql from "sql-template-tag";
import type { AuditAction } from "../audit/actions.ts";
import { recordAuditEntry } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import type { CardStatus } from "../cards/schemas.ts";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { getEditableCard, getPerson, lockApprovedPerson } from "./queries.ts";
import type { Person, StatusChange } from "./schemas.ts";

const ACTION_BY_STATUS: Record<CardStatus, AuditAction> = {
	active: "card.reinstate",
	suspended: "card.suspend",
	revoked: "card.revoke",
};

export async function changeCardStatus(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	{ status, reason }: StatusChange,
): Promise<Person> {
	const card = getEditableCard(await lockApprovedPerson(transaction, caller, id));
	if (card.status === status) {
		throw new ApiError("card_status_unchanged", `Card ${card.id} is already ${status}`);
	}
	// status_reason explains why a card is unusable, so an active card has none.
	const statusReason = status === "active" ? null : reason;
	await executeStatement(
		transaction,
		sql`
			update identity_records set status = ${status}, status_reason = ${statusReason}
			where id = ${card.id}`,
	);
	await recordAuditEntry(transaction, caller, {
		action: ACTION_BY_STATUS[status],
		target: { type: "person", id },
		reason,
	});
	return getPerson(transaction, caller, id);
}
