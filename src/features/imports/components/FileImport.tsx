import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import type { DateOrder, ImportPreview } from "@/api/generated/types.gen";
import { ListSkeleton, ScrollScreen, StackHeader } from "@/components/ui";
import { applyPreview, fetchPreview, type RosterFile } from "../importRequests";
import { DateOrderChoice } from "./DateOrderChoice";
import { FileFailure } from "./FileFailure";
import { FileRow } from "./FileRow";
import { ImportProgressView, ImportResult } from "./ImportOutcome";
import { PreviewList } from "./PreviewList";

type FileImportProps = { file: RosterFile; onPickFile(): void };

/** Takes one file from its check, through the preview, to the result. */
export function FileImport({ file, onPickFile }: FileImportProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const [dateOrder, setDateOrder] = useState<DateOrder>();
	const [progress, setProgress] = useState(0);
	const query = useQuery({
		queryKey: ["importPreview", file.id, dateOrder],
		queryFn: ({ signal }) => fetchPreview(client, file, dateOrder, signal),
		// Each fetch uploads the file, so only an explicit refetch repeats it.
		staleTime: "static",
		gcTime: 0,
		meta: { isSilent: true },
	});
	const application = useMutation({
		mutationFn: (preview: ImportPreview) => applyPreview(client, file, preview, setProgress),
		onMutate: () => setProgress(0),
		// After a lost response the import may have committed: a new preview shows whether it did.
		onError: () => void query.refetch(),
	});

	const header = <StackHeader title={t("imports.title")} />;
	if (application.isPending || application.isSuccess) {
		return (
			<ScrollScreen header={header}>
				{application.isSuccess ? (
					<ImportResult counts={application.variables.counts} />
				) : (
					<ImportProgressView progress={progress} />
				)}
			</ScrollScreen>
		);
	}

	const preview = query.data;
	const status = query.isFetching
		? t("imports.file.checking")
		: preview && t("imports.file.rowCount", { count: preview.rows.length });
	const fileRow = <FileRow name={file.name} status={status} onPickFile={onPickFile} />;
	if (preview && !preview.dateOrderQuestion) {
		return (
			<PreviewList
				query={query}
				preview={preview}
				fileRow={fileRow}
				onChangeDateOrder={dateOrder && (() => setDateOrder(undefined))}
				onApply={() => application.mutate(preview)}
			/>
		);
	}
	return (
		<ScrollScreen header={header}>
			{fileRow}
			{preview?.dateOrderQuestion && (
				<DateOrderChoice question={preview.dateOrderQuestion} onChoose={setDateOrder} />
			)}
			{query.isPending && <ListSkeleton />}
			{query.isLoadingError && (
				<FileFailure error={query.error} onRetry={query.refetch} onPickFile={onPickFile} />
			)}
		</ScrollScreen>
	);
}
