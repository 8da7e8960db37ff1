import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
	type ColorName,
	createThemedStyles,
	MAX_FONT_SCALE,
	MAX_HEADER_FONT_SCALE,
	radii,
	sizes,
	spacing,
	useTheme,
} from "@/theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "dangerFilled" | "text";

export type ButtonProps = {
	label: string;
	onPress(): void;
	variant?: ButtonVariant;
	/** `compact` suits a pair of buttons or a card; `pill` suits a header. */
	size?: "regular" | "compact" | "pill";
	icon?: IconComponent;
	/** Shows a spinner and ignores presses. */
	isLoading?: boolean;
	isDisabled?: boolean;
	/** Overrides `label` as the accessible name, such as "Approve Mei Lin". */
	"aria-label"?: string;
	style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
	primary: "onFill",
	secondary: "textPrimary",
	danger: "danger",
	dangerFilled: "onFill",
	text: "primaryText",
};

export function Button({
	label,
	onPress,
	variant = "primary",
	size = "regular",
	icon,
	isLoading = false,
	isDisabled = false,
	"aria-label": accessibleName,
	style,
}: ButtonProps): ReactElement {
	const { colors } = useTheme();
	const styles = useStyles();
	const color = LABEL_COLORS[variant];
	const regularTextVariant = color === "onFill" ? "headline" : "bodyStrong";

	return (
		<Touchable
			aria-label={accessibleName ?? label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			onPress={onPress}
			style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
		>
			<View style={[styles.content, isLoading && styles.transparent]}>
				{icon && <Icon icon={icon} size={size === "regular" ? 19 : 17} color={color} />}
				<Text
					variant={size === "regular" ? regularTextVariant : "calloutStrong"}
					color={color}
					align="center"
					maxFontSizeMultiplier={size === "pill" ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
					style={styles.label}
				>
					{label}
				</Text>
			</View>
			{isLoading && (
				<ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
			)}
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => {
	const outline = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
	return {
		button: {
			justifyContent: "center",
			paddingHorizontal: spacing.md,
			paddingVertical: spacing.sm,
			borderRadius: radii.control,
		},
		regular: { minHeight: sizes.button },
		compact: { minHeight: sizes.compactControl },
		pill: { minHeight: sizes.compactControl, borderRadius: radii.pill, paddingHorizontal: 18 },
		primary: { backgroundColor: colors.primary },
		secondary: outline,
		danger: outline,
		dangerFilled: { backgroundColor: colors.dangerFill },
		text: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
		disabled: { opacity: 0.45 },
		content: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.sm,
		},
		transparent: { opacity: 0 },
		label: { flexShrink: 1 },
	};
});
