import {
	type DocumentPickerService,
	PHOTO_SIZE_PX,
	type PhotoPickerService,
	type SharedFile,
} from "@/services/Services";

function chooseFile(mimeTypes: string[]): Promise<File | null> {
	return new Promise((resolve) => {
		const input = document.createElement("input");
		input.type = "file";
		input.accept = mimeTypes.join(",");
		input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
		input.addEventListener("cancel", () => resolve(null));
		input.click();
	});
}

/** Encodes the centre square of the image at `url` as a JPEG. */
export async function encodePhoto(url: string): Promise<Uint8Array> {
	const image = new Image();
	image.src = url;
	await image.decode();
	const canvas = new OffscreenCanvas(PHOTO_SIZE_PX, PHOTO_SIZE_PX);
	const scale = PHOTO_SIZE_PX / Math.min(image.width, image.height);
	const width = image.width * scale;
	const height = image.height * scale;
	canvas
		.getContext("2d")
		?.drawImage(image, (PHOTO_SIZE_PX - width) / 2, (PHOTO_SIZE_PX - height) / 2, width, height);
	const blob = await canvas.convertToBlob({ type: "image/jpeg" });
	return new Uint8Array(await blob.arrayBuffer());
}

export const browserPhotoPicker: PhotoPickerService = {
	async pickPhoto() {
		const file = await chooseFile(["image/*"]);
		if (!file) return { status: "cancelled" };
		return { status: "picked", bytes: await encodePhoto(URL.createObjectURL(file)) };
	},
	getPendingPhoto: async () => null,
};

export const browserDocumentPicker: DocumentPickerService = {
	async pickDocument({ mimeTypes, maxBytes }) {
		const file = await chooseFile(mimeTypes);
		if (!file) return { status: "cancelled" };
		if (file.size > maxBytes) return { status: "tooLarge", name: file.name };
		return { status: "picked", name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
	},
};

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
	link.download = name;
	link.click();
}
