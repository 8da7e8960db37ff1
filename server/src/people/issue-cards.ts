import sql from "sql-template-tag";
import { recordAuditEntries } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError, createValidationError } from "../http/api-error.ts";
import { assertValidCardFields } from "./card-fields.ts";
import { generateCardNumbers } from "./card-numbers.ts";
import { deleteProposals, getPerson, lockApprovedPerson } from "./queries.ts";
import type { NewCard, Person } from "./schemas.ts";

export interface CardToIssue extends NewCard {
	membershipId: string;
}

export async function assertOwnPhoto(
	transaction: Transaction,
	membershipId: string,
	photoId: string,
): Promise<void> {
	const rowCount = await executeStatement(
		transaction,
		sql`select from photos where id = ${photoId} and membership_id = ${membershipId}`,
	);
	if (rowCount === 0) {
		const message = `Person ${membershipId} has no photo with id ${photoId}`;
		throw createValidationError({ field: "photoId", code: "photo_unavailable", message });
	}
}

/** The people then have no current card. Their revoked cards stay revoked. */
export async function retireRevokedCards(
	transaction: Transaction,
	membershipIds: string[],
): Promise<void> {
	await executeStatement(
		transaction,
		sql`
			update identity_records set is_current = false
			where membership_id = any (${membershipIds}) and is_current and status = 'revoked'`,
	);
}

/**
 * Inserts validated `cards` for locked people. Each takes the number that the person's proposal
 * reserves or a generated one, and the accreditations and notes of the person's previous card.
 */
export async function insertCards(
	transaction: Transaction,
	caller: MemberCaller,
	cards: CardToIssue[],
): Promise<void> {
	const { organisationId } = caller;
	const membershipIds = cards.map((card) => card.membershipId);
	const cardNumbers = await generateCardNumbers(transaction, organisationId, cards.length);
	const rows = cards.map((card, index) => ({ ...card, generatedNumber: cardNumbers[index] }));

	await retireRevokedCards(transaction, membershipIds);
	await executeStatement(
		transaction,
		sql`
			with new_cards as materialized (
				select gen_random_uuid() as id, card.*, previous.id as previous_id,
					previous.compliance_notes, reserved.card_number as reserved_number
				from jsonb_to_recordset(${JSON.stringify(rows)}) as card (
					"membershipId" uuid, "photoId" uuid, "employmentType" text, "roleId" uuid,
					"siteId" uuid, "expiresOn" date, "generatedNumber" text)
				left join lateral (
					select id, compliance_notes from identity_records
					where membership_id = card."membershipId" order by created_at desc limit 1
				) as previous on true
				left join card_proposals reserved on reserved.membership_id = card."membershipId"
					and not exists (
						select from identity_records
						where org_id = ${organisationId} and card_number = reserved.card_number)
			), inserted_cards as (
				insert into identity_records (id, org_id, membership_id, photo_id, employment_type,
					role_id, site_id, expires_on, card_number, compliance_notes)
				select id, ${organisationId}, "membershipId", "photoId", "employmentType", "roleId",
					"siteId", "expiresOn", coalesce(reserved_number, "generatedNumber"), compliance_notes
				from new_cards
			)
			insert into accreditations (org_id, identity_id, name, issuer, number, expires_on, notes)
			select a.org_id, c.id, a.name, a.issuer, a.number, a.expires_on, a.notes
			from new_cards c join accreditations a on a.identity_id = c.previous_id`,
	);
	await deleteProposals(transaction, membershipIds);
	await recordAuditEntries(
		transaction,
		caller,
		membershipIds.map((id) => ({ action: "card.issue", target: { type: "person", id } })),
	);
}

/** Validates `card` and inserts it for the locked person `membershipId`. */
export async function insertValidatedCard(
	transaction: Transaction,
	caller: MemberCaller,
	membershipId: string,
	card: NewCard,
): Promise<void> {
	await assertValidCardFields(transaction, caller.organisationId, card);
	await assertOwnPhoto(transaction, membershipId, card.photoId);
	await insertCards(transaction, caller, [{ ...card, membershipId }]);
}

/** Issues a first card, or a new one that replaces a revoked card. */
export async function issueCard(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	card: NewCard,
): Promise<Person> {
	const person = await lockApprovedPerson(transaction, caller, id);
	if (person.card && person.card.status !== "revoked") {
		throw new ApiError("card_already_issued", `Person ${id} has a ${person.card.status} card`);
	}
	await insertValidatedCard(transaction, caller, id, card);
	return getPerson(transaction, caller, id);
}
