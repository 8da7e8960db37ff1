import type { RevocationList, RevocationListEntry } from "@/api/generated/types.gen";
import type { VerifierSnapshot } from "@/domain/offlineVerification";

export type StoredSnapshot = Omit<VerifierSnapshot, "revocationList"> & {
	revocationList: RevocationListEntry[];
};

/** Applies the changes in `list` to `previous`, and drops the entries that are past `keepUntil`. */
export function mergeRevocationList(
	organisationId: string,
	previous: StoredSnapshot | null,
	{ serverTime, offlineHours, publicKeys, entries }: RevocationList,
): StoredSnapshot {
	const synchronisedAtMs = Date.parse(serverTime);
	const entriesByCardId = new Map(
		[...(previous?.revocationList ?? []), ...entries].map((entry) => [entry.cardId, entry]),
	);
	const revocationList = [...entriesByCardId.values()].filter(
		({ keepUntil }) => Date.parse(keepUntil) > synchronisedAtMs,
	);
	return { organisationId, offlineHours, publicKeys, revocationList, synchronisedAtMs };
}
