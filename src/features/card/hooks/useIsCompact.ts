import { useSafeAreaFrame } from "react-native-safe-area-context";
import { useIsLargeText } from "@/components/ui";

const MIN_REGULAR_HEIGHT = 760;

/** True on a short screen or under large text: the card then shrinks to keep the QR visible. */
export function useIsCompact(): boolean {
	const isLargeText = useIsLargeText();
	return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT || isLargeText;
}
