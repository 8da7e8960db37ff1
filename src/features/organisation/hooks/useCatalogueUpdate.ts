import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { useApiClient } from "@/api/ApiClientContext";
import type { CatalogueChanges, Role } from "@/api/generated";
import { listRolesQueryKey, listSitesQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { updateRole, updateSite } from "@/api/generated/sdk.gen";
import type { CatalogueType } from "@/components/catalogue/AddEntrySheet";

/** What a site and a role have in common. */
export type CatalogueEntry = Role;

/** Returns a function that shows a saved entry at once, without waiting for the list's refetch. */
export function useCatalogueCache(type: CatalogueType): (savedEntry: CatalogueEntry) => void {
	const client = useApiClient();
	const queryClient = useQueryClient();
	const queryKey = type === "site" ? listSitesQueryKey({ client }) : listRolesQueryKey({ client });
	return (savedEntry) =>
		queryClient.setQueryData<{ items: CatalogueEntry[] }>(
			queryKey,
			(list) =>
				list && {
					items: list.items.map((entry) => (entry.id === savedEntry.id ? savedEntry : entry)),
				},
		);
}

export function useCatalogueUpdate(
	type: CatalogueType,
	onSuccess: (savedEntry: CatalogueEntry) => void,
): UseMutationResult<CatalogueEntry, Error, CatalogueChanges & { id: string }> {
	const client = useApiClient();
	const cacheEntry = useCatalogueCache(type);
	return useMutation({
		async mutationFn({ id, ...body }) {
			const updateEntry = type === "site" ? updateSite : updateRole;
			return (await updateEntry({ client, path: { id }, body })).data;
		},
		meta: { handledCodes: ["name_taken"] },
		onSuccess(savedEntry) {
			cacheEntry(savedEntry);
			onSuccess(savedEntry);
		},
	});
}
