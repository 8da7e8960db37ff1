import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { listRolesOptions, listSitesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { createRole, createSite } from "@/api/generated/sdk.gen";
import type { NamedReference } from "@/api/generated/types.gen";
import { SelectField, useFieldBinding } from "@/components/ui";
import { NameSheet } from "./NameSheet";

type CatalogueFieldProps = {
	type: "role" | "site";
	/** Stays on offer when it is archived, because a card may keep it. */
	initialEntry?: NamedReference | null;
};

/** The form field for a role's or a site's id. It can add a missing entry in place. */
export function CatalogueField({ type, initialEntry }: CatalogueFieldProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const binding = useFieldBinding<string>();
	const [isAdding, setIsAdding] = useState(false);

	const roles = useQuery({ ...listRolesOptions({ client }), enabled: type === "role" });
	const sites = useQuery({ ...listSitesOptions({ client }), enabled: type === "site" });
	const creation = useMutation({
		async mutationFn(name: string): Promise<NamedReference> {
			const createEntry = type === "role" ? createRole : createSite;
			return (await createEntry({ client, body: { name } })).data;
		},
		meta: { handledCodes: ["name_taken"] },
		onSuccess(entry) {
			binding.onChange(entry.id);
			setIsAdding(false);
		},
	});

	const { data } = type === "role" ? roles : sites;
	const entries = [
		...(data?.items.filter((entry) => !entry.archived) ?? []),
		initialEntry,
		creation.data,
	];
	const namesById = new Map(
		entries.flatMap((entry) => (entry ? [[entry.id, entry.name] as const] : [])),
	);
	const addLabel = t(`people.cardFields.add.${type}`);

	return (
		<>
			<SelectField
				{...binding}
				label={t(`common.fields.${type}`)}
				options={[...namesById].map(([value, label]) => ({ value, label }))}
				addAction={{ label: addLabel, onPress: () => setIsAdding(true) }}
			/>
			<NameSheet
				isOpen={isAdding}
				title={addLabel}
				onSubmit={creation.mutateAsync}
				onClose={() => setIsAdding(false)}
			/>
		</>
	);
}
