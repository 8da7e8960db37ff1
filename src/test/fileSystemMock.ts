/** An in-memory expo-file-system. As on a device, neither `write` nor `moveSync` is atomic. */
export const disk = {
	files: new Map<string, Uint8Array>(),
	/** Mutations that still succeed; the next one throws, as if the process had ended. */
	remainingMutationCount: Number.POSITIVE_INFINITY,
};

export function resetDisk(): void {
	disk.files.clear();
	disk.remainingMutationCount = Number.POSITIVE_INFINITY;
}

function mutateDisk(mutation: () => void): void {
	if (disk.remainingMutationCount-- <= 0) throw new Error("Process ended");
	mutation();
}

class Entry {
	uri: string;

	constructor(...parts: (string | Entry)[]) {
		this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
	}
}

export class File extends Entry {
	get name(): string {
		return this.uri.slice(this.uri.lastIndexOf("/") + 1);
	}

	get exists(): boolean {
		return disk.files.has(this.uri);
	}

	get size(): number {
		return disk.files.get(this.uri)?.length ?? 0;
	}

	bytesSync(): Uint8Array {
		const bytes = disk.files.get(this.uri);
		if (!bytes) throw new Error(`${this.uri} does not exist`);
		return bytes;
	}

	async bytes(): Promise<Uint8Array> {
		return this.bytesSync();
	}

	write(bytes: Uint8Array): void {
		mutateDisk(() => disk.files.set(this.uri, new Uint8Array()));
		mutateDisk(() => disk.files.set(this.uri, bytes));
	}

	delete(): void {
		mutateDisk(() => disk.files.delete(this.uri));
	}

	moveSync(destination: File, options?: { overwrite: boolean }): void {
		if (destination.exists && !options?.overwrite) throw new Error(`${destination.uri} exists`);
		if (destination.exists) destination.delete();
		mutateDisk(() => {
			disk.files.set(destination.uri, this.bytesSync());
			disk.files.delete(this.uri);
		});
	}
}

export class Directory extends Entry {
	get exists(): boolean {
		return this.list().length > 0;
	}

	create(): void {}

	list(): File[] {
		const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
		return uris.map((uri) => new File(uri));
	}

	delete(): void {
		for (const file of this.list()) file.delete();
	}
}

export const Paths = { document: new Directory("document"), cache: new Directory("cache") };
