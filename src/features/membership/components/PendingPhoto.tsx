import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { createJpegDataUri } from "@/api/binary";
import { usePhotoUri } from "@/api/photos";
import { PhotoProposal } from "@/components/photo/PhotoProposal";
import { uploadProposedPhoto } from "@/components/photo/uploadProposedPhoto";
import { showToast } from "@/components/ui";
import { useMembership } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";

/** The photo of a pending request, which is uploaded as soon as it is chosen. */
export function PendingPhoto(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const { session } = useStores();
	const { id, proposedPhotoId } = useMembership();
	// usePhotoUri caches by path, and the query string gives each photo a path of its own.
	const storedUri = usePhotoUri(
		proposedPhotoId && `/memberships/${id}/photo?photoId=${proposedPhotoId}`,
		"full",
	);
	const upload = useMutation({
		async mutationFn(photo: Uint8Array) {
			await uploadProposedPhoto(client, id, photo);
			await session.reloadAccount();
		},
		onSuccess: () => showToast({ message: t("membership.photo.saved"), tone: "success" }),
	});
	const chosenPhoto = upload.isError ? undefined : upload.variables;

	return (
		<PhotoProposal
			imageUri={chosenPhoto ? createJpegDataUri(chosenPhoto) : storedUri}
			isSaving={upload.isPending}
			onChange={upload.mutate}
		/>
	);
}
