import type { AccessClaims } from "../auth/access-token.ts";
import { assertAccess, type CallerRow } from "../auth/authorisation.ts";
import type { Card } from "../cards/schemas.ts";
import { type Database, queryOptionalRow } from "../database/query.ts";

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

/** Authorises the caller as a holder and reads their card, in one call. */
export async function getQrTokenFields(
	database: Database,
	claims: AccessClaims,
	now: Date,
): Promise<QrTokenFields> {
	const row = await queryOptionalRow<QrTokenFields>(database, {
		name: "find_qr_token_fields",
		text: `
			select membership_id, membership_state, app_role, card_id, version, full_name, card_number,
				display_status, card_expires_at, offline_hours, device_public_key
			from find_qr_token_fields($1, $2, $3, $4)`,
		values: [claims.userId, claims.sessionId, claims.organisationId, now],
	});
	assertAccess(row, "holder");
	return row;
}
