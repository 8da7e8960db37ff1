import sql from "sql-template-tag";
import { queryOptionalRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { EncodedPhoto } from "./encode.ts";
import type { PhotoSize, StoredPhoto } from "./schemas.ts";

export async function findPhotoJpeg(
	transaction: Transaction,
	photoId: string,
	size: PhotoSize,
): Promise<Buffer | null> {
	const column = size === "thumbnail" ? sql`thumbnail_jpeg` : sql`jpeg`;
	const row = await queryOptionalRow<{ jpeg: Buffer }>(
		transaction,
		sql`select ${column} as jpeg from photos where id = ${photoId}`,
	);
	return row?.jpeg ?? null;
}

/** Returns null if the organisation has no such membership. */
export function insertPhoto(
	transaction: Transaction,
	organisationId: string,
	membershipId: string,
	photo: EncodedPhoto,
): Promise<StoredPhoto | null> {
	return queryOptionalRow(
		transaction,
		sql`
			insert into photos (org_id, membership_id, jpeg, thumbnail_jpeg)
			select org_id, id, ${photo.jpeg}, ${photo.thumbnailJpeg}
			from memberships where org_id = ${organisationId} and id = ${membershipId}
			returning id as photo_id, get_photo_path(id) as photo_path`,
	);
}
