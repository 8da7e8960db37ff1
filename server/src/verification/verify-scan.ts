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

interface CheckedScan extends AccessClaims, Omit<VerifyRequest, "token"> {
	checkedAt: string;
	tokenReason: QrTokenVerification["reason"];
	cardId: string | undefined;
	version: number | undefined;
}

// In scanId order, so that two batches which repeat each other's scanIds cannot deadlock.
const verifyCard = createBatchedQuery<CheckedScan, VerifyCardRow>(
	"verify_card",
	`
		select index, membership_id, membership_state, app_role, outcome
		from (
			select * from json_to_recordset($1) as scan (
				index int, "userId" uuid, "sessionId" uuid, "organisationId" uuid,
				"checkedAt" timestamptz, "scanId" uuid, "siteId" uuid, "tokenReason" text,
				"cardId" uuid, version bigint)
			order by "scanId"
		) as scan
		cross join verify_card("userId", "sessionId", "organisationId", "checkedAt", "scanId",
			"siteId", "tokenReason", "cardId", version)`,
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
		version: payload?.version,
	});
	assertAccess(row, "verifier");

	const { outcome } = row;
	if ("error" in outcome) throw new ApiError(outcome.error, ERROR_DETAILS[outcome.error]);
	metrics.scanCount.inc({ result: outcome.reason ?? "valid" });
	return { result: outcome.reason ? "invalid" : "valid", checkedAt, ...outcome };
}
