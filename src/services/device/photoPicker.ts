import * as ImagePicker from "expo-image-picker";
import type { PhotoPickerService } from "../Services";
import { encodePhoto } from "./encodePhoto";

const OPTIONS: ImagePicker.ImagePickerOptions = {
	mediaTypes: ["images"],
	allowsEditing: true,
	aspect: [1, 1],
};

export const photoPicker: PhotoPickerService = {
	async pickPhoto(source) {
		// The system gallery picker needs no permission.
		if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
			return { status: "permissionDenied" };
		}
		const result =
			source === "camera"
				? await ImagePicker.launchCameraAsync(OPTIONS)
				: await ImagePicker.launchImageLibraryAsync(OPTIONS);
		const asset = result.assets?.[0];
		if (!asset) return { status: "cancelled" };
		return { status: "picked", bytes: await encodePhoto(asset.uri) };
	},
	async getPendingPhoto() {
		const result = await ImagePicker.getPendingResultAsync();
		const asset = result && "assets" in result ? result.assets?.[0] : undefined;
		return asset ? encodePhoto(asset.uri) : null;
	},
};
