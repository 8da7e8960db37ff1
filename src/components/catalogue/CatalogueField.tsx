import { useQuery } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { listRolesOptions, listSitesOptions } from "@/api/generated/@tanstack/react-query.gen";
import type { NamedReference } from "@/api/generated/types.gen";
import { PickerField, SelectField, useFieldBinding } from "@/components/ui";
import { AddEntrySheet, type CatalogueType } from "./AddEntrySheet";

type CatalogueFieldProps = {
	type: CatalogueType;
	/** Stays on offer when it is archived, because a card may keep it. */
	initialEntry?: NamedReference | null;
};

/** The form field for a role's or a site's id. It can add a missing entry in place. */
export function CatalogueField({ type, initialEntry }: CatalogueFieldProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const binding = useFieldBinding<string>();
	const [isAdding, setIsAdding] = useState(false);
	const [addedEntry, setAddedEntry] = useState<NamedReference>();

	const roles = useQuery({ ...listRolesOptions({ client }), enabled: type === "role" });
	const sites = useQuery({ ...listSitesOptions({ client }), enabled: type === "site" });

	const { data } = type === "role" ? roles : sites;
	const entries = [
		...(data?.items.filter((entry) => !entry.archived) ?? []),
		initialEntry,
		addedEntry,
	];
	const namesById = new Map(
		entries.flatMap((entry) => (entry ? [[entry.id, entry.name] as const] : [])),
	);
	const label = t(`common.fields.${type}`);
	const addAction = { label: t(`people.cardFields.add.${type}`), onPress: () => setIsAdding(true) };

	return (
		<>
			{data && namesById.size === 0 ? (
				<PickerField
					label={label}
					error={binding.error}
					placeholder={addAction.label}
					valueText={undefined}
					icon={Plus}
					onPress={addAction.onPress}
				/>
			) : (
				<SelectField
					{...binding}
					label={label}
					options={[...namesById].map(([value, name]) => ({ value, label: name }))}
					addAction={addAction}
				/>
			)}
			<AddEntrySheet
				type={type}
				isOpen={isAdding}
				onAdded={(entry) => {
					setAddedEntry(entry);
					binding.onChange(entry.id);
				}}
				onClose={() => setIsAdding(false)}
			/>
		</>
	);
}
