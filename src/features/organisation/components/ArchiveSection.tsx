import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CatalogueType } from "@/components/catalogue/AddEntrySheet";
import { Button, Section, showToast } from "@/components/ui";
import { type CatalogueEntry, useCatalogueUpdate } from "../hooks/useCatalogueUpdate";

type ArchiveSectionProps = {
	type: CatalogueType;
	entry: CatalogueEntry;
	isDisabled?: boolean;
	onDone?(): void;
};

/** Archives or restores without a confirmation, because each undoes the other. */
export function ArchiveSection({
	type,
	entry,
	isDisabled,
	onDone,
}: ArchiveSectionProps): ReactElement {
	const { t } = useTranslation();
	const update = useCatalogueUpdate(type, ({ name, archived }) => {
		const message = t(`organisation.catalogue.${archived ? "archivedToast" : "restoredToast"}`, {
			name,
		});
		showToast({ tone: "success", message });
		onDone?.();
	});
	return (
		<Section footnote={t(`organisation.${type}.archiveHint`)}>
			<Button
				variant="secondary"
				icon={entry.archived ? ArchiveRestore : Archive}
				label={t(`organisation.${type}.${entry.archived ? "restore" : "archive"}`)}
				isLoading={update.isPending}
				isDisabled={isDisabled}
				onPress={() => update.mutate({ id: entry.id, archived: !entry.archived })}
			/>
		</Section>
	);
}
