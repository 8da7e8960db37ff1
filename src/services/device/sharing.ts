import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "../Services";
import { deleteIfExists } from "./files";

export function createSharing(): SharingService {
	const temporaryDirectory = new Directory(Paths.cache, "sharing");
	// A file remains when the process ended while the share sheet was open.
	deleteIfExists(temporaryDirectory);

	return {
		async shareText(text) {
			await Share.share({ message: text });
		},
		async shareFile({ name, mimeType, bytes }) {
			temporaryDirectory.create({ idempotent: true });
			const file = new File(temporaryDirectory, name);
			try {
				file.write(bytes);
				await shareAsync(file.uri, { mimeType });
			} finally {
				deleteIfExists(file);
			}
		},
	};
}
