import type { AccessClaims } from "../auth/access-token.ts";
import { assertAccess, type CallerRow } from "../auth/authorisation.ts";
import type { Card } from "../cards/schemas.ts";
import { createBatchedQuery } from "../database/batch.ts";
import type { Database } from "../database/query.ts";

export interface QrTokenFields extends CallerRow {
	/** Null without a card, as are the card's other fields. */
	displayStatus: Card["displayStatus"] | null;
	cardId: string;
	version: number;
	fullName: string;
	cardNumber: string;
	cardExpiresAt: string;
	offlineHours: number;
	devicePublicKey: Buffer | null;
}

const findQrTokenFields = createBatchedQuery<AccessClaims & { now: Date }, QrTokenFields>(
	"find_qr_token_fields",
	`
		select index, membership_id, membership_state, app_role, card_id, version, full_name,
			card_number, display_status, card_expires_at, offline_hours, device_public_key
		from json_to_recordset($1) as claims (
			index int, "userId" uuid, "sessionId" uuid, "organisationId" uuid, now timestamptz)
		cross join find_qr_token_fields("userId", "sessionId", "organisationId", now)`,
);

/** Authorises the caller as a holder and reads their card, in one call. */
export async function getQrTokenFields(
	database: Database,
	claims: AccessClaims,
	now: Date,
): Promise<QrTokenFields> {
	const row = await findQrTokenFields(database, { ...claims, now });
	assertAccess(row, "holder");
	return row;
}
