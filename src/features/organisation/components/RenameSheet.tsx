import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CatalogueType } from "@/components/catalogue/AddEntrySheet";
import { NameSheet } from "@/components/catalogue/NameSheet";
import { type CatalogueEntry, useCatalogueUpdate } from "../hooks/useCatalogueUpdate";
import { ArchiveSection } from "./ArchiveSection";

type RenameSheetProps = {
	type: CatalogueType;
	/** Null closes the sheet. */
	entry: CatalogueEntry | null;
	onClose(): void;
};

/** A role has no screen of its own, so its sheet also archives and restores it. */
export function RenameSheet({ type, entry, onClose }: RenameSheetProps): ReactElement {
	const { t } = useTranslation();
	const update = useCatalogueUpdate(type, onClose);
	return (
		<NameSheet
			isOpen={entry !== null}
			title={t(`organisation.${type}.edit`)}
			initialName={entry?.name}
			onSubmit={async (name) => entry && update.mutateAsync({ id: entry.id, name })}
			onClose={onClose}
			renderFooter={(name) =>
				type === "role" &&
				entry && (
					<ArchiveSection
						type={type}
						entry={entry}
						isDisabled={name !== entry.name}
						onDone={onClose}
					/>
				)
			}
		/>
	);
}
