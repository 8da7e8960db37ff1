import sql from "sql-template-tag";
import { queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { DeletionState, OrganisationDeletion } from "./schemas.ts";

export async function getDeletionState(
	transaction: Transaction,
	userId: string,
): Promise<DeletionState> {
	const organisations = await queryRows<OrganisationDeletion>(
		transaction,
		sql`
			select o.id as organisation_id, o.name as organisation_name,
				m.id = any (list_last_admin_membership_ids()) as is_last_admin,
				r.created_at as requested_at, r.due_on
			from memberships m
			join organisations o on o.id = m.org_id
			left join deletion_requests r on r.membership_id = m.id
			where m.user_id = ${userId}
			order by o.name, o.id`,
	);
	const isRequested = organisations.some(({ requestedAt }) => requestedAt !== null);
	return { state: isRequested ? "open" : "none", organisations };
}

export async function requestDeletion(
	transaction: Transaction,
	userId: string,
): Promise<DeletionState> {
	const { isDeleted } = await queryRow<{ isDeleted: boolean }>(
		transaction,
		sql`select request_deletion() as is_deleted`,
	);
	return isDeleted ? { state: "done", organisations: [] } : getDeletionState(transaction, userId);
}
