export { type ColorName, type ColorScheme, type Tone, toneColors } from "./colors";
export { useAppFonts } from "./fonts";
export { radii, sizes, spacing } from "./metrics";
export { motion } from "./motion";
export { createThemedStyles, ThemeProvider, useTheme } from "./ThemeProvider";
export {
	fontFamilies,
	MAX_FONT_SCALE,
	MAX_HEADER_FONT_SCALE,
	type TextVariant,
	typography,
} from "./typography";
