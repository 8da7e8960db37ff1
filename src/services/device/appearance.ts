import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { AppearanceService } from "../Services";

/** Call it before the first render, which would otherwise hide the splash screen. */
export function createAppearance(): AppearanceService {
	SplashScreen.preventAutoHideAsync().catch(console.warn);
	return {
		setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
		setRootBackgroundColor: (color) => void setBackgroundColorAsync(color).catch(console.warn),
		hideSplashScreen: SplashScreen.hide,
	};
}
