import sql from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import type { AppRole, MemberCaller } from "../auth/authorisation.ts";
import { executeStatement, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { deleteProposals, lockApprovedPerson } from "./queries.ts";

/** Returns the admins' membership ids, which no demotion or removal changes until the commit. */
export async function lockAdmins(
	transaction: Transaction,
	caller: MemberCaller,
): Promise<string[]> {
	await executeStatement(
		transaction,
		sql`select pg_advisory_xact_lock(hashtext('admins'), hashtext(${caller.organisationId}))`,
	);
	const rows = await queryRows<{ id: string }>(
		transaction,
		sql`
			select id from memberships
			where org_id = ${caller.organisationId} and state = 'approved' and app_role = 'admin'`,
	);
	const adminIds = rows.map((row) => row.id);
	if (!adminIds.includes(caller.membershipId)) {
		throw new ApiError("forbidden", "A concurrent request ended the caller's appRole admin");
	}
	return adminIds;
}

export function assertOtherAdmin(adminIds: string[], id: string): void {
	if (adminIds.every((adminId) => adminId === id)) {
		throw new ApiError("last_admin", `Membership ${id} is the organisation's only admin`);
	}
}

export async function changeAppRole(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	appRole: AppRole,
): Promise<void> {
	const adminIds = await lockAdmins(transaction, caller);
	const person = await lockApprovedPerson(transaction, caller, id);
	if (person.appRole === appRole) return;
	assertOtherAdmin(adminIds, id);

	await recordAuditEntry(transaction, caller, {
		action: "membership.change_app_role",
		target: { type: "person", id },
		details: { appRole },
	});
	await executeStatement(
		transaction,
		sql`update memberships set app_role = ${appRole} where id = ${id}`,
	);
}

/** A trigger revokes the person's card in the same transaction. */
export async function removePerson(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	reason: string,
): Promise<void> {
	const adminIds = await lockAdmins(transaction, caller);
	await lockApprovedPerson(transaction, caller, id);
	assertOtherAdmin(adminIds, id);

	await deleteProposals(transaction, [id]);
	await recordAuditEntry(transaction, caller, {
		action: "membership.remove",
		target: { type: "person", id },
		reason,
	});
	// Last, because admins who remove themselves lose the policies that the writes above need.
	await executeStatement(
		transaction,
		sql`update memberships set state = 'removed' where id = ${id}`,
	);
}

/** Revokes the person's sessions, and with them the QR tokens that their devices hold. */
export async function signOutPerson(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
): Promise<void> {
	await lockApprovedPerson(transaction, caller, id);
	await recordAuditEntry(transaction, caller, {
		action: "membership.sign_out",
		target: { type: "person", id },
	});
	await executeStatement(transaction, sql`select revoke_member_sessions(${id})`);
}
