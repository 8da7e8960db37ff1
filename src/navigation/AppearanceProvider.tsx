import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { resolveLanguage, setLanguage } from "@/i18n";
import { useServices } from "@/services/ServicesContext";
import { usePreference } from "@/stores/StoresContext";
import { ThemeProvider, useAppFonts } from "@/theme";

/** Applies the theme and language preferences, and renders `children` once the fonts are loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
	const { locale } = useServices();
	const areFontsLoaded = useAppFonts();
	const theme = usePreference("theme");
	const language = usePreference("language");
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const colorScheme = theme === "system" ? systemScheme : theme;

	useLayoutEffect(() => {
		const [systemLanguageTag = "en"] = locale.getLanguageTags();
		setLanguage(language === "system" ? resolveLanguage(systemLanguageTag) : language);
	}, [language, locale]);

	return (
		<ThemeProvider colorScheme={colorScheme}>
			<StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
			{areFontsLoaded && children}
		</ThemeProvider>
	);
}
