import type {
	AppearanceService,
	DisplayService,
	HapticEffect,
	HapticsService,
	SharedFile,
	SharingService,
	ThemePreference,
} from "@/services/Services";

export interface FakeAppearance extends AppearanceService {
	theme: ThemePreference;
	rootBackgroundColor: string | null;
	isSplashScreenVisible: boolean;
}

export function createFakeAppearance(): FakeAppearance {
	const appearance: FakeAppearance = {
		theme: "system",
		rootBackgroundColor: null,
		isSplashScreenVisible: true,
		setTheme(theme) {
			appearance.theme = theme;
		},
		setRootBackgroundColor(color) {
			appearance.rootBackgroundColor = color;
		},
		hideSplashScreen() {
			appearance.isSplashScreenVisible = false;
		},
	};
	return appearance;
}

export interface FakeDisplay extends DisplayService {
	isFullBrightness(): boolean;
	isKeepAwakeRequested(): boolean;
}

export function createFakeDisplay(): FakeDisplay {
	const requests = new Set<symbol>();
	let isKeepAwakeRequested = false;
	return {
		isKeepAwakeRequested: () => isKeepAwakeRequested,
		requestKeepAwake() {
			isKeepAwakeRequested = true;
			return () => {
				isKeepAwakeRequested = false;
			};
		},
		isFullBrightness: () => requests.size > 0,
		requestFullBrightness() {
			const request = Symbol();
			requests.add(request);
			return () => void requests.delete(request);
		},
	};
}

export interface FakeHaptics extends HapticsService {
	playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
	const playedEffects: HapticEffect[] = [];
	return { playedEffects, play: (effect) => void playedEffects.push(effect) };
}

export interface FakeSharing extends SharingService {
	sharedTexts: string[];
	sharedFiles: SharedFile[];
}

export function createFakeSharing(onShareFile?: (file: SharedFile) => void): FakeSharing {
	const sharedTexts: string[] = [];
	const sharedFiles: SharedFile[] = [];
	return {
		sharedTexts,
		sharedFiles,
		shareText: async (text) => void sharedTexts.push(text),
		async shareFile(file) {
			sharedFiles.push(file);
			onShareFile?.(file);
		},
	};
}
