import type { ReactElement } from "react";
import { FileImport } from "./components/FileImport";
import { ImportIntroduction } from "./components/ImportIntroduction";
import { useRosterFile } from "./hooks/useRosterFile";

export function ImportRosterScreen(): ReactElement {
	const { file, pickFile } = useRosterFile();
	if (!file) return <ImportIntroduction onPickFile={pickFile} />;
	return <FileImport key={file.id} file={file} onPickFile={pickFile} />;
}
