import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Dependencies } from "../dependencies.ts";
import type { Language } from "../http/fields.ts";
import { listOwnMemberships } from "../memberships/queries.ts";
import { listPublicKeys } from "../qr-token/signing-keys.ts";
import type { DeviceSession, Me } from "./schemas.ts";

type Profile = Pick<Me, "userId" | "email" | "language" | "hasPassword">;

export function getOwnProfile(transaction: Transaction): Promise<Profile> {
	return queryRow(
		transaction,
		sql`select user_id, email, language, has_password() from profiles where user_id = get_user_id()`,
	);
}

export async function getMe(
	transaction: Transaction,
	{ clock, config }: Dependencies,
): Promise<Me> {
	return {
		...(await getOwnProfile(transaction)),
		memberships: await listOwnMemberships(transaction),
		publicKeys: listPublicKeys(config.signingKeys),
		serverTime: clock.now().toISOString(),
	};
}

export async function updateLanguage(transaction: Transaction, language: Language): Promise<void> {
	await executeStatement(
		transaction,
		sql`update profiles set language = ${language} where user_id = get_user_id()`,
	);
}

export async function setPasswordHash(
	transaction: Transaction,
	passwordHash: string,
	currentSessionId: string,
): Promise<void> {
	await executeStatement(
		transaction,
		sql`select set_password(${passwordHash}, ${currentSessionId})`,
	);
}

export function listOwnSessions(
	transaction: Transaction,
	currentSessionId: string,
): Promise<DeviceSession[]> {
	return queryRows(
		transaction,
		sql`
			select id, device_name, created_at, last_used_at, id = ${currentSessionId} as is_current
			from sessions
			where user_id = get_user_id() and revoked_at is null and expires_at > get_current_time()
			order by is_current desc, last_used_at desc, id`,
	);
}

/** Does nothing unless `sessionId` is an active session of the caller. */
export async function revokeOwnSession(transaction: Transaction, sessionId: string): Promise<void> {
	await executeStatement(transaction, sql`select revoke_own_session(${sessionId})`);
}
