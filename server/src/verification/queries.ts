import sql from "sql-template-tag";
import { queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { RecheckedScan } from "./offline-scans.ts";
import type { RevocationEntry } from "./schemas.ts";

/** The longest offline window, and an hour for clock skew. */
const REVOCATION_LIFETIME = "169 hours";

/**
 * A change carries the time at which its transaction began, on another instance's clock, so it can
 * commit after a response with a later serverTime. Each response repeats this much of the last.
 */
const SYNCHRONISATION_OVERLAP = "5 minutes";

/** The latest change of each card that changed since `since`, or within the list's lifetime. */
export function listRevocationEntries(
	transaction: Transaction,
	organisationId: string,
	since: string | undefined,
): Promise<RevocationEntry[]> {
	return queryRows(
		transaction,
		sql`
			select distinct on (card_id) card_id, version, status,
				changed_at + ${REVOCATION_LIFETIME}::interval as keep_until
			from card_changes
			where org_id = ${organisationId} and changed_at > greatest(
				get_current_time() - ${REVOCATION_LIFETIME}::interval,
				${since}::timestamptz - ${SYNCHRONISATION_OVERLAP}::interval)
			order by card_id, version desc`,
	);
}

export async function findScanPhoto(
	transaction: Transaction,
	scanId: string,
): Promise<Buffer | null> {
	const { jpeg } = await queryRow<{ jpeg: Buffer | null }>(
		transaction,
		sql`select get_scan_photo(${scanId}) as jpeg`,
	);
	return jpeg;
}

/** Returns false unless the caller is or was a verifier of `organisationId`. */
export async function recordOfflineScans(
	transaction: Transaction,
	organisationId: string,
	scans: RecheckedScan[],
	uploadTime: Date,
): Promise<boolean> {
	const { isRecorded } = await queryRow<{ isRecorded: boolean }>(
		transaction,
		sql`
			select record_offline_scans(
				${organisationId}, ${JSON.stringify(scans)}, ${uploadTime.toISOString()}
			) as is_recorded`,
	);
	return isRecorded;
}
