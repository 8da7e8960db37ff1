import { disk, resetDisk } from "@/test/fileSystemMock";
import { createFiles } from "./files";

jest.mock("expo-file-system", () => require("@/test/fileSystemMock"));

const PREVIOUS_BYTES = Uint8Array.of(1);
const NEXT_BYTES = Uint8Array.of(2, 2);

beforeEach(resetDisk);

it("reads null for a missing file", async () => {
	expect(await createFiles().read("queue")).toBeNull();
});

it("applies concurrent calls in call order", async () => {
	const files = createFiles();
	files.write("queue", PREVIOUS_BYTES);
	files.write("queue", NEXT_BYTES);

	expect(await files.read("queue")).toEqual(NEXT_BYTES);
});

it("stores files in the document directory, which iOS never purges", async () => {
	await createFiles().write("queue", NEXT_BYTES);

	expect([...disk.files.keys()]).toEqual(["document/files/queue"]);
});

it("omits a removed file from the names", async () => {
	const files = createFiles();
	await files.write("queue", NEXT_BYTES);
	await files.write("card", NEXT_BYTES);
	await files.remove("card");

	expect(await files.listNames()).toEqual(["queue"]);
});

it.each([
	[0, PREVIOUS_BYTES],
	[1, PREVIOUS_BYTES],
	[2, PREVIOUS_BYTES],
	[3, NEXT_BYTES],
	[4, NEXT_BYTES],
])("keeps a complete copy when a write ends after %i mutations", async (count, expectedBytes) => {
	const files = createFiles();
	await files.write("queue", PREVIOUS_BYTES);
	disk.remainingMutationCount = count;
	await expect(files.write("queue", NEXT_BYTES)).rejects.toThrow("Process ended");
	disk.remainingMutationCount = Number.POSITIVE_INFINITY;

	expect(await createFiles().read("queue")).toEqual(expectedBytes);
});
