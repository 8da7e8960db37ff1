import sql from "sql-template-tag";
import { queryRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Language } from "../http/fields.ts";

export async function getCallerLanguage(transaction: Transaction): Promise<Language> {
	const { language } = await queryRow<{ language: Language }>(
		transaction,
		sql`select language from profiles where user_id = get_user_id()`,
	);
	return language;
}
