import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useCaptureBlock } from "@/components/protection/useCaptureBlock";
import { useServices } from "@/services/ServicesContext";
import { useAppStatus } from "@/services/useAppStatus";
import { createThemedStyles } from "@/theme";
import { CameraNotice } from "./components/CameraNotice";
import { LateRefusalAlert } from "./components/LateRefusalAlert";
import { Scanner } from "./components/Scanner";
import { useCameraPermission } from "./hooks/useCameraPermission";
import { useScanSession } from "./hooks/useScanSession";

export function ScanScreen(): ReactElement {
	const styles = useStyles();
	const { camera } = useServices();
	// False on another tab, which releases the camera.
	const isCaptureBlocked = useCaptureBlock();
	const isInBackground = useAppStatus() === "background";
	const { permission, requestPermission } = useCameraPermission();
	const [hasCameraFailed, setHasCameraFailed] = useState(false);
	const session = useScanSession();
	const lateRefusal = useStore(session, ({ lateRefusals }) => lateRefusals[0] ?? null);

	function renderContent(): ReactElement | null {
		if (permission === "undetermined") {
			return <CameraNotice state="undetermined" onAction={requestPermission} />;
		}
		if (permission === "denied") {
			return <CameraNotice state="denied" onAction={() => void camera.openSystemSettings()} />;
		}
		if (hasCameraFailed) {
			return <CameraNotice state="failed" onAction={() => setHasCameraFailed(false)} />;
		}
		if (permission === null || !isCaptureBlocked || isInBackground) return null;
		return <Scanner session={session} onCameraError={() => setHasCameraFailed(true)} />;
	}

	return (
		<View style={styles.screen}>
			{renderContent()}
			<LateRefusalAlert
				key={lateRefusal?.scanId}
				scan={lateRefusal}
				onClose={session.getState().dismissLateRefusal}
			/>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.cameraBackground },
}));
