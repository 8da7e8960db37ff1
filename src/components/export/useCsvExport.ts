import { useMutation } from "@tanstack/react-query";
import { useApiClient } from "@/api/ApiClientContext";
import { readDownloadBody } from "@/api/binary";
import type { ApiClient } from "@/api/client";
import { useServices } from "@/services/ServicesContext";

const EXPORT_TIMEOUT_MS = 300_000;

interface DownloadOptions {
	client: ApiClient;
	responseType: "blob";
	timeout: number;
}

interface CsvExport {
	isExporting: boolean;
	/** Downloads the file, then opens the share sheet. A failure shows a toast. */
	startExport(): void;
}

/** `download` spreads its options into a generated function: `(options) => exportPeople(options)`. */
export function useCsvExport(
	fileName: string,
	download: (options: DownloadOptions) => Promise<{ data: unknown }>,
): CsvExport {
	const client = useApiClient();
	const { sharing } = useServices();
	const { isPending, mutate } = useMutation({
		async mutationFn() {
			// As bytes: decoding the response as text would drop the byte order mark that Excel needs.
			const { data } = await download({ client, responseType: "blob", timeout: EXPORT_TIMEOUT_MS });
			const bytes = readDownloadBody(data as Blob);
			await sharing.shareFile({ name: fileName, mimeType: "text/csv", bytes });
		},
	});
	return { isExporting: isPending, startExport: () => mutate() };
}
