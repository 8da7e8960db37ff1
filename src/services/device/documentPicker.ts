import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { DocumentPickerService } from "../Services";
import { deleteIfExists } from "./files";

export const documentPicker: DocumentPickerService = {
	async pickDocument({ mimeTypes, maxBytes }) {
		const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
		const asset = result.assets?.[0];
		if (!asset) return { status: "cancelled" };

		// The copy's size is exact, whereas an Android provider may omit asset.size.
		const cachedCopy = new File(asset.uri);
		try {
			if (cachedCopy.size > maxBytes) return { status: "tooLarge", name: asset.name };
			return { status: "picked", name: asset.name, bytes: await cachedCopy.bytes() };
		} finally {
			deleteIfExists(cachedCopy);
		}
	},
};
