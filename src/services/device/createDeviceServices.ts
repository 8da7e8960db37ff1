import { getLocales } from "expo-localization";
import type { Services } from "../Services";
import { createAppearance } from "./appearance";
import { getAppInfo } from "./appInfo";
import { appState } from "./appState";
import { camera } from "./camera";
import { cipher, random } from "./crypto";
import { datePicker } from "./datePicker";
import { createDisplay } from "./display";
import { documentPicker } from "./documentPicker";
import { createFiles } from "./files";
import { haptics } from "./haptics";
import { createKeychain } from "./keychain";
import { createLocalAuthentication } from "./localAuthentication";
import { createNetwork } from "./network";
import { photoPicker } from "./photoPicker";
import { createPreferences } from "./preferences";
import { createScreenCapture } from "./screenCapture";
import { createSharing } from "./sharing";

/** Call once per process: the services hold subscriptions that never end. */
export function createDeviceServices(): Services {
	const preferences = createPreferences();
	return {
		appearance: createAppearance(),
		appInfo: getAppInfo(),
		appState,
		camera,
		cipher,
		clock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
		datePicker,
		display: createDisplay(appState),
		documentPicker,
		files: createFiles(),
		haptics,
		keychain: createKeychain(preferences),
		localAuthentication: createLocalAuthentication(),
		locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
		network: createNetwork(),
		photoPicker,
		preferences,
		random,
		screenCapture: createScreenCapture(appState),
		sharing: createSharing(),
	};
}
