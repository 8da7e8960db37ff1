import sql from "sql-template-tag";
import { queryOptionalRow, queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { completeMembershipRequest, type RequestOutcome } from "../memberships/queries.ts";
import type { Membership } from "../memberships/schemas.ts";
import type { OwnInvitation } from "./schemas.ts";

function createUnavailableError(id: string): ApiError {
	return new ApiError(
		"invitation_unavailable",
		`The caller has no waiting invitation with id ${id}`,
	);
}

export function listOwnInvitations(transaction: Transaction): Promise<OwnInvitation[]> {
	return queryRows(transaction, sql`select * from list_own_invitations()`);
}

export async function acceptInvitation(transaction: Transaction, id: string): Promise<Membership> {
	const outcome = await queryOptionalRow<RequestOutcome>(
		transaction,
		sql`select * from request_invited_membership(${id})`,
	);
	if (!outcome) throw createUnavailableError(id);
	return completeMembershipRequest(transaction, outcome);
}

export async function declineInvitation(transaction: Transaction, id: string): Promise<void> {
	const { isDeclined } = await queryRow<{ isDeclined: boolean }>(
		transaction,
		sql`select decline_invitation(${id}) as is_declined`,
	);
	if (!isDeclined) throw createUnavailableError(id);
}
