import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createEncryptedFile } from "./encryptedFile";

const CONTENT = { fullName: "Amara Okafor" };

async function createWrittenFile() {
	const services = createFakeServices();
	const file = createEncryptedFile(services, "card", 1);
	await file.write(CONTENT);
	return { services, file };
}

it("reads what was written", async () => {
	const { file } = await createWrittenFile();

	expect(await file.read()).toEqual(CONTENT);
});

it("stores no plaintext", async () => {
	const { services } = await createWrittenFile();

	const storedBytes = await services.files.read("card");

	expect(Buffer.from(storedBytes).includes(CONTENT.fullName)).toBe(false);
});

it("removes both key and file on wipe, even after a write that was not awaited", async () => {
	const { services, file } = await createWrittenFile();

	void file.write(CONTENT);
	await file.wipe();

	expect([...services.keychain.listKeys(), ...(await services.files.listNames())]).toEqual([]);
});

it("keeps the file when the keychain is locked", async () => {
	const { services, file } = await createWrittenFile();
	services.keychain.isLocked = true;
	await expect(file.read()).rejects.toThrow("locked");

	services.keychain.isLocked = false;

	expect(await file.read()).toEqual(CONTENT);
});

it("rejects another formatVersion and keeps the file", async () => {
	const { services, file } = await createWrittenFile();

	await expect(createEncryptedFile(services, "card", 2).read()).rejects.toThrow(
		"formatVersion 1, expected 2",
	);

	expect(await file.read()).toEqual(CONTENT);
});
