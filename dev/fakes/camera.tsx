import { type ReactElement, type ReactNode, useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import type {
	CameraPermission,
	CameraService,
	PortraitViewProps,
	ScannerViewProps,
} from "@/services/Services";

export interface FakeCameraOptions {
	permission?: CameraPermission;
	/** The user's answer to the permission prompt, which appears only while `undetermined`. */
	promptAnswer?: CameraPermission;
	capturePhoto?(): Promise<Uint8Array>;
	/** Drawn in place of the camera's image. */
	scannerFeed?: ReactNode;
	portraitFeed?: ReactNode;
}

export interface FakeCamera extends CameraService {
	permission: CameraPermission;
	promptAnswer: CameraPermission;
	openSettingsCount: number;
	/** Serves `PortraitView`'s `capturePhoto`. */
	capturePhoto(): Promise<Uint8Array>;
	/** True while a `ScannerView` is mounted. */
	isScanning(): boolean;
	isTorchOn(): boolean;
	/** Reports `text` to the mounted `ScannerView`. Throws when there is none. */
	emitScan(text: string): void;
	/** Reports a failure to start to the mounted `ScannerView`. */
	emitError(): void;
}

async function rejectCapture(): Promise<Uint8Array> {
	throw new Error("Set camera.capturePhoto before capturing with the fake camera");
}

export function createFakeCamera(options: FakeCameraOptions = {}): FakeCamera {
	const mountedScanners = new Set<ScannerViewProps>();

	function ScannerView(props: ScannerViewProps): ReactElement {
		useEffect(() => {
			mountedScanners.add(props);
			return () => void mountedScanners.delete(props);
		}, [props]);
		return (
			<View testID="scanner-view" style={props.style}>
				{options.scannerFeed}
			</View>
		);
	}

	function PortraitView({ ref, onReady, style }: PortraitViewProps): ReactElement {
		useImperativeHandle(ref, () => ({ capturePhoto: () => camera.capturePhoto() }));
		useEffect(() => {
			onReady?.();
		}, [onReady]);
		return (
			<View testID="portrait-view" style={style}>
				{options.portraitFeed}
			</View>
		);
	}

	const camera: FakeCamera = {
		permission: options.permission ?? "granted",
		promptAnswer: options.promptAnswer ?? "granted",
		openSettingsCount: 0,
		capturePhoto: options.capturePhoto ?? rejectCapture,
		ScannerView,
		PortraitView,
		getPermission: async () => camera.permission,
		async requestPermission() {
			if (camera.permission === "undetermined") camera.permission = camera.promptAnswer;
			return camera.permission;
		},
		async openSystemSettings() {
			camera.openSettingsCount += 1;
		},
		isScanning: () => mountedScanners.size > 0,
		isTorchOn: () => [...mountedScanners].some((scanner) => scanner.isTorchOn),
		emitScan(text) {
			if (!camera.isScanning()) throw new Error("emitScan() requires a mounted ScannerView");
			for (const scanner of [...mountedScanners]) scanner.onScan(text);
		},
		emitError() {
			for (const scanner of [...mountedScanners]) scanner.onError?.();
		},
	};
	return camera;
}
