import sql from "sql-template-tag";
import { type AuditActor, recordAuditEntry } from "../audit/record.ts";
import { executeStatement, queryRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { createValidationError } from "../http/api-error.ts";
import { generateInviteCode } from "../memberships/invite-code.ts";
import type { Organisation, OrganisationChanges } from "./schemas.ts";
import { findTimeZoneName } from "./time-zones.ts";

const EDITABLE_FIELDS = ["name", "timeZone", "offlineHours", "remindersEnabled"] as const;

export function getOrganisation(transaction: Transaction, id: string): Promise<Organisation> {
	return queryRow(
		transaction,
		sql`
			select id, name, get_invite_code() as invite_code, time_zone, offline_hours, reminders_enabled
			from organisations where id = ${id}`,
	);
}

async function parseTimeZone(transaction: Transaction, text: string): Promise<string> {
	const name = await findTimeZoneName(transaction, text);
	if (name !== null) return name;
	const message = `Expected an IANA time zone such as Europe/London, got ${text}`;
	throw createValidationError({ field: "timeZone", code: "time_zone_unknown", message });
}

/** Writes only the fields in `changes`, so that concurrent edits of other fields are kept. */
export async function updateOrganisation(
	transaction: Transaction,
	actor: AuditActor,
	changes: OrganisationChanges,
): Promise<Organisation> {
	const id = actor.organisationId;
	const timeZone = changes.timeZone && (await parseTimeZone(transaction, changes.timeZone));
	const values = { ...changes, timeZone };
	const stored = await getOrganisation(transaction, id);
	const changedFields = EDITABLE_FIELDS.filter(
		(field) => values[field] !== undefined && values[field] !== stored[field],
	);
	if (changedFields.length === 0) return stored;

	await executeStatement(
		transaction,
		sql`
			update organisations set
				name = coalesce(${values.name}, name),
				time_zone = coalesce(${values.timeZone}, time_zone),
				offline_hours = coalesce(${values.offlineHours}, offline_hours),
				reminders_enabled = coalesce(${values.remindersEnabled}, reminders_enabled)
			where id = ${id}`,
	);
	await recordAuditEntry(transaction, actor, {
		action: "organisation.update",
		details: { changedFields },
	});
	return getOrganisation(transaction, id);
}

export async function rotateInviteCode(
	transaction: Transaction,
	actor: AuditActor,
): Promise<Organisation> {
	const id = actor.organisationId;
	await executeStatement(
		transaction,
		sql`update organisations set invite_code = ${generateInviteCode()} where id = ${id}`,
	);
	await recordAuditEntry(transaction, actor, { action: "organisation.rotate_invite_code" });
	return getOrganisation(transaction, id);
}
