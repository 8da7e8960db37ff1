import { createApiClient } from "@/api/client";
import { applyPreview } from "./importRequests";

const FILE = { id: "1", name: "roster.csv", bytes: new Uint8Array(1) };
const PREVIEW = { previewHash: "hash", dateOrder: null };
const HALF_LINE = '{"writtenCount":500,"totalCount":1000,"isCommitted":false}\n';
const LAST_LINE = '{"writtenCount":1000,"totalCount":1000,"isCommitted":true}\n';

/** A client whose response arrives in `chunks`, as XMLHttpRequest reports them. */
function createStreamingClient(...chunks) {
	return createApiClient("", async (config) => {
		const target = { responseText: "" };
		for (const chunk of chunks) {
			target.responseText += chunk;
			config.onDownloadProgress({ event: { target } });
		}
		return { data: config.transformResponse(target.responseText) };
	});
}

describe("applyPreview", () => {
	it("reports the progress of each complete line", async () => {
		const client = createStreamingClient(HALF_LINE, LAST_LINE.slice(0, 9), LAST_LINE.slice(9));
		const onProgress = jest.fn();

		await applyPreview(client, FILE, PREVIEW, onProgress);

		expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
	});

	it("rejects when the response ends before the commit", async () => {
		const client = createStreamingClient(HALF_LINE);

		await expect(applyPreview(client, FILE, PREVIEW, jest.fn())).rejects.toThrow("isCommitted");
	});
});
