import { addMinutes, subMinutes } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow } from "../database/query.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { getSecondsUntil } from "../rate-limits/rate-limit.ts";
import { createKeyedHash } from "./keyed-hash.ts";

const MAX_FAILURES = 5;
/** Both the window in which failures count and the duration of the lock. */
const LOCKOUT_MINUTES = 15;

/**
 * Records an attempt in one statement and returns how many the window holds, or null if sign-in
 * is locked. A row with MAX_FAILURES attempts is a lock until its expires_at.
 */
async function reserveAttempt(
	{ ownerPool, clock }: Dependencies,
	emailHash: Buffer,
): Promise<number | null> {
	const now = clock.now();
	const row = await queryOptionalRow<{ attemptCount: number }>(
		ownerPool,
		sql`
			insert into sign_in_attempts as a (email_hash, attempt_times, expires_at)
			values (${emailHash}, ${[now]}, ${addMinutes(now, LOCKOUT_MINUTES)})
			on conflict (email_hash) do update set
				attempt_times = excluded.attempt_times || array(
					select attempt_time from unnest(a.attempt_times) as attempt_time
					where attempt_time > ${subMinutes(now, LOCKOUT_MINUTES)}),
				expires_at = excluded.expires_at
			where cardinality(a.attempt_times) < ${MAX_FAILURES} or a.expires_at <= ${now}
			returning cardinality(attempt_times) as attempt_count`,
	);
	return row?.attemptCount ?? null;
}

async function getLockSeconds(
	{ ownerPool, clock }: Dependencies,
	emailHash: Buffer,
): Promise<number> {
	const row = await queryOptionalRow<{ expiresAt: string }>(
		ownerPool,
		sql`select expires_at from sign_in_attempts where email_hash = ${emailHash}`,
	);
	return getSecondsUntil(row?.expiresAt ?? clock.now(), clock.now());
}

/**
 * Counts an attempt as a failure before `checkCredentials` runs, so that concurrent attempts
 * cannot exceed the limit, and clears the count if it resolves to true.
 */
export async function runSignInAttempt(
	dependencies: Dependencies,
	email: string,
	checkCredentials: () => Promise<boolean>,
): Promise<void> {
	const emailHash = createKeyedHash(dependencies.authKey, "sign-in-attempts", email);
	const attemptCount = await reserveAttempt(dependencies, emailHash);
	if (attemptCount === null) {
		throw new ApiError("sign_in_locked", `Sign-in is locked after ${MAX_FAILURES} failures`, {
			retryAfterSeconds: await getLockSeconds(dependencies, emailHash),
		});
	}
	if (!(await checkCredentials())) {
		// The failure that starts the lock reports its duration.
		throw new ApiError("invalid_credentials", "The e-mail address, password or code is wrong", {
			retryAfterSeconds: attemptCount === MAX_FAILURES ? LOCKOUT_MINUTES * 60 : undefined,
		});
	}
	await executeStatement(
		dependencies.ownerPool,
		sql`delete from sign_in_attempts where email_hash = ${emailHash}`,
	);
}
