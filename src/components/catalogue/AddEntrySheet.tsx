import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { createRole, createSite } from "@/api/generated/sdk.gen";
import type { NamedReference } from "@/api/generated/types.gen";
import { NameSheet } from "./NameSheet";

export type CatalogueType = "site" | "role";

type AddEntrySheetProps = {
	type: CatalogueType;
	isOpen: boolean;
	onAdded(entry: NamedReference): void;
	/** Also called after `onAdded`. */
	onClose(): void;
};

/** Creates a site or a role. */
export function AddEntrySheet({
	type,
	isOpen,
	onAdded,
	onClose,
}: AddEntrySheetProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const creation = useMutation({
		async mutationFn(name: string): Promise<NamedReference> {
			const createEntry = type === "role" ? createRole : createSite;
			return (await createEntry({ client, body: { name } })).data;
		},
		meta: { handledCodes: ["name_taken"] },
		onSuccess(entry) {
			onAdded(entry);
			onClose();
		},
	});
	return (
		<NameSheet
			isOpen={isOpen}
			title={t(`people.cardFields.add.${type}`)}
			onSubmit={creation.mutateAsync}
			onClose={onClose}
		/>
	);
}
