import type {
	DisplayService,
	HapticEffect,
	HapticsService,
	SharedFile,
	SharingService,
} from "@/services/Services";

export interface FakeDisplay extends DisplayService {
	isFullBrightness(): boolean;
}

export function createFakeDisplay(): FakeDisplay {
	const requests = new Set<symbol>();
	return {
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
