import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { type ColorScheme, type Colors, colorsByScheme } from "./colors";
import { type Shadows, shadowsByScheme } from "./metrics";

export type Theme = { colorScheme: ColorScheme; colors: Colors; shadows: Shadows };

const themes: Record<ColorScheme, Theme> = {
	light: { colorScheme: "light", colors: colorsByScheme.light, shadows: shadowsByScheme.light },
	dark: { colorScheme: "dark", colors: colorsByScheme.dark, shadows: shadowsByScheme.dark },
};

const ThemeContext = createContext(themes.light);

type ThemeProviderProps = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
	return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
	return use(ThemeContext);
}

/** Builds one stylesheet per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	defineStyles: (theme: Theme) => Styles,
): () => Styles {
	const stylesByScheme = {
		light: StyleSheet.create(defineStyles(themes.light)),
		dark: StyleSheet.create(defineStyles(themes.dark)),
	};
	// biome-ignore lint/correctness/noComponentHookFactories: called once per module, never in render.
	return function useThemedStyles() {
		return stylesByScheme[useTheme().colorScheme];
	};
}
