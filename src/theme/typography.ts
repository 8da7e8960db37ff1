import type { TextStyle } from "react-native";

/** Each weight is its own family: Android ignores `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
	regular: "Geist_400Regular",
	medium: "Geist_500Medium",
	semibold: "Geist_600SemiBold",
	mono: "GeistMono_400Regular",
	monoMedium: "GeistMono_500Medium",
} as const;

const { regular, medium, semibold, mono, monoMedium } = fontFamilies;

export const MAX_FONT_SCALE = 2;

/** Headers do not scroll, so their text scales less and leaves the screen to the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const typography = {
	display: { fontFamily: semibold, fontSize: 38, lineHeight: 44, letterSpacing: -1.1 },
	title: { fontFamily: semibold, fontSize: 34, lineHeight: 41, letterSpacing: -1.1 },
	name: { fontFamily: semibold, fontSize: 23, lineHeight: 28, letterSpacing: -0.5 },
	heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
	headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
	body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
	bodyStrong: { fontFamily: medium, fontSize: 16, lineHeight: 21 },
	callout: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
	calloutStrong: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
	footnote: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
	footnoteStrong: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
	caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
	captionStrong: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
	label: {
		fontFamily: mono,
		fontSize: 11,
		lineHeight: 16,
		letterSpacing: 0.9,
		textTransform: "uppercase",
	},
	mono: { fontFamily: mono, fontSize: 15, lineHeight: 20 },
	monoSmall: { fontFamily: mono, fontSize: 12, lineHeight: 16 },
	monoLarge: { fontFamily: monoMedium, fontSize: 26, lineHeight: 34, letterSpacing: 2 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
