import sql from "sql-template-tag";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Language } from "../http/fields.ts";
import type { LocalisedMailContent } from "./mailer.ts";

export interface QueuedMail {
	recipient: string;
	content: LocalisedMailContent;
	/** For a recipient without a profile. English by default. */
	fallbackLanguage?: Language;
	/** The message is discarded if this invitation is cancelled or accepted first. */
	invitationId?: string;
}

/** Adds `messages` to the outbox. They are delivered only if `transaction` commits. */
export async function queueMail(
	transaction: Transaction,
	organisationId: string,
	messages: QueuedMail[],
): Promise<void> {
	await executeStatement(
		transaction,
		sql`
			insert into outbox_messages (org_id, recipient, content, fallback_language, invitation_id)
			select ${organisationId}, recipient, content, coalesce("fallbackLanguage", 'en'),
				"invitationId"
			from jsonb_to_recordset(${JSON.stringify(messages)})
				as message (recipient text, content jsonb, "fallbackLanguage" text, "invitationId" uuid)`,
	);
}
