import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import type { CameraPermission } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";

type CameraPermissionState = {
	/** Null until the device has answered. */
	permission: CameraPermission | null;
	requestPermission(): void;
};

/** Asks on each focus, which prompts only when the system still allows it. */
export function useCameraPermission(): CameraPermissionState {
	const { appState, camera } = useServices();
	const [permission, setPermission] = useState<CameraPermission | null>(null);

	useFocusEffect(
		useCallback(() => {
			void camera.getPermission().then(async (currentPermission) => {
				setPermission(currentPermission);
				if (currentPermission !== "granted") setPermission(await camera.requestPermission());
			});
			// The user may return from the system settings. A prompt here would loop on Android.
			return appState.subscribe((status) => {
				if (status === "active") void camera.getPermission().then(setPermission);
			});
		}, [appState, camera]),
	);

	return {
		permission,
		requestPermission: () => void camera.requestPermission().then(setPermission),
	};
}
