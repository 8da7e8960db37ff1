import type { AxiosProgressEvent } from "axios";
import { createUploadBody } from "@/api/binary";
import type { ApiClient } from "@/api/client";
import { applyImport, previewImport } from "@/api/generated/sdk.gen";
import type { DateOrder, ImportPreview, ImportProgress } from "@/api/generated/types.gen";

// Covers the upload of 10 MB over a slow connection, and the writing of 20,000 rows.
const IMPORT_TIMEOUT_MS = 300_000;

export interface RosterFile {
	/** Distinguishes two picks of one name, between which the file may have been edited. */
	id: string;
	name: string;
	bytes: Uint8Array;
}

export async function fetchPreview(
	client: ApiClient,
	file: RosterFile,
	dateOrder: DateOrder | undefined,
	signal: AbortSignal,
): Promise<ImportPreview> {
	const body = createUploadBody(file.bytes);
	const query = { dateOrder };
	return (await previewImport({ client, body, query, signal, timeout: IMPORT_TIMEOUT_MS })).data;
}

/** Returns null while the last line is incomplete. */
function parseLastLine(text = ""): ImportProgress | null {
	try {
		return JSON.parse(text.slice(text.trimEnd().lastIndexOf("\n") + 1));
	} catch {
		return null;
	}
}

/** Applies exactly `preview`, without its rows in error. `onProgress` receives 0 to 1. */
export async function applyPreview(
	client: ApiClient,
	file: RosterFile,
	{ previewHash, dateOrder }: ImportPreview,
	onProgress: (progress: number) => void,
): Promise<void> {
	const { data } = await applyImport({
		client,
		body: createUploadBody(file.bytes),
		query: { previewHash, dateOrder: dateOrder ?? undefined, rowsWithErrors: "skip" },
		timeout: IMPORT_TIMEOUT_MS,
		// XMLHttpRequest exposes a partial response only as text. A problem is one line of JSON too.
		responseType: "text",
		transformResponse: parseLastLine,
		onDownloadProgress({ event }: AxiosProgressEvent) {
			const line = parseLastLine(event?.target?.responseText);
			if (line?.totalCount) onProgress(line.writtenCount / line.totalCount);
		},
	});
	if (!data?.isCommitted) throw new Error("The import's response ended before isCommitted");
}
