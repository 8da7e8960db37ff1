import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getImportTemplate } from "@/api/generated/sdk.gen";
import { useCsvExport } from "@/components/export/useCsvExport";
import { Button } from "@/components/ui";

export function TemplateButton(): ReactElement {
	const { t } = useTranslation();
	const { isExporting, startExport } = useCsvExport(
		t("imports.intro.templateFileName"),
		getImportTemplate,
	);
	return (
		<Button
			variant="secondary"
			size="compact"
			icon={Download}
			label={t("imports.intro.template")}
			isLoading={isExporting}
			onPress={startExport}
		/>
	);
}
