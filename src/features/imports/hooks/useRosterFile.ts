import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import type { RosterFile } from "../importRequests";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

// Android's file providers label a CSV file with any of these types.
const MIME_TYPES = [
	"text/csv",
	"text/comma-separated-values",
	"text/tab-separated-values",
	"text/plain",
	"application/csv",
	"application/vnd.ms-excel",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

/** The current file stays when a pick is cancelled or fails. */
export function useRosterFile(): { file: RosterFile | null; pickFile(): Promise<void> } {
	const { t } = useTranslation();
	const { documentPicker, random } = useServices();
	const [file, setFile] = useState<RosterFile | null>(null);

	async function pickFile(): Promise<void> {
		const result = await documentPicker
			.pickDocument({ mimeTypes: MIME_TYPES, maxBytes: MAX_FILE_BYTES })
			.catch(() => null);
		if (result === null) showToast({ tone: "danger", message: t("imports.file.unreadable") });
		else if (result.status === "tooLarge") {
			showToast({ tone: "danger", message: t("imports.file.tooLarge", { name: result.name }) });
		} else if (result.status === "picked") {
			setFile({ id: random.createUuid(), name: result.name, bytes: result.bytes });
		}
	}

	return { file, pickFile };
}
