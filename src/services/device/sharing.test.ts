import { shareAsync } from "expo-sharing";
import { disk, resetDisk } from "@/test/fileSystemMock";
import { createSharing } from "./sharing";

jest.mock("expo-file-system", () => require("@/test/fileSystemMock"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { name: "people.csv", mimeType: "text/csv", bytes: Uint8Array.of(1) };

beforeEach(resetDisk);

it("opens the share sheet on a file that holds the bytes", async () => {
	let sharedBytes: Uint8Array | undefined;
	jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
		sharedBytes = disk.files.get(uri);
	});

	await createSharing().shareFile(FILE);

	expect(sharedBytes).toEqual(FILE.bytes);
});

it("deletes the temporary file after sharing", async () => {
	await createSharing().shareFile(FILE);

	expect(disk.files.size).toBe(0);
});

it("deletes the temporary file when sharing fails", async () => {
	jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));

	await expect(createSharing().shareFile(FILE)).rejects.toThrow("No activity");

	expect(disk.files.size).toBe(0);
});

it("deletes a file that an earlier process left", () => {
	disk.files.set("cache/sharing/people.csv", FILE.bytes);

	createSharing();

	expect(disk.files.size).toBe(0);
});
