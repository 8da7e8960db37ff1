import { Directory, File, Paths } from "expo-file-system";
import type { FileService } from "../Services";

export function deleteIfExists(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

function createDocumentDirectory(name: string): Directory {
	const directory = new Directory(Paths.document, name);
	directory.create({ idempotent: true });
	return directory;
}

/**
 * Neither a write nor an overwriting move is atomic, so content passes through three locations:
 * the partial file while it is written, `staged/` once it is complete, then `files/`. Each
 * operation first commits what an interruption left in `staged/`. The calls are synchronous, so
 * operations never interleave.
 */
export function createFiles(): FileService {
	const stagedDirectory = createDocumentDirectory("staged");
	const committedDirectory = createDocumentDirectory("files");

	function commitStagedFiles(): void {
		for (const file of stagedDirectory.list()) {
			file.moveSync(new File(committedDirectory, file.name), { overwrite: true });
		}
	}

	return {
		async read(name) {
			commitStagedFiles();
			const file = new File(committedDirectory, name);
			return file.exists ? file.bytesSync() : null;
		},
		async write(name, bytes) {
			commitStagedFiles();
			const partialFile = new File(Paths.document, "write.partial");
			partialFile.write(bytes);
			partialFile.moveSync(new File(stagedDirectory, name));
			commitStagedFiles();
		},
		async remove(name) {
			commitStagedFiles();
			deleteIfExists(new File(committedDirectory, name));
		},
		async listNames() {
			commitStagedFiles();
			return committedDirectory.list().map((file) => file.name);
		},
	};
}
