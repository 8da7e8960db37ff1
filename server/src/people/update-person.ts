import sql from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import type { Card } from "../cards/schemas.ts";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { assertValidCardFields } from "./card-fields.ts";
import { assertOwnPhoto } from "./issue-cards.ts";
import { getEditableCard, getPerson, lockApprovedPerson } from "./queries.ts";
import type { Person, PersonChanges } from "./schemas.ts";

type CardValues = Required<Omit<PersonChanges, "updatedAt" | "fullName">>;

function getCardValues(card: Card): CardValues {
	return {
		photoId: card.photoId,
		employmentType: card.employmentType,
		roleId: card.role.id,
		siteId: card.site.id,
		expiresOn: card.expiresOn,
		complianceNotes: card.complianceNotes ?? "",
	};
}

/** Returns the names of the fields that changed. */
async function updateCard(
	transaction: Transaction,
	caller: MemberCaller,
	person: Person,
	changes: Partial<CardValues>,
): Promise<string[]> {
	const fields = Object.keys(changes) as (keyof CardValues)[];
	if (fields.length === 0) return [];
	const card = getEditableCard(person);
	const storedValues = getCardValues(card);
	const changedFields = fields.filter((field) => changes[field] !== storedValues[field]);
	if (changedFields.length === 0) return [];

	const values = { ...storedValues, ...changes };
	await assertValidCardFields(transaction, caller.organisationId, values, storedValues);
	await assertOwnPhoto(transaction, person.id, values.photoId);
	await executeStatement(
		transaction,
		sql`
			update identity_records
			set photo_id = ${values.photoId}, employment_type = ${values.employmentType},
				role_id = ${values.roleId}, site_id = ${values.siteId}, expires_on = ${values.expiresOn},
				compliance_notes = nullif(${values.complianceNotes}, '')
			where id = ${card.id}`,
	);
	return changedFields;
}

function isRenewal(before: Person, after: Person, changedFields: string[]): boolean {
	if (!before.card || !after.card) return false;
	return changedFields.length === 1 && after.card.expiresOn > before.card.expiresOn;
}

export async function updatePerson(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	{ updatedAt, fullName, ...cardChanges }: PersonChanges,
): Promise<Person> {
	const person = await lockApprovedPerson(transaction, caller, id);
	if (Date.parse(updatedAt) !== Date.parse(person.updatedAt)) {
		const detail = `The save is based on updatedAt ${updatedAt}, but it is ${person.updatedAt}`;
		throw new ApiError("person_changed", detail);
	}

	const changedFields = await updateCard(transaction, caller, person, cardChanges);
	if (fullName !== undefined && fullName !== person.fullName) {
		await executeStatement(
			transaction,
			sql`update memberships set full_name = ${fullName} where id = ${id}`,
		);
		changedFields.unshift("fullName");
	}
	if (changedFields.length === 0) return person;

	const updatedPerson = await getPerson(transaction, caller, id);
	await recordAuditEntry(transaction, caller, {
		action: isRenewal(person, updatedPerson, changedFields) ? "card.renew" : "card.update",
		target: { type: "person", id },
		details: { changedFields },
	});
	return updatedPerson;
}
