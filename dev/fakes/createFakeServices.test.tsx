import { render } from "@testing-library/react-native";
import { createFakeServices } from "./createFakeServices";
import { createMemoryStorage } from "./storage";

const PLAINTEXT = Uint8Array.of(1, 2, 3);

describe("createFakeServices", () => {
	it("keeps files across instances that share a storage", async () => {
		const storage = createMemoryStorage();
		await createFakeServices({ storage }).files.write("card", PLAINTEXT);

		expect(await createFakeServices({ storage }).files.read("card")).toEqual(PLAINTEXT);
	});

	it("decrypts what it encrypted", async () => {
		const { cipher, random } = createFakeServices();
		const key = await random.getBytes(32);

		expect(await cipher.decrypt(key, await cipher.encrypt(key, PLAINTEXT))).toEqual(PLAINTEXT);
	});

	it("rejects decryption with another key", async () => {
		const { cipher, random } = createFakeServices();
		const sealed = await cipher.encrypt(await random.getBytes(32), PLAINTEXT);

		await expect(cipher.decrypt(await random.getBytes(32), sealed)).rejects.toThrow();
	});

	it("rejects a keychain key that a device would reject", async () => {
		const { keychain } = createFakeServices();

		await expect(keychain.setItem("cache:1", "value")).rejects.toThrow("must match");
	});

	it("reports a scan to the mounted scanner view", async () => {
		const { camera } = createFakeServices();
		const onScan = jest.fn();
		await render(<camera.ScannerView isTorchOn={false} onScan={onScan} />);

		camera.emitScan("CM1.token");

		expect(onScan).toHaveBeenCalledWith("CM1.token");
	});
});
