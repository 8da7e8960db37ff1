import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through VoiceOver or TalkBack. */
export function announceMessage(message: string): void {
	AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` when it appears and each time that it changes. */
export function useAnnouncement(message: string | null | undefined): void {
	useEffect(() => {
		if (message) announceMessage(message);
	}, [message]);
}
