import { skipToken, useQuery } from "@tanstack/react-query";
import { useApiClient } from "./ApiClientContext";
import { createJpegDataUri, readDownloadBody } from "./binary";
import type { ApiClient } from "./client";

type PhotoSize = "full" | "thumbnail";

/** Goes through the API client, because an image view would keep an unencrypted disk cache. */
export async function fetchPhotoUri(
	client: ApiClient,
	photoPath: string,
	size: PhotoSize = "full",
): Promise<string> {
	const { data } = await client.get<{ 200: Blob }, unknown, true>({
		url: photoPath,
		query: size === "full" ? undefined : { size },
		responseType: "blob",
	});
	return createJpegDataUri(readDownloadBody(data));
}

/** The photo as a data URI, or null until it has loaded. A photoPath's content never changes. */
export function usePhotoUri(photoPath: string | null | undefined, size: PhotoSize): string | null {
	const client = useApiClient();
	const { data } = useQuery({
		queryKey: ["photo", photoPath, size],
		queryFn: photoPath ? () => fetchPhotoUri(client, photoPath, size) : skipToken,
		staleTime: "static",
		meta: { isSilent: true },
	});
	return data ?? null;
}
