import sql from "sql-template-tag";
import { type Database, executeStatement, queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Language } from "../http/fields.ts";
import type { LocalisedMailContent } from "./mailer.ts";

export interface OutboxMessage {
	id: string;
	recipient: string;
	content: LocalisedMailContent;
	language: Language;
	attemptCount: number;
	createdAt: string;
}

export interface DeliveryOutcome {
	id: string;
	/** Null if the message is delivered or discarded. */
	retryDelayMs: number | null;
}

export function listDueMessages(transaction: Transaction, limit: number): Promise<OutboxMessage[]> {
	return queryRows(
		transaction,
		sql`
			select m.id, m.recipient, m.content, m.attempt_count, m.created_at,
				coalesce(p.language, m.fallback_language) as language
			from outbox_messages m left join profiles p on p.email = m.recipient
			where m.next_attempt_at <= get_current_time()
			order by m.next_attempt_at, m.id limit ${limit}`,
	);
}

export async function saveDeliveryOutcomes(
	transaction: Transaction,
	outcomes: DeliveryOutcome[],
): Promise<void> {
	await executeStatement(
		transaction,
		sql`
			with outcomes as (
				select id, "retryDelayMs" * interval '1 millisecond' as retry_delay
				from jsonb_to_recordset(${JSON.stringify(outcomes)}) as outcome (id bigint, "retryDelayMs" int)
			), finished as (
				delete from outbox_messages m using outcomes o where m.id = o.id and o.retry_delay is null
			)
			update outbox_messages m
			set attempt_count = attempt_count + 1, next_attempt_at = get_current_time() + o.retry_delay
			from outcomes o where m.id = o.id and o.retry_delay is not null`,
	);
}

/** The number of undelivered messages. `database` must be the owner's. */
export async function getOutboxDepth(database: Database): Promise<number> {
	const statement = sql`select count(*)::int as depth from outbox_messages`;
	return (await queryRow<{ depth: number }>(database, statement)).depth;
}
