import { getDocumentAsync } from "expo-document-picker";
import { disk, File, resetDisk } from "@/test/fileSystemMock";
import { documentPicker } from "./documentPicker";

jest.mock("expo-file-system", () => require("@/test/fileSystemMock"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function pickDocument(maxBytes) {
	return documentPicker.pickDocument({ mimeTypes: ["text/csv"], maxBytes });
}

beforeEach(() => {
	resetDisk();
	disk.files.set("cache/copy.csv", BYTES);
	getDocumentAsync.mockResolvedValue({ assets: [{ uri: "cache/copy.csv", name: "roster.csv" }] });
});

it("returns a file of exactly maxBytes", async () => {
	expect(await pickDocument(3)).toEqual({ status: "picked", name: "roster.csv", bytes: BYTES });
});

it("refuses a larger file without reading it", async () => {
	const readBytes = jest.spyOn(File.prototype, "bytes");

	expect(await pickDocument(2)).toEqual({ status: "tooLarge", name: "roster.csv" });
	expect(readBytes).not.toHaveBeenCalled();
});

it.each([2, 3])("deletes the cached copy with maxBytes %i", async (maxBytes) => {
	await pickDocument(maxBytes);

	expect(disk.files.size).toBe(0);
});

it("reports a cancellation", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await pickDocument(3)).toEqual({ status: "cancelled" });
});
