import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import Camera from "lucide-react-native/icons/camera";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { createJpegDataUri } from "@/api/binary";
import { Banner, Button, Columns } from "@/components/ui";
import type { PortraitViewHandle } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, radii } from "@/theme";
import { FramingGuide } from "./FramingGuide";

/** Leaves room for the sheet's header and buttons on a short screen. */
const MAX_FRAME_HEIGHT_RATIO = 0.45;

/** The front camera under a framing guide, then the captured photo to keep or retake. */
export function PortraitCapture({ onAccept }: { onAccept(photo: Uint8Array): void }): ReactElement {
	const { t } = useTranslation();
	const { camera } = useServices();
	const styles = useStyles();
	const maxWidth = useWindowDimensions().height * MAX_FRAME_HEIGHT_RATIO;
	const viewRef = useRef<PortraitViewHandle>(null);
	const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "failed">("starting");
	const capture = useMutation({
		mutationFn: async () => viewRef.current?.capturePhoto(),
		meta: { isSilent: true, isReadOnly: true },
	});
	const photo = capture.data;

	return (
		<>
			<View style={[styles.frame, { maxWidth }]}>
				<camera.PortraitView
					ref={viewRef}
					style={StyleSheet.absoluteFill}
					onReady={() => setCameraStatus("ready")}
					onError={() => setCameraStatus("failed")}
				/>
				{photo ? (
					<Image
						source={{ uri: createJpegDataUri(photo) }}
						accessibilityLabel={t("membership.photo.preview")}
						cachePolicy="none"
						style={StyleSheet.absoluteFill}
					/>
				) : (
					<FramingGuide />
				)}
			</View>
			{(cameraStatus === "failed" || capture.isError) && (
				<Banner tone="danger" message={t("membership.photo.cameraFailed")} />
			)}
			{photo ? (
				<Columns>
					<Button
						variant="secondary"
						label={t("membership.photo.retake")}
						onPress={capture.reset}
					/>
					<Button label={t("membership.photo.use")} onPress={() => onAccept(photo)} />
				</Columns>
			) : (
				<Button
					icon={Camera}
					label={t("membership.photo.capture")}
					isDisabled={cameraStatus !== "ready"}
					isLoading={capture.isPending}
					onPress={capture.mutate}
				/>
			)}
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: {
		alignSelf: "center",
		width: "100%",
		aspectRatio: 1,
		overflow: "hidden",
		borderRadius: radii.card,
		backgroundColor: colors.cameraBackground,
	},
}));
