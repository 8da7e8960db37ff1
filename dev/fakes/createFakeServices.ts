import type { Services } from "@/services/Services";
import { createFakeCamera, type FakeCamera, type FakeCameraOptions } from "./camera";
import { createFakeCipher, createFakeRandom } from "./crypto";
import {
	createFakeAppState,
	createFakeClock,
	createFakeNetwork,
	type FakeAppState,
	type FakeClock,
	type FakeNetwork,
} from "./deviceState";
import {
	createFakeAppearance,
	createFakeDisplay,
	createFakeHaptics,
	createFakeSharing,
	type FakeAppearance,
	type FakeDisplay,
	type FakeHaptics,
	type FakeSharing,
} from "./output";
import {
	createFakeDatePicker,
	createFakeDocumentPicker,
	createFakePhotoPicker,
	type FakeDocumentPicker,
	type FakePhotoPicker,
} from "./pickers";
import {
	createFakeLocalAuthentication,
	createFakeScreenCapture,
	type FakeLocalAuthentication,
	type FakeScreenCapture,
} from "./protection";
import {
	createFakeFiles,
	createFakeKeychain,
	createFakePreferences,
	createMemoryStorage,
	type FakeKeychain,
	type StorageNamespace,
	type StringStorage,
} from "./storage";

export const DEFAULT_API_URL = "http://localhost:4000";

export interface FakeServicesOptions {
	apiUrl?: string;
	/** Backs preferences, keychain and files. */
	storage?: StringStorage;
	languageTags?: string[];
	isConnected?: boolean;
	isPasscodeSet?: boolean;
	isUnlockSuccessful?: boolean;
	camera?: FakeCameraOptions;
}

export interface FakeServices extends Services {
	appearance: FakeAppearance;
	appState: FakeAppState;
	camera: FakeCamera;
	clock: FakeClock;
	display: FakeDisplay;
	documentPicker: FakeDocumentPicker;
	haptics: FakeHaptics;
	keychain: FakeKeychain;
	localAuthentication: FakeLocalAuthentication;
	network: FakeNetwork;
	photoPicker: FakePhotoPicker;
	preferences: StorageNamespace;
	screenCapture: FakeScreenCapture;
	sharing: FakeSharing;
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
	const {
		apiUrl = DEFAULT_API_URL,
		storage = createMemoryStorage(),
		languageTags = ["en-GB"],
	} = options;
	return {
		appearance: createFakeAppearance(),
		appInfo: { apiUrl, version: "1.0.0", deviceName: "Preview phone" },
		appState: createFakeAppState(),
		camera: createFakeCamera(options.camera),
		cipher: createFakeCipher(),
		clock: createFakeClock(),
		datePicker: createFakeDatePicker(),
		display: createFakeDisplay(),
		documentPicker: createFakeDocumentPicker(),
		files: createFakeFiles(storage),
		haptics: createFakeHaptics(),
		keychain: createFakeKeychain(storage),
		localAuthentication: createFakeLocalAuthentication(options),
		locale: { getLanguageTags: () => languageTags },
		network: createFakeNetwork(options.isConnected),
		photoPicker: createFakePhotoPicker(),
		preferences: createFakePreferences(storage),
		random: createFakeRandom(),
		screenCapture: createFakeScreenCapture(),
		sharing: createFakeSharing(),
	};
}
