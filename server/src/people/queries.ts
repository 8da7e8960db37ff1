import sql from "sql-template-tag";
import type { MemberCaller } from "../auth/authorisation.ts";
import { findCurrentCard } from "../cards/find-current-card.ts";
import type { Card } from "../cards/schemas.ts";
import { executeStatement, queryOptionalRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import type { Person } from "./schemas.ts";

/** The CardProposal of the membership `m`, or null. */
export const PROPOSAL_COLUMN = sql`(
	select json_build_object(
		'photoId', p.photo_id, 'photoPath', get_photo_path(p.photo_id),
		'employmentType', p.employment_type, 'expiresOn', p.expires_on, 'cardNumber', p.card_number,
		'role', (select json_build_object('id', id, 'name', name) from roles where id = p.role_id),
		'site', (select json_build_object('id', id, 'name', name) from sites where id = p.site_id))
	from card_proposals p where p.membership_id = m.id
) as proposal`;

export async function findPerson(
	transaction: Transaction,
	organisationId: string,
	id: string,
): Promise<Person | null> {
	// A name change updates a non-revoked card too, so that card's updated_at covers every edit.
	const row = await queryOptionalRow<Omit<Person, "card">>(
		transaction,
		sql`
			select m.id, m.full_name, m.email, m.app_role, m.state, ${PROPOSAL_COLUMN},
				coalesce(c.updated_at, m.updated_at) as updated_at
			from memberships m
			left join identity_records c on c.membership_id = m.id and c.status <> 'revoked'
			where m.org_id = ${organisationId} and m.id = ${id}`,
	);
	return row && { ...row, card: await findCurrentCard(transaction, id) };
}

export async function getPerson(
	transaction: Transaction,
	{ organisationId }: MemberCaller,
	id: string,
): Promise<Person> {
	const person = await findPerson(transaction, organisationId, id);
	if (!person) throw new ApiError("not_found", `No person has id ${id}`);
	return person;
}

export async function getApprovedPerson(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
): Promise<Person> {
	const person = await getPerson(transaction, caller, id);
	if (person.state !== "approved") {
		throw new ApiError("person_not_approved", `Membership ${id} is ${person.state}, not approved`);
	}
	return person;
}

/** Locks memberships, then their cards, in id order: concurrent writes queue without a deadlock. */
export async function lockPeople(
	transaction: Transaction,
	{ organisationId }: MemberCaller,
	ids: string[],
): Promise<void> {
	await executeStatement(
		transaction,
		sql`
			select from memberships where org_id = ${organisationId} and id = any (${ids})
			order by id for no key update`,
	);
	await executeStatement(
		transaction,
		sql`
			select from identity_records
			where org_id = ${organisationId} and membership_id = any (${ids}) and is_current
			order by membership_id for no key update`,
	);
}

/** Returns the approved member `id`, whom no other transaction can change until this one ends. */
export async function lockApprovedPerson(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
): Promise<Person> {
	await lockPeople(transaction, caller, [id]);
	return getApprovedPerson(transaction, caller, id);
}

/** Throws unless `person` has a card that is not revoked. */
export function getEditableCard({ id, card }: Person): Card {
	if (!card) throw new ApiError("card_not_issued", `Person ${id} has no card`);
	if (card.status === "revoked") {
		throw new ApiError("card_revoked", `Card ${card.id} is revoked, which is final`);
	}
	return card;
}

export async function deleteProposals(transaction: Transaction, ids: string[]): Promise<void> {
	await executeStatement(
		transaction,
		sql`delete from card_proposals where membership_id = any (${ids})`,
	);
}
