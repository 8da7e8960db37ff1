import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

const SMALL_PHONE_MAX_HEIGHT = 640;
const SMALL_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Replaces the production entry's `SafeAreaProvider`, which measures no insets in a browser. */
export function PhoneInsets({ children }: { children: ReactNode }): ReactElement {
	const { width, height } = useWindowDimensions();
	const insets = height <= SMALL_PHONE_MAX_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
	return (
		<SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
			<SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
		</SafeAreaFrameContext>
	);
}
