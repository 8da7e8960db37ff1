import type { ComponentProps, ReactElement } from "react";
import { usePhotoUri } from "@/api/photos";
import { Avatar } from "@/components/ui";

const MAX_THUMBNAIL_SIZE = 56;

type PersonPhotoProps = Omit<ComponentProps<typeof Avatar>, "imageUri"> & {
	photoPath: string | null | undefined;
};

/** Shows initials, then the thumbnail that a list has usually loaded, then the full photo. */
export function PersonPhoto({ photoPath, ...avatarProps }: PersonPhotoProps): ReactElement {
	const isLarge = (avatarProps.size ?? 0) > MAX_THUMBNAIL_SIZE;
	const thumbnailUri = usePhotoUri(photoPath, "thumbnail");
	const fullUri = usePhotoUri(isLarge ? photoPath : null, "full");
	return <Avatar {...avatarProps} imageUri={fullUri ?? thumbnailUri} />;
}
