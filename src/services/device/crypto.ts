import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync,
	getRandomBytesAsync,
	randomUUID,
} from "expo-crypto";
import type { CipherService, RandomService } from "../Services";

export const random: RandomService = {
	// The synchronous getRandomBytes can fall back to Math.random in development.
	getBytes: getRandomBytesAsync,
	createUuid: randomUUID,
};

export const cipher: CipherService = {
	async encrypt(key, plaintext) {
		const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
		return sealedData.combined();
	},
	async decrypt(key, sealed) {
		return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key));
	},
};
