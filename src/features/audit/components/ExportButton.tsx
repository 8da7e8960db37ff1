import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { exportAuditEntries } from "@/api/generated/sdk.gen";
import { useCsvExport } from "@/components/export/useCsvExport";
import { IconButton } from "@/components/ui";
import type { AuditQuery } from "../auditFilter";

export function ExportButton({ auditQuery }: { auditQuery: AuditQuery }): ReactElement {
	const { t } = useTranslation();
	const { isExporting, startExport } = useCsvExport("audit-log.csv", (options) =>
		exportAuditEntries({ ...options, query: auditQuery }),
	);
	return (
		<IconButton
			icon={Share}
			label={t("audit.export")}
			isLoading={isExporting}
			onPress={startExport}
		/>
	);
}
