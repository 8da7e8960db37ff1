import { useApiClient } from "@/api/ApiClientContext";
import { listSites } from "@/api/generated/sdk.gen";
import type { Site } from "@/api/generated/types.gen";
import { useStoredData } from "./useStoredData";

/** Null until this phone has loaded them once. */
export function useSites(): Site[] | null {
	const client = useApiClient();
	return useStoredData<Site[]>(
		"sites",
		async (_previous, signal) => (await listSites({ client, signal })).data.items,
	).data;
}
