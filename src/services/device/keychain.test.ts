import * as SecureStore from "expo-secure-store";
import { createFakePreferences } from "../../../dev/fakes/storage";
import { createKeychain } from "./keychain";

const mockItems = new Map();

jest.mock("expo-secure-store", () => ({
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: "whenUnlockedThisDeviceOnly",
	getItemAsync: jest.fn(async (key) => mockItems.get(key) ?? null),
	setItemAsync: jest.fn(async (key, value) => mockItems.set(key, value)),
	deleteItemAsync: jest.fn(async (key) => mockItems.delete(key)),
}));

beforeEach(() => mockItems.clear());

it("stores items for this device only, accessible when unlocked", async () => {
	await createKeychain(createFakePreferences()).setItem("token", "secret");

	expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", {
		keychainAccessible: "whenUnlockedThisDeviceOnly",
	});
});

it("keeps items across a restart", async () => {
	const preferences = createFakePreferences();
	await createKeychain(preferences).setItem("token", "secret");

	expect(await createKeychain(preferences).getItem("token")).toBe("secret");
});

it("deletes every item of a previous installation", async () => {
	const previousKeychain = createKeychain(createFakePreferences());
	await Promise.all([previousKeychain.setItem("token", "a"), previousKeychain.setItem("key", "b")]);

	await createKeychain(createFakePreferences()).getItem("token");

	expect(mockItems.size).toBe(0);
});

it("retries the first-run deletion after the device was locked", async () => {
	await createKeychain(createFakePreferences()).setItem("token", "secret");
	const keychain = createKeychain(createFakePreferences());
	SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Device locked"));
	await expect(keychain.getItem("token")).rejects.toThrow("Device locked");

	expect(await keychain.getItem("token")).toBeNull();
});

it("reads null for a removed item", async () => {
	const keychain = createKeychain(createFakePreferences());
	await keychain.setItem("token", "secret");
	await keychain.removeItem("token");

	expect(await keychain.getItem("token")).toBeNull();
});
