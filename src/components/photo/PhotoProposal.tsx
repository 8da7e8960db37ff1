import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import ScanFace from "lucide-react-native/icons/scan-face";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Banner, Button, Columns, IconTile, Panel, Sheet, Text } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { PortraitCapture } from "./PortraitCapture";

const PREVIEW_SIZE = 72;

type PhotoProposalProps = {
	/** A data URI of the current photo. */
	imageUri: string | null;
	/** Receives a JPEG that is ready to upload. */
	onChange(photo: Uint8Array): void;
	isSaving?: boolean;
};

/** Lets an applicant take or choose the photo that an admin will review. */
export function PhotoProposal({
	imageUri,
	onChange,
	isSaving = false,
}: PhotoProposalProps): ReactElement {
	const { t } = useTranslation();
	const { camera, photoPicker } = useServices();
	const [isCameraOpen, setIsCameraOpen] = useState(false);
	const [failure, setFailure] = useState<"permissionDenied" | "unreadable" | null>(null);

	const restorePhoto = useEffectEvent((photo: Uint8Array | null) => photo && onChange(photo));
	useEffect(() => {
		photoPicker.getPendingPhoto().then(restorePhoto, () => setFailure("unreadable"));
	}, [photoPicker]);

	async function openCamera(): Promise<void> {
		const isGranted = (await camera.requestPermission()) === "granted";
		setFailure(isGranted ? null : "permissionDenied");
		setIsCameraOpen(isGranted);
	}

	async function choosePhoto(): Promise<void> {
		const result = await photoPicker.pickPhoto("gallery").catch(() => null);
		setFailure(result ? null : "unreadable");
		if (result?.status === "picked") onChange(result.bytes);
	}

	const settingsAction = {
		label: t("membership.photo.openSettings"),
		onPress: camera.openSystemSettings,
	};
	const buttonProps = { variant: "secondary", size: "compact", isDisabled: isSaving } as const;

	return (
		<Panel>
			<View style={styles.summary}>
				{imageUri ? (
					<Avatar
						name=""
						imageUri={imageUri}
						size={PREVIEW_SIZE}
						aria-label={t("membership.photo.preview")}
					/>
				) : (
					<IconTile icon={ScanFace} tone="primary" size={PREVIEW_SIZE} />
				)}
				<View style={styles.text}>
					<Text variant="bodyStrong">{t("membership.photo.title")}</Text>
					<Text variant="caption" color="textMuted">
						{isSaving
							? t("membership.photo.saving")
							: t(imageUri ? "membership.photo.added" : "membership.photo.optional")}
					</Text>
				</View>
			</View>
			{failure && (
				<Banner
					tone="danger"
					message={t(`membership.photo.${failure}`)}
					action={failure === "permissionDenied" ? settingsAction : undefined}
				/>
			)}
			<Columns>
				<Button
					{...buttonProps}
					icon={Camera}
					label={t("membership.photo.camera")}
					onPress={openCamera}
				/>
				<Button
					{...buttonProps}
					icon={ImageIcon}
					label={t("membership.photo.gallery")}
					onPress={choosePhoto}
				/>
			</Columns>
			<Sheet
				isOpen={isCameraOpen}
				onClose={() => setIsCameraOpen(false)}
				title={t("membership.photo.title")}
				message={t("membership.photo.guide")}
			>
				<PortraitCapture
					onAccept={(photo) => {
						setIsCameraOpen(false);
						onChange(photo);
					}}
				/>
			</Sheet>
		</Panel>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	text: { flex: 1, gap: 2 },
});
