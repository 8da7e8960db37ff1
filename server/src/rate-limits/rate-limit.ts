import { addMilliseconds, differenceInSeconds } from "date-fns";
import sql from "sql-template-tag";
import { createKeyedHash } from "../auth/keyed-hash.ts";
import { executeStatement, queryRow } from "../database/query.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";

export interface RateLimit {
	name: string;
	maxRequests: number;
	/** The window starts with a subject's first request. */
	windowMs: number;
}

export function getSecondsUntil(instant: Date | string, now: Date): number {
	return Math.max(1, differenceInSeconds(instant, now, { roundingMethod: "ceil" }));
}

/**
 * Counts one request of `subject` (a user id, an e-mail or IP address) and throws rate_limited
 * past the limit. It commits by itself, so a request that fails afterwards still counts.
 */
export async function consumeRateLimit(
	{ ownerPool, authKey, clock }: Dependencies,
	{ name, maxRequests, windowMs }: RateLimit,
	subject: string,
): Promise<void> {
	const now = clock.now();
	const { requestCount, expiresAt } = await queryRow<{ requestCount: number; expiresAt: string }>(
		ownerPool,
		sql`
			insert into rate_limits as r (key_hash, request_count, expires_at)
			values (${createKeyedHash(authKey, name, subject)}, 1, ${addMilliseconds(now, windowMs)})
			on conflict (key_hash) do update set
				request_count = case when r.expires_at > ${now} then r.request_count + 1 else 1 end,
				expires_at = case when r.expires_at > ${now} then r.expires_at else excluded.expires_at end
			returning request_count, expires_at`,
	);
	if (requestCount > maxRequests) {
		throw new ApiError("rate_limited", `The limit ${name} allows ${maxRequests} requests`, {
			retryAfterSeconds: getSecondsUntil(expiresAt, now),
		});
	}
}

/** Reverses one consumeRateLimit, for a limit that counts only some outcomes. */
export async function refundRateLimit(
	{ ownerPool, authKey }: Dependencies,
	{ name }: RateLimit,
	subject: string,
): Promise<void> {
	await executeStatement(
		ownerPool,
		sql`
			update rate_limits set request_count = request_count - 1
			where key_hash = ${createKeyedHash(authKey, name, subject)} and request_count > 0`,
	);
}
