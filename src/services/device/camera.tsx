import { type BarcodeSettings, Camera, CameraView } from "expo-camera";
import { openSettings } from "expo-linking";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import type { CameraService, PortraitViewProps, ScannerViewProps } from "../Services";
import { encodePhoto } from "./encodePhoto";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

function ScannerView({ isTorchOn, onScan, onError, style }: ScannerViewProps): ReactElement {
	return (
		<CameraView
			style={style}
			facing="back"
			enableTorch={isTorchOn}
			barcodeScannerSettings={QR_ONLY}
			onBarcodeScanned={(result) => onScan(result.data)}
			onMountError={onError}
		/>
	);
}

function PortraitView({ ref, onReady, onError, style }: PortraitViewProps): ReactElement {
	const cameraRef = useRef<CameraView>(null);

	useImperativeHandle(ref, () => ({
		async capturePhoto() {
			const picture = await cameraRef.current?.takePictureAsync();
			if (!picture) throw new Error("capturePhoto() requires a mounted PortraitView");
			return encodePhoto(picture.uri);
		},
	}));

	return (
		<CameraView
			ref={cameraRef}
			style={style}
			facing="front"
			onCameraReady={onReady}
			onMountError={onError}
		/>
	);
}

export const camera: CameraService = {
	getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
	// Ignores canAskAgain, which Android can wrongly report as false.
	requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
	openSystemSettings: openSettings,
	ScannerView,
	PortraitView,
};
