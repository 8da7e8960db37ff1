import { z } from "zod";
import { type Database, queryOptionalRow } from "../database/query.ts";
import { runInTransaction, type TransactionBody } from "../database/transaction.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import type { AccessClaims } from "./access-token.ts";

export const appRoleSchema = z.enum(["holder", "verifier", "admin"]).meta({ id: "AppRole" });
export type AppRole = z.infer<typeof appRoleSchema>;

export const membershipStateSchema = z
	.enum(["pending", "approved", "rejected", "removed"])
	.meta({ id: "MembershipState" });
type MembershipState = z.infer<typeof membershipStateSchema>;

/** The lowest appRole of an approved membership that may call a route. */
export type MemberAccess = AppRole;
/** "user" admits any active session, with or without a membership. */
export type Access = MemberAccess | "user";

const PERMITTED_APP_ROLES: Record<MemberAccess, AppRole[]> = {
	holder: ["holder", "verifier", "admin"],
	verifier: ["verifier", "admin"],
	admin: ["admin"],
};

/** A row of the database function find_caller(). */
export interface CallerRow {
	membershipId: string | null;
	membershipState: MembershipState | null;
	appRole: AppRole | null;
}

type UserCaller = AccessClaims & CallerRow;

export interface MemberCaller extends UserCaller {
	organisationId: string;
	membershipId: string;
	membershipState: "approved";
	appRole: AppRole;
}

export type CallerFor<A extends Access> = A extends "user" ? UserCaller : MemberCaller;

/** Throws the 401 or 403 that `row` calls for. A null row is a revoked or expired session. */
export function assertAccess(row: CallerRow | null, access: Access): asserts row is CallerRow {
	if (row === null) throw new ApiError("unauthenticated", "The session is revoked or expired");
	if (access === "user") return;
	if (row.membershipState !== "approved" || row.appRole === null) {
		const state = row.membershipState ?? "absent";
		throw new ApiError("membership_not_approved", `The membership is ${state}, not approved`);
	}
	if (!PERMITTED_APP_ROLES[access].includes(row.appRole)) {
		throw new ApiError("forbidden", `The route requires appRole ${access}, got ${row.appRole}`);
	}
}

async function beginRequest(
	database: Database,
	claims: AccessClaims,
	access: Access,
	now: Date,
): Promise<CallerRow> {
	const row = await queryOptionalRow<CallerRow>(database, {
		name: "begin_request",
		text: "select membership_id, membership_state, app_role from begin_request($1, $2, $3, $4)",
		values: [claims.userId, claims.sessionId, claims.organisationId, now],
	});
	assertAccess(row, access);
	return row;
}

export async function authoriseCaller<A extends Access>(
	{ requestPool, clock }: Dependencies,
	claims: AccessClaims,
	access: A,
): Promise<CallerFor<A>> {
	const row = await beginRequest(requestPool, claims, access, clock.now());
	return { ...claims, ...row } as CallerFor<A>;
}

/** Checks `access` again, because the transaction may start long after the request did. */
export function runAuthorisedTransaction<Result>(
	{ requestPool, clock }: Dependencies,
	claims: AccessClaims,
	access: Access,
	body: TransactionBody<Result>,
): Promise<Result> {
	return runInTransaction(requestPool, async (transaction) => {
		await beginRequest(transaction, claims, access, clock.now());
		return body(transaction);
	});
}
