import type { AccessClaims } from "../auth/access-token.ts";
import { assertAccess, type CallerRow } from "../auth/authorisation.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { verifyQrToken } from "../qr-token/qr-token.ts";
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

const VERIFY_CARD = `
	select membership_id as "membershipId", membership_state as "membershipState",
		app_role as "appRole", outcome
	from verify_card($1, $2, $3, $4, $5, $6, $7, $8, $9)`;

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
	const { rows } = await requestPool.query<VerifyCardRow>({
		name: "verify_card",
		text: VERIFY_CARD,
		values: [
			userId,
			sessionId,
			organisationId,
			checkedAt,
			scanId,
			siteId,
			tokenReason,
			payload?.cardId,
			payload?.version,
		],
	});
	const row = rows[0] ?? null;
	assertAccess(row, "verifier");

	const { outcome } = row;
	if ("error" in outcome) throw new ApiError(outcome.error, ERROR_DETAILS[outcome.error]);
	metrics.scanCount.inc({ result: outcome.reason ?? "valid" });
	return { result: outcome.reason ? "invalid" : "valid", checkedAt, ...outcome };
}
