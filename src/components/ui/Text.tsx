import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useTheme } from "@/theme";

type TextProps = NativeTextProps & {
	variant?: TextVariant;
	color?: ColorName;
	align?: "left" | "center" | "right";
};

/** Large variants scale less, as the systems' own do: at 200 % a word would not fit on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	display: 1.4,
	title: 1.4,
	monoLarge: 1.5,
	name: 1.6,
	heading: 1.7,
};

export function Text({
	variant = "body",
	color,
	align,
	style,
	...textProps
}: TextProps): ReactElement {
	const { colors } = useTheme();
	const defaultColor = variant === "label" ? "textMuted" : "textPrimary";
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
			style={[
				typography[variant],
				{ color: colors[color ?? defaultColor], textAlign: align },
				style,
			]}
			{...textProps}
		/>
	);
}
