import { base64, utf8 } from "@scure/base";
import { createSerialQueue, type SerialQueue } from "@/services/createSerialQueue";
import type { Services } from "@/services/Services";

const KEY_BYTES = 32;

export type StorageServices = Pick<Services, "cipher" | "files" | "keychain" | "random">;

/** JSON in an AES-GCM file, with a key of its own in the keychain. Calls take effect in order. */
export interface EncryptedFile<Content> {
	/**
	 * Resolves null if there is no file. A file that does not decrypt is wiped. Rejects while the
	 * device is locked, and for a `formatVersion` that this build cannot read.
	 */
	read(): Promise<Content | null>;
	write(content: Content): Promise<void>;
	wipe(): Promise<void>;
}

interface Envelope<Content> {
	formatVersion: number;
	content: Content;
}

// By file name, so that a wipe also waits for a write made through another EncryptedFile object.
const queuesByName = new Map<string, SerialQueue>();

function enqueueTask<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
	const enqueue = queuesByName.get(name) ?? createSerialQueue();
	queuesByName.set(name, enqueue);
	return enqueue(task);
}

function getKeyName(name: string): string {
	return `fileKey.${name}`;
}

// The key goes first: without it, any copy of the file is unreadable.
async function removeKeyAndFile({ keychain, files }: StorageServices, name: string): Promise<void> {
	await keychain.removeItem(getKeyName(name));
	await files.remove(name);
}

export function wipeEncryptedFile(services: StorageServices, name: string): Promise<void> {
	return enqueueTask(name, () => removeKeyAndFile(services, name));
}

export function createEncryptedFile<Content>(
	services: StorageServices,
	name: string,
	formatVersion: number,
): EncryptedFile<Content> {
	const { cipher, files, keychain, random } = services;

	async function readKey(): Promise<Uint8Array | null> {
		const encodedKey = await keychain.getItem(getKeyName(name));
		return encodedKey === null ? null : base64.decode(encodedKey);
	}

	async function createKey(): Promise<Uint8Array> {
		const key = await random.getBytes(KEY_BYTES);
		await keychain.setItem(getKeyName(name), base64.encode(key));
		return key;
	}

	async function readContent(): Promise<Content | null> {
		const sealed = await files.read(name);
		if (sealed === null) return null;
		const key = await readKey();
		const plaintext = key && (await cipher.decrypt(key, sealed).catch(() => null));
		if (!plaintext) {
			await removeKeyAndFile(services, name);
			return null;
		}
		const envelope: Envelope<Content> = JSON.parse(utf8.encode(plaintext));
		if (envelope.formatVersion !== formatVersion) {
			throw new Error(
				`${name} has formatVersion ${envelope.formatVersion}, expected ${formatVersion}`,
			);
		}
		return envelope.content;
	}

	async function writeContent(content: Content): Promise<void> {
		const key = (await readKey()) ?? (await createKey());
		const envelope: Envelope<Content> = { formatVersion, content };
		await files.write(name, await cipher.encrypt(key, utf8.decode(JSON.stringify(envelope))));
	}

	return {
		read: () => enqueueTask(name, readContent),
		write: (content) => enqueueTask(name, () => writeContent(content)),
		wipe: () => wipeEncryptedFile(services, name),
	};
}
