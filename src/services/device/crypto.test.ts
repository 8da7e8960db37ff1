import { aesDecryptAsync, aesEncryptAsync, getRandomBytesAsync } from "expo-crypto";
import { cipher, random } from "./crypto";

jest.mock("expo-crypto", () => ({
	AESEncryptionKey: { import: async (keyBytes) => ({ keyBytes }) },
	AESSealedData: { fromCombined: (combinedBytes) => ({ combinedBytes }) },
	aesDecryptAsync: jest.fn(),
	aesEncryptAsync: jest.fn(),
	getRandomBytesAsync: jest.fn(),
}));

const KEY = new Uint8Array(32);
const PLAINTEXT = Uint8Array.of(1);
const SEALED = new Uint8Array(29);

it("encrypts bytes with a library-generated nonce into the combined layout", async () => {
	aesEncryptAsync.mockResolvedValue({ combined: async () => SEALED });

	expect(await cipher.encrypt(KEY, PLAINTEXT)).toBe(SEALED);
	expect(aesEncryptAsync).toHaveBeenCalledWith(PLAINTEXT, { keyBytes: KEY });
});

it("decrypts bytes in the combined layout", async () => {
	await cipher.decrypt(KEY, SEALED);

	expect(aesDecryptAsync).toHaveBeenCalledWith({ combinedBytes: SEALED }, { keyBytes: KEY });
});

it("takes random bytes from the asynchronous generator", async () => {
	await random.getBytes(32);

	expect(getRandomBytesAsync).toHaveBeenCalledWith(32);
});
