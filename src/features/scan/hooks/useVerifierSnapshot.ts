import { useApiClient } from "@/api/ApiClientContext";
import { getRevocationList } from "@/api/generated/sdk.gen";
import { useMembership } from "@/stores/AccountContext";
import { mergeRevocationList, type StoredSnapshot } from "../mergeRevocationList";
import { type StoredData, useStoredData } from "./useStoredData";

/** The revocation list and the keys with which this phone checks a card by itself. */
export function useVerifierSnapshot(intervalMs?: number): StoredData<StoredSnapshot> {
	const client = useApiClient();
	const { organisationId } = useMembership();

	return useStoredData<StoredSnapshot>(
		"revocationList",
		async (previous, signal) => {
			const since = previous ? new Date(previous.synchronisedAtMs).toISOString() : undefined;
			const { data } = await getRevocationList({ client, signal, query: { since } });
			return mergeRevocationList(organisationId, previous, data);
		},
		intervalMs,
	);
}
