import { createHash, randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow, queryRow } from "../database/query.ts";
import { runOwnerTransaction, type Transaction } from "../database/transaction.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { signAccessToken } from "./access-token.ts";
import type { SessionTokens, SignInRequest } from "./schemas.ts";

const SESSION_EXPIRY = sql`get_current_time() + interval '30 days'`;

interface Session {
	sessionId: string;
	userId: string;
}

interface StoredSession extends Session {
	organisationId: string | null;
	currentHash: Buffer;
	previousHash: Buffer | null;
}

function generateSecret(): string {
	return randomBytes(32).toString("base64url");
}

function hashSecret(secret: string): Buffer {
	return createHash("sha256").update(secret).digest();
}

function getTokenFamily(refreshToken: string): string {
	return refreshToken.split(".")[0] ?? "";
}

/**
 * Extends the session and selects its organisation: the first of `preferredIds` in which the user
 * has a membership, or else that of their oldest membership in the most usable state.
 */
async function extendSession(
	transaction: Transaction,
	{ sessionId, userId }: Session,
	preferredIds: (string | null | undefined)[],
): Promise<string | null> {
	const { orgId } = await queryRow<{ orgId: string | null }>(
		transaction,
		sql`
			update sessions
			set last_used_at = get_current_time(), expires_at = ${SESSION_EXPIRY}, org_id = (
				select org_id from memberships where user_id = ${userId}
				order by array_position(${preferredIds}::uuid[], org_id),
					array_position(array['approved', 'pending'], state), created_at, id
				limit 1)
			where id = ${sessionId}
			returning org_id`,
	);
	return orgId;
}

/** Starts a session for an address whose owner has proved it, and creates a missing profile. */
export function startSession(
	dependencies: Dependencies,
	{ email, language, deviceName, devicePublicKey }: SignInRequest,
): Promise<SessionTokens> {
	const family = generateSecret();
	const refreshToken = `${family}.${generateSecret()}`;
	const publicKeyBytes = devicePublicKey && Buffer.from(devicePublicKey, "base64url");

	return runOwnerTransaction(dependencies, async (transaction) => {
		const session = await queryRow<Session>(
			transaction,
			sql`
				with profile as (
					insert into profiles as p (email, language) values (${email}, ${language ?? "en"})
					on conflict (email) do update set language = coalesce(${language}, p.language)
					returning user_id
				)
				insert into sessions (user_id, device_name, device_public_key, expires_at)
				select user_id, ${deviceName || null}, ${publicKeyBytes}, ${SESSION_EXPIRY} from profile
				returning id as session_id, user_id`,
		);
		await executeStatement(
			transaction,
			sql`
				insert into refresh_tokens (session_id, family_hash, current_hash)
				values (${session.sessionId}, ${hashSecret(family)}, ${hashSecret(refreshToken)})`,
		);
		const organisationId = await extendSession(transaction, session, []);
		const accessToken = signAccessToken({ ...session, organisationId }, dependencies);
		return { accessToken, refreshToken, organisationId };
	});
}

function lockActiveSession(
	transaction: Transaction,
	refreshToken: string,
): Promise<StoredSession | null> {
	return queryOptionalRow(
		transaction,
		sql`
			select t.session_id, t.current_hash, t.previous_hash, s.user_id, s.org_id as organisation_id
			from refresh_tokens t join sessions s on s.id = t.session_id
			where t.family_hash = ${hashSecret(getTokenFamily(refreshToken))}
				and s.revoked_at is null and s.expires_at > get_current_time()
			for update`,
	);
}

/**
 * Returns `refreshToken`'s active session if the token is its current or previous one. Any other
 * token of the family shows that two devices hold the session, which is then revoked.
 */
async function authenticateRefreshToken(
	transaction: Transaction,
	refreshToken: string,
): Promise<StoredSession | null> {
	const session = await lockActiveSession(transaction, refreshToken);
	if (!session) return null;
	const tokenHash = hashSecret(refreshToken);
	if (session.currentHash.equals(tokenHash) || session.previousHash?.equals(tokenHash)) {
		return session;
	}
	await executeStatement(
		transaction,
		sql`select revoke_sessions(${session.userId}, ${[session.sessionId]})`,
	);
	return null;
}

/** `refreshToken` stays usable until its successor is used, so a lost reply signs nobody out. */
export async function refreshSession(
	dependencies: Dependencies,
	refreshToken: string,
	requestedOrganisationId?: string,
): Promise<SessionTokens> {
	const tokens = await runOwnerTransaction(dependencies, async (transaction) => {
		const session = await authenticateRefreshToken(transaction, refreshToken);
		if (!session) return null;

		const successor = `${getTokenFamily(refreshToken)}.${generateSecret()}`;
		await executeStatement(
			transaction,
			sql`
				update refresh_tokens
				set current_hash = ${hashSecret(successor)}, previous_hash = ${hashSecret(refreshToken)}
				where session_id = ${session.sessionId}`,
		);
		const preferredIds = [requestedOrganisationId, session.organisationId];
		const organisationId = await extendSession(transaction, session, preferredIds);
		const accessToken = signAccessToken({ ...session, organisationId }, dependencies);
		return { accessToken, refreshToken: successor, organisationId };
	});
	// Thrown after the commit, which a revocation needs.
	if (!tokens) throw new ApiError("unauthenticated", "refreshToken is invalid, expired or revoked");
	return tokens;
}

/** Leaves card versions unchanged: the device that signs out erases its own QR tokens. */
export function endSession(dependencies: Dependencies, refreshToken: string): Promise<void> {
	return runOwnerTransaction(dependencies, async (transaction) => {
		const session = await authenticateRefreshToken(transaction, refreshToken);
		if (!session) return;
		await executeStatement(
			transaction,
			sql`update sessions set revoked_at = get_current_time() where id = ${session.sessionId}`,
		);
	});
}
