import sql from "sql-template-tag";
import type { z } from "zod";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { AuditAction, AuditDetails, auditTargetTypeSchema } from "./actions.ts";

export interface AuditActor {
	organisationId: string;
	/** Null for a job or the operator CLI. */
	membershipId: string | null;
}

export interface NewAuditEntry {
	action: AuditAction;
	/** A person's id is their membership id. */
	target?: { type: z.infer<typeof auditTargetTypeSchema>; id: string };
	/** Free text. Requires a person as the target, and is erased with that person. */
	reason?: string;
	details?: AuditDetails;
}

/** Takes the transaction of the write that `entries` describe, so that both commit or neither. */
export async function recordAuditEntries(
	transaction: Transaction,
	actor: AuditActor,
	entries: NewAuditEntry[],
): Promise<void> {
	// nextval() instead of RETURNING, which needs a select policy that only admins have.
	await executeStatement(
		transaction,
		sql`
			with entries as materialized (
				select nextval('audit_entries_id_seq') as id, action, reason, details,
					target->>'type' as target_type, (target->>'id')::uuid as target_id
				from jsonb_to_recordset(${JSON.stringify(entries)})
					as entry (action text, target jsonb, reason text, details jsonb)
			), inserted_entries as (
				insert into audit_entries (id, org_id, actor_id, action, target_type, target_id, details)
				select id, ${actor.organisationId}, ${actor.membershipId}, action, target_type, target_id,
					details
				from entries
			)
			insert into audit_reasons (org_id, audit_entry_id, membership_id, reason)
			select ${actor.organisationId}, id, target_id, reason from entries where reason is not null`,
	);
}

export function recordAuditEntry(
	transaction: Transaction,
	actor: AuditActor,
	entry: NewAuditEntry,
): Promise<void> {
	return recordAuditEntries(transaction, actor, [entry]);
}
