import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { zImportColumn } from "@/api/generated/zod.gen";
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
import { TemplateButton } from "./TemplateButton";

export function ImportIntroduction({ onPickFile }: { onPickFile(): void }): ReactElement {
	const { t } = useTranslation();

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
				<TemplateButton />
			</Panel>
			<Section title={t("imports.intro.columns")} footnote={t("imports.intro.limits")}>
				<ListGroup>
					{zImportColumn.options.map((column) => (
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
