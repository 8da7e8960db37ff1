import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListGroup, ListRow } from "@/components/ui";

type FileRowProps = { name: string; status?: string; onPickFile(): void };

export function FileRow({ name, status, onPickFile }: FileRowProps): ReactElement {
	const { t } = useTranslation();
	return (
		<ListGroup>
			<ListRow
				icon={FileSpreadsheet}
				tone="primary"
				title={name}
				subtitle={status}
				numberOfLines={1}
				trailing={
					<Button
						variant="secondary"
						size="pill"
						label={t("imports.file.change")}
						aria-label={t("imports.file.changeLabel")}
						onPress={onPickFile}
					/>
				}
			/>
		</ListGroup>
	);
}
