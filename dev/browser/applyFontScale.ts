import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** react-native-web's `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
	render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
	if (props.allowFontScaling === false) return props;
	const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
	const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
	const scaledStyle = {
		fontSize: fontSize && fontSize * scale,
		lineHeight: lineHeight && lineHeight * scale,
	};
	return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Simulates the system text size, which react-native-web lacks: `useWindowDimensions` reports
 * `fontScale`, and text scales subject to `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function applyFontScale(fontScale: number): void {
	Dimensions.get("window").fontScale = fontScale;
	Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));

	for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
		const { render } = component;
		component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
	}
}
