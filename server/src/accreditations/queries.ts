import sql, { type Sql } from "sql-template-tag";
import type { AuditAction } from "../audit/actions.ts";
import { recordAuditEntry } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { getEditableCard, getPerson, lockApprovedPerson } from "../people/queries.ts";
import type { Person } from "../people/schemas.ts";
import type { AccreditationFields, AccreditationParams } from "./schemas.ts";

const MAX_NAME_COUNT = 500;

/** One spelling per name key; a site requirement's spelling takes precedence. */
export async function listAccreditationNames(
	transaction: Transaction,
	organisationId: string,
): Promise<string[]> {
	// The recursion reads one index entry per distinct key instead of every accreditation.
	const rows = await queryRows<{ name: string }>(
		transaction,
		sql`
			with recursive held (name_key, name) as (
				(select name_key, name from accreditations
					where org_id = ${organisationId} order by name_key limit 1)
				union all
				select following.* from held, lateral (
					select name_key, name from accreditations
					where org_id = ${organisationId} and name_key > held.name_key
					order by name_key limit 1
				) as following
			)
			select distinct on (name_key) name from (
				select name_key, name, 1 as precedence from site_requirements
					where org_id = ${organisationId}
				union all
				(select name_key, name, 2 from held limit ${MAX_NAME_COUNT})
			) as names
			order by name_key, precedence`,
	);
	return rows.map((row) => row.name);
}

async function writeAccreditation(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	action: AuditAction,
	createStatement: (cardId: string) => Sql,
): Promise<Person> {
	const card = getEditableCard(await lockApprovedPerson(transaction, caller, id));
	const rowCount = await executeStatement(transaction, createStatement(card.id));
	if (rowCount === 0) throw new ApiError("not_found", `Card ${card.id} has no such accreditation`);
	await recordAuditEntry(transaction, caller, { action, target: { type: "person", id } });
	return getPerson(transaction, caller, id);
}

function listColumnValues({ name, issuer, number, expiresOn, notes }: AccreditationFields): Sql {
	return sql`${name}, ${issuer || null}, ${number || null}, ${expiresOn}, ${notes || null}`;
}

export function addAccreditation(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	fields: AccreditationFields,
): Promise<Person> {
	return writeAccreditation(
		transaction,
		caller,
		id,
		"accreditation.add",
		(cardId) => sql`
			insert into accreditations (org_id, identity_id, name, issuer, number, expires_on, notes)
			values (${caller.organisationId}, ${cardId}, ${listColumnValues(fields)})`,
	);
}

export function updateAccreditation(
	transaction: Transaction,
	caller: MemberCaller,
	{ id, accreditationId }: AccreditationParams,
	fields: AccreditationFields,
): Promise<Person> {
	return writeAccreditation(
		transaction,
		caller,
		id,
		"accreditation.update",
		(cardId) => sql`
			update accreditations
			set (name, issuer, number, expires_on, notes) = (${listColumnValues(fields)})
			where identity_id = ${cardId} and id = ${accreditationId}`,
	);
}

export function removeAccreditation(
	transaction: Transaction,
	caller: MemberCaller,
	{ id, accreditationId }: AccreditationParams,
): Promise<Person> {
	return writeAccreditation(
		transaction,
		caller,
		id,
		"accreditation.remove",
		(cardId) =>
			sql`delete from accreditations where identity_id = ${cardId} and id = ${accreditationId}`,
	);
}
