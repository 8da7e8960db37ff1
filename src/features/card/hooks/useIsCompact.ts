import { useSafeAreaFrame } from "react-native-safe-area-context";

const MIN_REGULAR_HEIGHT = 760;

/** True on a short screen, where the card shrinks its photo and margins to keep the QR visible. */
export function useIsCompact(): boolean {
	return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
