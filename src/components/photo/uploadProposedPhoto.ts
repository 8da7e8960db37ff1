import { createUploadBody } from "@/api/binary";
import type { ApiClient } from "@/api/client";
import { proposePhoto } from "@/api/generated/sdk.gen";

/** The server accepts it only while the membership is pending. */
export async function uploadProposedPhoto(
	client: ApiClient,
	membershipId: string,
	photo: Uint8Array,
): Promise<void> {
	await proposePhoto({ client, path: { id: membershipId }, body: createUploadBody(photo) });
}
