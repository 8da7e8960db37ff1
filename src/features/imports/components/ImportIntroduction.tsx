import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getImportTemplate } from "@/api/generated/sdk.gen";
import type { ImportColumn } from "@/api/generated/types.gen";
import { useCsvExport } from "@/components/export/useCsvExport";
import {
	Button,
	IconTile,
	ListGroup,
	ListRow,
	Panel,
	ScrollScreen,
	Section,
	StackHeader,
	Text,
} from "@/components/ui";

const COLUMNS: ImportColumn[] = [
	"email",
	"full_name",
	"employment_type",
	"role",
	"site",
	"expires_on",
	"card_number",
];

export function ImportIntroduction({ onPickFile }: { onPickFile(): void }): ReactElement {
	const { t } = useTranslation();
	const template = useCsvExport(t("imports.intro.templateFileName"), getImportTemplate);

	return (
		<ScrollScreen
			header={<StackHeader title={t("imports.title")} />}
			footer={<Button icon={FileUp} label={t("imports.intro.choose")} onPress={onPickFile} />}
		>
			<Panel>
				<IconTile icon={FileSpreadsheet} tone="primary" size={48} />
				<Text variant="heading" role="heading">
					{t("imports.intro.heading")}
				</Text>
				<Text variant="callout" color="textSecondary">
					{t("imports.intro.message")}
				</Text>
				<Button
					variant="secondary"
					size="compact"
					icon={Download}
					label={t("imports.intro.template")}
					isLoading={template.isExporting}
					onPress={template.startExport}
				/>
			</Panel>
			<Section title={t("imports.intro.columns")} footnote={t("imports.intro.limits")}>
				<ListGroup>
					{COLUMNS.map((column) => (
						<ListRow
							key={column}
							title={t(`imports.columns.${column}`)}
							subtitle={t(`imports.columnHints.${column}`)}
						/>
					))}
				</ListGroup>
			</Section>
		</ScrollScreen>
	);
}
