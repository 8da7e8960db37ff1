import type { AccessClaims } from "../auth/access-token.ts";
import { assertAccess, type CallerRow } from "../auth/authorisation.ts";
import { createBatchedQuery } from "../database/batch.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { type QrTokenVerification, verifyQrToken } from "../qr-token/qr-token.ts";
import type { Verification, VerifyRequest } from "./schemas.ts";

const ERROR_DETAILS = {
	scan_already_recorded: "A scan with this scanId is already recorded",
	scan_site_unknown: "siteId is not a site of the caller's organisation",
};

interface VerifyCardRow extends CallerRow {
	outcome:
		| Pick<Verification, "reason" | "card" | "missingAccreditations">
		| { error: keyof typeof ERROR_DETAILS };
}

/** An element of the `scans` parameter of the database function verify_cards(). */
interface CheckedScan extends AccessClaims, Omit<VerifyRequest, "token"> {
	checkedAt: string;
	tokenReason: QrTokenVerification["reason"];
	cardId: string | undefined;
	tokenVersion: number | undefined;
}

const verifyCard = createBatchedQuery<CheckedScan, VerifyCardRow>(
	"verify_cards",
	"select index, membership_id, membership_state, app_role, outcome from verify_cards($1)",
);

/** Checks the token here and the card in one database call, which also authorises and logs. */
export async function verifyScan(
	{ requestPool, clock, config, metrics }: Dependencies,
	{ userId, sessionId, organisationId }: AccessClaims,
	{ scanId, token, siteId }: VerifyRequest,
): Promise<Verification> {
	const now = clock.now();
	const checkedAt = now.toISOString();
	const { reason: tokenReason, payload } = await verifyQrToken(token, {
		keys: config.signingKeys,
		organisationId: organisationId ?? "",
		now,
	});
	const row = await verifyCard(requestPool, {
		userId,
		sessionId,
		organisationId,
		checkedAt,
		scanId,
		siteId,
		tokenReason,
		cardId: payload?.cardId,
		tokenVersion: payload?.version,
	});
	assertAccess(row, "verifier");

	const { outcome } = row;
	if ("error" in outcome) throw new ApiError(outcome.error, ERROR_DETAILS[outcome.error]);
	metrics.scanCount.inc({ result: outcome.reason ?? "valid" });
	return { result: outcome.reason ? "invalid" : "valid", checkedAt, ...outcome };
}
