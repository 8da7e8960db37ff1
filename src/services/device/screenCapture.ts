import {
	allowScreenCaptureAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { AppStateService, ScreenCaptureService } from "../Services";

const REASSERTION_KEY = "screenCapture.reassertion";
const MAX_BLUR_INTENSITY = 1;

/** Native calls reject where blocking is unavailable; the app then works without it. */
export function createScreenCapture(appState: AppStateService): ScreenCaptureService {
	const heldKeys = new Set<string>();

	// A recreated Android activity loses FLAG_SECURE, and the library skips the native call for a
	// key that it holds. A temporary key forces that call; heldKeys retries any that rejected.
	async function reassertBlocking(): Promise<void> {
		const keys = [REASSERTION_KEY, ...heldKeys];
		await Promise.allSettled(keys.map((key) => preventScreenCaptureAsync(key)));
		await allowScreenCaptureAsync(REASSERTION_KEY);
	}

	appState.subscribe((status) => {
		if (status === "active" && heldKeys.size > 0) reassertBlocking().catch(console.warn);
	});
	if (Platform.OS === "ios") {
		enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY).catch(console.warn);
	}

	return {
		block(key) {
			heldKeys.add(key);
			return preventScreenCaptureAsync(key).catch(console.warn);
		},
		unblock(key) {
			heldKeys.delete(key);
			return allowScreenCaptureAsync(key).catch(console.warn);
		},
	};
}
