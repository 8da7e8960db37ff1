import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { PHOTO_SIZE_PX } from "../Services";
import { deleteIfExists } from "./files";

const JPEG_QUALITY = 0.85;

/** Converts the cached image at `uri` to a square JPEG, and deletes it and the output file. */
export async function encodePhoto(uri: string): Promise<Uint8Array> {
	const temporaryFiles = [new File(uri)];
	const context = ImageManipulator.manipulate(uri);
	try {
		// The rendered size reflects the EXIF orientation; the size that a picker reports may not.
		const original = await context.renderAsync();
		const { width, height } = original;
		original.release();

		const side = Math.min(width, height);
		const originX = Math.floor((width - side) / 2);
		const originY = Math.floor((height - side) / 2);
		context.crop({ originX, originY, width: side, height: side });
		context.resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX });

		const square = await context.renderAsync();
		const output = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
		square.release();

		const outputFile = new File(output.uri);
		temporaryFiles.push(outputFile);
		return await outputFile.bytes();
	} finally {
		context.release();
		temporaryFiles.forEach(deleteIfExists);
	}
}
