import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
	selectionAsync,
} from "expo-haptics";
import type { HapticEffect, HapticsService } from "../Services";

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
	tap: () => impactAsync(ImpactFeedbackStyle.Light),
	selection: () => selectionAsync(),
	heavyImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
	play: (effect) => void EFFECT_PLAYERS[effect]().catch(console.warn),
};
