import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import sql from "sql-template-tag";
import { queryOptionalRow } from "../database/query.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { runSignInAttempt } from "./lockout.ts";

// Argon2 shares libuv's four threads with the Ed25519 check of POST /verify.
const MAX_CONCURRENT_HASHES = 2;
const MAX_QUEUED_HASHES = 200;
const FULL_QUEUE_RETRY_SECONDS = 5;

const limitHashing = pLimit(MAX_CONCURRENT_HASHES);
let decoyHash: Promise<string> | undefined;

/** Argon2id with the library's defaults: 19 MiB, 2 passes. */
export function hashPassword(password: string): Promise<string> {
	return limitHashing(() => hash(password.normalize("NFKC")));
}

/** A null `passwordHash` costs one verification too, so that timing reveals no account. */
async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
	decoyHash ??= hashPassword(randomUUID());
	const comparedHash = passwordHash ?? (await decoyHash);
	return limitHashing(() => verify(comparedHash, password.normalize("NFKC")));
}

/** Throws invalid_credentials or sign_in_locked unless `password` is that of `email`'s profile. */
export async function assertPassword(
	dependencies: Dependencies,
	email: string,
	password: string,
): Promise<void> {
	// Before the attempt is reserved, so that an overloaded server locks nobody out.
	if (limitHashing.pendingCount >= MAX_QUEUED_HASHES) {
		throw new ApiError("service_unavailable", "The password hashing queue is full", {
			retryAfterSeconds: FULL_QUEUE_RETRY_SECONDS,
		});
	}
	await runSignInAttempt(dependencies, email, async () => {
		const profile = await queryOptionalRow<{ passwordHash: string | null }>(
			dependencies.ownerPool,
			sql`select password_hash from profiles where email = ${email}`,
		);
		return verifyPassword(profile?.passwordHash ?? null, password);
	});
}
