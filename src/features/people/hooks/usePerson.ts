import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { useApiClient } from "@/api/ApiClientContext";
import { getPersonOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { GetPersonResponse, Person } from "@/api/generated/types.gen";

export function usePerson(membershipId: string): UseQueryResult<GetPersonResponse> {
	const client = useApiClient();
	return useQuery({ ...getPersonOptions({ client, path: { id: membershipId } }), staleTime: 0 });
}

/** Returns a function that shows a write's response without waiting for a refetch. */
export function useStorePerson(): (person: Person) => void {
	const client = useApiClient();
	const queryClient = useQueryClient();
	return (person) => {
		queryClient.setQueryData(getPersonOptions({ client, path: { id: person.id } }).queryKey, {
			person,
		});
	};
}
