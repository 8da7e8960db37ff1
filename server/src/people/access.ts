import sql from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import type { AppRole, MemberCaller } from "../auth/authorisation.ts";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { assertOtherAdmin, lockAdmins } from "./admins.ts";
import { deleteProposals, getApprovedPerson, lockApprovedPerson } from "./queries.ts";

export async function changeAppRole(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	appRole: AppRole,
): Promise<void> {
	const admins = await lockAdmins(transaction, caller);
	const person = await lockApprovedPerson(transaction, caller, id);
	if (person.appRole === appRole) return;
	assertOtherAdmin(admins, id);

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
	const admins = await lockAdmins(transaction, caller);
	await lockApprovedPerson(transaction, caller, id);
	assertOtherAdmin(admins, id);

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
	// Not lockApprovedPerson: every revocation locks the sessions first and the cards second.
	await getApprovedPerson(transaction, caller, id);
	await recordAuditEntry(transaction, caller, {
		action: "membership.sign_out",
		target: { type: "person", id },
	});
	await executeStatement(transaction, sql`select revoke_member_sessions(${id})`);
}
