import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useTheme } from "@/theme";

type TextProps = NativeTextProps & {
	variant?: TextVariant;
	color?: ColorName;
	align?: "left" | "center" | "right";
};

/** Titles start large, so they scale less: at 200 % a single word would not fit on a line. */
const MAX_TITLE_FONT_SCALE = 1.4;

export function Text({
	variant = "body",
	color,
	align,
	style,
	...textProps
}: TextProps): ReactElement {
	const { colors } = useTheme();
	const defaultColor = variant === "label" ? "textMuted" : "textPrimary";
	const isTitle = variant === "title" || variant === "display";
	return (
		<NativeText
			maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
			style={[
				typography[variant],
				{ color: colors[color ?? defaultColor], textAlign: align },
				style,
			]}
			{...textProps}
		/>
	);
}
