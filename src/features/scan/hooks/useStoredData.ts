import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "@/services/ServicesContext";
import { useMembership } from "@/stores/AccountContext";
import { createMembershipFile } from "@/stores/membershipFiles";
import { useSynchronisation } from "./useSynchronisation";

const FORMAT_VERSION = 1;

export type StoredData<Data> = {
	/** Null until it has been read from the file or fetched. */
	data: Data | null;
	/** The current data, once the file has been read. */
	readData(): Promise<Data | null>;
};

/** Server data that is kept in an encrypted file of the membership, so that it works offline. */
export function useStoredData<Data>(
	name: string,
	fetchData: (previousData: Data | null, signal: AbortSignal) => Promise<Data>,
	intervalMs?: number,
): StoredData<Data> {
	const queryClient = useQueryClient();
	const file = createMembershipFile<Data>(useServices(), useMembership().id, name, FORMAT_VERSION);
	const fileQuery = queryOptions({
		queryKey: ["storedData", name],
		// An unreadable file counts as absent: the next synchronisation replaces it.
		queryFn: () => file.read().catch(() => null),
		staleTime: "static",
	});
	const { data = null } = useQuery(fileQuery);
	const readData = () => queryClient.ensureQueryData(fileQuery);

	useSynchronisation(
		name,
		async (signal) => {
			const fetchedData = await fetchData(await readData(), signal);
			queryClient.setQueryData<Data>(["storedData", name], fetchedData);
			await file.write(fetchedData);
		},
		intervalMs,
	);

	return { data, readData };
}
