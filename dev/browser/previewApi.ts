import type { AppStatus, CameraPermission, HapticEffect } from "@/services/Services";
import type { ScreenCaptureCall } from "../fakes/protection";

/** Device state at start-up. Playwright sets it with `page.addInitScript`. */
export interface PreviewOptions {
	/** Defaults to `undetermined`. */
	cameraPermission?: CameraPermission;
	/** The answer to the permission prompt. Defaults to `granted`. */
	cameraPromptAnswer?: CameraPermission;
	isPasscodeSet?: boolean;
	isUnlockSuccessful?: boolean;
	/** The system text size: 2 is 200 %. Defaults to 1. */
	fontScale?: number;
}

/** What the app has asked of the device since the page loaded. */
export interface PreviewState {
	isScanning: boolean;
	isTorchOn: boolean;
	isCaptureBlocked: boolean;
	isFullBrightness: boolean;
	screenCaptureCalls: ScreenCaptureCall[];
	hapticEffects: HapticEffect[];
	unlockPromptCount: number;
	openSettingsCount: number;
	sharedTexts: string[];
	sharedFileNames: string[];
}

/** Controls the fake device, for the control panel and for Playwright. */
export interface PreviewApi {
	/** Throws unless the scanner is on screen: see `PreviewState.isScanning`. */
	emitScan(text: string): void;
	/** Reports that the camera failed to start to the scanner on screen. */
	emitCameraError(): void;
	setCameraPermission(permission: CameraPermission): void;
	setAppStatus(status: AppStatus): void;
	setPasscodeSet(isPasscodeSet: boolean): void;
	setUnlockSuccessful(isUnlockSuccessful: boolean): void;
	/** Fails API requests and sockets. It survives a reload, which is then an offline cold start. */
	setAirplaneMode(isEnabled: boolean): void;
	getState(): PreviewState;
}

declare global {
	interface Window {
		crewmarkPreview: PreviewApi;
		crewmarkPreviewOptions?: PreviewOptions;
	}
}
