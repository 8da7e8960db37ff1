import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { createSerialQueue } from "../createSerialQueue";
import type { AppStateService, DisplayService } from "../Services";

/** The screen stays awake while either tag is active. */
const BRIGHTNESS_TAG = "fullBrightness";
const KEEP_AWAKE_TAG = "keepAwake";

export function createDisplay(appState: AppStateService): DisplayService {
	const enqueue = createSerialQueue();
	const requests = new Set<symbol>();
	/** The user's brightness while it is overridden, else null. */
	let userBrightness: number | null = null;

	async function overrideBrightness(): Promise<void> {
		userBrightness = await Brightness.getBrightnessAsync();
		await Promise.all([Brightness.setBrightnessAsync(1), activateKeepAwakeAsync(BRIGHTNESS_TAG)]);
	}

	async function restoreBrightness(brightness: number): Promise<void> {
		userBrightness = null;
		await Promise.all([
			// Android overrides the window's brightness; iOS changes the system's, which outlasts the app.
			Platform.OS === "android"
				? Brightness.restoreSystemBrightnessAsync()
				: Brightness.setBrightnessAsync(brightness),
			deactivateKeepAwake(BRIGHTNESS_TAG),
		]);
	}

	function updateBrightness(): void {
		enqueue(async () => {
			const isOverrideNeeded = requests.size > 0 && appState.getStatus() === "active";
			if (isOverrideNeeded && userBrightness === null) await overrideBrightness();
			if (!isOverrideNeeded && userBrightness !== null) await restoreBrightness(userBrightness);
		}).catch(console.warn);
	}

	appState.subscribe(updateBrightness);

	return {
		requestKeepAwake() {
			enqueue(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG)).catch(console.warn);
			return () => void enqueue(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(console.warn);
		},

		requestFullBrightness() {
			const request = Symbol();
			requests.add(request);
			updateBrightness();
			return () => {
				requests.delete(request);
				updateBrightness();
			};
		},
	};
}
