import { randomInt } from "node:crypto";
import sql from "sql-template-tag";
import { executeStatement, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";

const CARD_NUMBER_DIGITS = 6;
const SPARE_CANDIDATE_COUNT = 20;
const MAX_ATTEMPT_COUNT = 50;

/** Serialises the transactions that assign or reserve card numbers in one organisation. */
export async function lockCardNumbers(
	transaction: Transaction,
	organisationId: string,
): Promise<void> {
	await executeStatement(
		transaction,
		sql`select pg_advisory_xact_lock(hashtext('card_numbers'), hashtext(${organisationId}))`,
	);
}

/** Returns those of `cardNumbers` that are on a card or reserved for one. */
export async function getTakenCardNumbers(
	transaction: Transaction,
	organisationId: string,
	cardNumbers: string[],
): Promise<Set<string>> {
	const isListed = sql`org_id = ${organisationId} and card_number = any (${cardNumbers})`;
	const rows = await queryRows<{ cardNumber: string }>(
		transaction,
		sql`
			select card_number from identity_records where ${isListed}
			union all select card_number from card_proposals where ${isListed}
			union all select card_number from invitations where ${isListed}`,
	);
	return new Set(rows.map(({ cardNumber }) => cardNumber));
}

function createRandomCardNumber(): string {
	return String(randomInt(1, 10 ** CARD_NUMBER_DIGITS)).padStart(CARD_NUMBER_DIGITS, "0");
}

/** Returns `count` distinct numbers that are neither on a card nor reserved for one. */
export async function generateCardNumbers(
	transaction: Transaction,
	organisationId: string,
	count: number,
	createCandidate: () => string = createRandomCardNumber,
): Promise<string[]> {
	await lockCardNumbers(transaction, organisationId);
	const cardNumbers = new Set<string>();
	for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
		const candidates = Array.from({ length: count + SPARE_CANDIDATE_COUNT }, createCandidate);
		const takenNumbers = await getTakenCardNumbers(transaction, organisationId, candidates);
		for (const candidate of candidates) {
			if (!takenNumbers.has(candidate)) cardNumbers.add(candidate);
		}
		if (cardNumbers.size >= count) return [...cardNumbers].slice(0, count);
	}
	throw new Error(`Found ${cardNumbers.size} of ${count} free card numbers in ${organisationId}`);
}
