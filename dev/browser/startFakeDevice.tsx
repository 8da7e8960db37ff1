import type { Services } from "@/services/Services";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import { createFakeSharing } from "../fakes/output";
import {
	blockTrafficWhileDisconnected,
	setAirplaneMode,
	trackBrowserConnection,
} from "./airplaneMode";
import { getApiUrl } from "./apiUrl";
import { applyFontScale } from "./applyFontScale";
import {
	browserDocumentPicker,
	browserPhotoPicker,
	downloadFile,
	encodePhoto,
} from "./browserFiles";
import { PORTRAIT_URL, PortraitFeed, ScannerFeed } from "./cameraFeeds";
import { DateDialog } from "./DateDialog";
import type { PreviewApi } from "./previewApi";

function createPreviewApi(fakes: FakeServices): PreviewApi {
	const { camera, localAuthentication, screenCapture, sharing } = fakes;
	return {
		emitScan: camera.emitScan,
		emitCameraError: camera.emitError,
		setAppStatus: fakes.appState.setStatus,
		setAirplaneMode: (isEnabled) => setAirplaneMode(fakes.network, isEnabled),
		setCameraPermission(permission) {
			camera.permission = permission;
		},
		setPasscodeSet(isPasscodeSet) {
			localAuthentication.isPasscodeSet = isPasscodeSet;
		},
		setUnlockSuccessful(isUnlockSuccessful) {
			localAuthentication.isUnlockSuccessful = isUnlockSuccessful;
		},
		getState: () => ({
			isScanning: camera.isScanning(),
			isTorchOn: camera.isTorchOn(),
			isCaptureBlocked: screenCapture.isBlocked(),
			isFullBrightness: fakes.display.isFullBrightness(),
			screenCaptureCalls: screenCapture.calls,
			hapticEffects: fakes.haptics.playedEffects,
			unlockPromptCount: localAuthentication.promptMessages.length,
			openSettingsCount: camera.openSettingsCount,
			sharedTexts: sharing.sharedTexts,
			sharedFileNames: sharing.sharedFiles.map((file) => file.name),
		}),
	};
}

/** Creates the browser's services and publishes their controls as `window.crewmarkPreview`. */
export function startFakeDevice(): Services {
	const options = window.crewmarkPreviewOptions ?? {};
	if (options.fontScale) applyFontScale(options.fontScale);
	const fakes: FakeServices = {
		...createFakeServices({
			apiUrl: getApiUrl(),
			storage: localStorage,
			languageTags: [...navigator.languages],
			isPasscodeSet: options.isPasscodeSet,
			isUnlockSuccessful: options.isUnlockSuccessful,
			camera: {
				permission: options.cameraPermission ?? "undetermined",
				promptAnswer: options.cameraPromptAnswer,
				capturePhoto: () => encodePhoto(PORTRAIT_URL),
				scannerFeed: <ScannerFeed />,
				portraitFeed: <PortraitFeed />,
			},
		}),
		sharing: createFakeSharing(downloadFile),
	};
	trackBrowserConnection(fakes.network);
	blockTrafficWhileDisconnected(fakes.network, fakes.appInfo.apiUrl);
	window.crewmarkPreview = createPreviewApi(fakes);

	return {
		...fakes,
		datePicker: { Dialog: DateDialog },
		documentPicker: browserDocumentPicker,
		photoPicker: browserPhotoPicker,
	};
}
