import type { AccessClaims } from "../auth/access-token.ts";
import type { CallerRow } from "../auth/authorisation.ts";
import type { CardStatus } from "../cards/schemas.ts";
import { type Database, queryRows } from "../database/query.ts";

export interface SubscriptionState extends CallerRow {
	/** Null without a card, as are the fields below. */
	cardId: string | null;
	version: number;
	status: CardStatus;
	siteId: string;
	roleId: string;
}

/** Returns the states in the order of `claimsList`; null for a revoked or expired session. */
export async function listSubscriptionStates(
	database: Database,
	claimsList: AccessClaims[],
	now: Date,
): Promise<(SubscriptionState | null)[]> {
	const rows = await queryRows<SubscriptionState & { position: number }>(database, {
		name: "list_subscription_states",
		text: `
			select position, membership_id, membership_state, app_role, card_id, version, status,
				site_id, role_id
			from list_subscription_states($1, $2, $3, $4)`,
		values: [
			claimsList.map((claims) => claims.userId),
			claimsList.map((claims) => claims.sessionId),
			claimsList.map((claims) => claims.organisationId),
			now,
		],
	});
	const rowsByIndex = new Map(rows.map((row) => [row.position - 1, row]));
	return claimsList.map((_claims, index) => rowsByIndex.get(index) ?? null);
}
