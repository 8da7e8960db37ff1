import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/api/errorMessage";
import { getProblem, isServerUnreachable } from "@/api/problem";
import { Button, EmptyState, ErrorState, useAnnouncement } from "@/components/ui";
import { TemplateButton } from "./TemplateButton";

type FileFailureProps = { error: unknown; onRetry(): void; onPickFile(): void };

export function FileFailure({ error, onRetry, onPickFile }: FileFailureProps): ReactElement {
	const { t } = useTranslation();
	const { errors = [], rowNumber } = getProblem(error) ?? {};
	const columns = errors.map(({ field }) => t(`imports.columns.${field}`, { defaultValue: field }));
	const message = [
		getErrorMessage(error),
		columns.length > 0 &&
			t("imports.file.columns", { count: columns.length, names: columns.join(", ") }),
		rowNumber && t("imports.file.atRow", { rowNumber }),
	]
		.filter(Boolean)
		.join("\n\n");
	useAnnouncement(message);

	if (isServerUnreachable(error)) {
		return <ErrorState title={t("imports.file.notChecked")} message={message} onRetry={onRetry} />;
	}
	return (
		<EmptyState icon={FileX} tone="danger" title={t("imports.file.refused")} message={message}>
			<Button size="compact" label={t("imports.file.chooseAnother")} onPress={onPickFile} />
			<TemplateButton />
		</EmptyState>
	);
}
