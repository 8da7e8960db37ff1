import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { createJpegDataUri, createUploadBody } from "@/api/binary";
import { uploadPersonPhoto } from "@/api/generated/sdk.gen";
import { showToast } from "@/components/ui";
import type { PhotoSource } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";

const MUTATION_KEY = ["uploadPersonPhoto"];
/** Holds the membership id for which the picker is open, in case Android restarts the app. */
const PICKER_OWNER_KEY = "photoPickerMembershipId";

type PhotoUpload = {
	pickPhoto(source: PhotoSource): Promise<void>;
	/** A data URI of the photo that is being uploaded or was uploaded last. */
	previewUri: string | null;
	isUploading: boolean;
};

export function usePhotoUpload(
	membershipId: string,
	onUploaded: (photoId: string) => void,
): PhotoUpload {
	const { t } = useTranslation();
	const client = useApiClient();
	const { camera, photoPicker, preferences } = useServices();
	const [uploadedPhoto, setUploadedPhoto] = useState<Uint8Array | null>(null);

	const upload = useMutation({
		mutationKey: MUTATION_KEY,
		mutationFn: (photo: Uint8Array) =>
			uploadPersonPhoto({ client, path: { id: membershipId }, body: createUploadBody(photo) }),
		meta: { isReadOnly: true },
		onSuccess({ data }, photo) {
			setUploadedPhoto(photo);
			onUploaded(data.photoId);
		},
	});

	function reportUnreadablePhoto(): void {
		showToast({ tone: "danger", message: t("errors.photo_invalid") });
	}

	async function pickPhoto(source: PhotoSource): Promise<void> {
		preferences.setItem(PICKER_OWNER_KEY, membershipId);
		const result = await photoPicker.pickPhoto(source).catch(reportUnreadablePhoto);
		preferences.removeItem(PICKER_OWNER_KEY);
		if (result?.status === "picked") upload.mutate(result.bytes);
		if (result?.status === "permissionDenied") {
			showToast({
				tone: "danger",
				message: t("people.photo.permissionDenied"),
				action: { label: t("people.photo.openSettings"), onPress: camera.openSystemSettings },
			});
		}
	}

	const restorePendingPhoto = useEffectEvent(async () => {
		if (preferences.getItem(PICKER_OWNER_KEY) !== membershipId) return;
		preferences.removeItem(PICKER_OWNER_KEY);
		const photo = await photoPicker.getPendingPhoto().catch(reportUnreadablePhoto);
		if (photo) upload.mutate(photo);
	});
	useEffect(() => {
		void restorePendingPhoto();
	}, []);

	const previewPhoto = upload.isPending ? upload.variables : uploadedPhoto;
	return {
		pickPhoto,
		previewUri: previewPhoto && createJpegDataUri(previewPhoto),
		isUploading: upload.isPending,
	};
}

/** A form must not be submitted while this is true: its photoId is about to change. */
export function useIsUploadingPhoto(): boolean {
	return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
