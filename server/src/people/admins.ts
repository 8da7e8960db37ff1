import sql from "sql-template-tag";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";

interface Admin {
	membershipId: string;
	hasRequestedDeletion: boolean;
}

/** Returns the organisation's admins. Throws forbidden if the caller is no longer one of them. */
async function listAdmins(transaction: Transaction, caller: MemberCaller): Promise<Admin[]> {
	const admins = await queryRows<Admin>(
		transaction,
		sql`
			select m.id as membership_id,
				exists (select from deletion_requests where membership_id = m.id) as has_requested_deletion
			from memberships m
			where m.org_id = ${caller.organisationId} and m.state = 'approved' and m.app_role = 'admin'`,
	);
	if (!admins.some(({ membershipId }) => membershipId === caller.membershipId)) {
		throw new ApiError("forbidden", "A concurrent request ended the caller's appRole admin");
	}
	return admins;
}

/** For a long transaction: once its caller is demoted, the policies make updates match no row. */
export async function assertCallerIsAdmin(
	transaction: Transaction,
	caller: MemberCaller,
): Promise<void> {
	await listAdmins(transaction, caller);
}

/** Returns the admins, whom no other demotion or removal changes until the commit. */
export async function lockAdmins(transaction: Transaction, caller: MemberCaller): Promise<Admin[]> {
	await executeStatement(
		transaction,
		sql`select pg_advisory_xact_lock(hashtext('admins'), hashtext(${caller.organisationId}))`,
	);
	return listAdmins(transaction, caller);
}

/**
 * Throws last_admin unless `id` can stop being an admin. An admin who has requested deletion
 * counts as a successor only to another one who has.
 */
export function assertOtherAdmin(admins: Admin[], id: string): void {
	const target = admins.find(({ membershipId }) => membershipId === id);
	if (target === undefined) return;
	const hasSuccessor = admins.some(
		(admin) => admin !== target && (target.hasRequestedDeletion || !admin.hasRequestedDeletion),
	);
	if (!hasSuccessor) {
		throw new ApiError("last_admin", `Membership ${id} is the organisation's last admin`);
	}
}
