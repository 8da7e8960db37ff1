import sql, { empty } from "sql-template-tag";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { createPage, decodeCursor, instantSortKeySchema, type PageQuery } from "../http/paging.ts";
import { assertOtherAdmin, lockAdmins } from "../people/admins.ts";
import type { DeletionRequest, DeletionRequestPage } from "./schemas.ts";

/** Oldest first, which is the order in which they fall due. */
export async function listOpenDeletionRequests(
	transaction: Transaction,
	organisationId: string,
	{ cursor, limit }: PageQuery,
): Promise<DeletionRequestPage> {
	const after = decodeCursor(cursor, instantSortKeySchema);
	const isOpen = sql`r.org_id = ${organisationId} and r.state = 'open'`;
	const requests = await queryRows<DeletionRequest>(
		transaction,
		sql`
			select r.id, m.id as person_id, m.full_name, m.email, r.created_at, r.due_on,
				r.due_on - get_local_date(o.time_zone, get_current_time()) as days_left,
				not exists (
					select from memberships other
					where other.org_id = r.org_id and other.id <> m.id
						and other.state = 'approved' and other.app_role = 'admin'
				) as is_last_admin
			from deletion_requests r
			join memberships m on m.id = r.membership_id
			join organisations o on o.id = r.org_id
			where ${isOpen} ${after ? sql`and (r.created_at, r.id) > (${after[0]}, ${after[1]})` : empty}
			order by r.created_at, r.id limit ${limit + 1}`,
	);
	const { openCount } = await queryRow<{ openCount: number }>(
		transaction,
		sql`select count(*)::int as open_count from deletion_requests r where ${isOpen}`,
	);
	return { ...createPage(requests, limit, ({ createdAt, id }) => [createdAt, id]), openCount };
}

export async function completeDeletionRequest(
	transaction: Transaction,
	caller: MemberCaller,
	requestId: string,
): Promise<void> {
	const admins = await lockAdmins(transaction, caller);
	const request = await queryOptionalRow<{ membershipId: string }>(
		transaction,
		sql`
			select membership_id from deletion_requests
			where org_id = ${caller.organisationId} and id = ${requestId} and state = 'open'`,
	);
	if (!request) throw new ApiError("not_found", `No open deletion request has id ${requestId}`);
	assertOtherAdmin(admins, request.membershipId);
	await executeStatement(transaction, sql`select complete_deletion_request(${requestId})`);
}
