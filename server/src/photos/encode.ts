import sharp from "sharp";
import { ApiError } from "../http/api-error.ts";
import type { RawBody } from "../http/input.ts";

const PHOTO_SIZE_PIXELS = 600;
const THUMBNAIL_SIZE_PIXELS = 144;

export const photoBody: RawBody = { contentTypes: ["image/jpeg"], maxBytes: 1024 * 1024 };

// Uploads reach no decoder other than libjpeg's.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer"] });

export interface EncodedPhoto {
	jpeg: Buffer;
	thumbnailJpeg: Buffer;
}

function rejectUndecodable(): never {
	throw new ApiError("photo_invalid", "The body is not a complete JPEG image");
}

/** Re-encodes a 600 × 600 JPEG, which drops its metadata. Anything else is photo_invalid. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
	if (upload.length === 0) rejectUndecodable();
	const image = sharp(upload, { autoOrient: true });
	// metadata() reads the header only, so an image bomb is refused before it is decoded.
	const { width, height } = await image.metadata().catch(rejectUndecodable);
	if (width !== PHOTO_SIZE_PIXELS || height !== PHOTO_SIZE_PIXELS) {
		const expectedSize = `${PHOTO_SIZE_PIXELS} × ${PHOTO_SIZE_PIXELS}`;
		throw new ApiError(
			"photo_invalid",
			`Expected ${expectedSize} pixels, got ${width} × ${height}`,
		);
	}
	const [jpeg, thumbnailJpeg] = await Promise.all([
		image.clone().jpeg({ quality: 82 }).toBuffer(),
		image.clone().resize(THUMBNAIL_SIZE_PIXELS).jpeg({ quality: 75 }).toBuffer(),
	]).catch(rejectUndecodable);
	return { jpeg, thumbnailJpeg };
}
