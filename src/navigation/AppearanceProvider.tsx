import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { resolveLanguage, setLanguage } from "@/i18n";
import { useServices } from "@/services/ServicesContext";
import { usePreference } from "@/stores/StoresContext";
import { ThemeProvider, useAppFonts, useTheme } from "@/theme";

/** Matches the status bar and the native root view to the theme. */
function SystemViews(): ReactElement {
	const { appearance } = useServices();
	const { colorScheme, colors } = useTheme();
	useLayoutEffect(() => appearance.setRootBackgroundColor(colors.background), [appearance, colors]);
	return <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />;
}

/** Applies the theme and language preferences, and renders `children` once the fonts are loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
	const { appearance, locale } = useServices();
	const areFontsLoaded = useAppFonts();
	const theme = usePreference("theme");
	const language = usePreference("language");
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const colorScheme = theme === "system" ? systemScheme : theme;

	useLayoutEffect(() => appearance.setTheme(theme), [appearance, theme]);
	useLayoutEffect(() => {
		const [systemLanguageTag = "en"] = locale.getLanguageTags();
		setLanguage(language === "system" ? resolveLanguage(systemLanguageTag) : language);
	}, [language, locale]);

	return (
		<ThemeProvider colorScheme={colorScheme}>
			<SystemViews />
			{areFontsLoaded && children}
		</ThemeProvider>
	);
}
