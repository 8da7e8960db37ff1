import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { type ColorName, createThemedStyles, radii, sizes, useTheme } from "@/theme";
import { Icon, type IconComponent } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonVariant = "secondary" | "primary" | "plain" | "camera";

type IconButtonProps = {
	icon: IconComponent;
	/** The accessible name. */
	label: string;
	onPress(): void;
	variant?: IconButtonVariant;
	isLoading?: boolean;
	isDisabled?: boolean;
};

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
	secondary: "textPrimary",
	primary: "onFill",
	plain: "textMuted",
	camera: "onCameraControl",
};

export function IconButton({
	icon,
	label,
	onPress,
	variant = "secondary",
	isLoading = false,
	isDisabled = false,
}: IconButtonProps): ReactElement {
	const { colors } = useTheme();
	const styles = useStyles();
	const color = ICON_COLORS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			onPress={onPress}
			style={[styles.button, styles[variant], isDisabled && styles.disabled]}
		>
			{isLoading ? (
				<ActivityIndicator aria-hidden color={colors[color]} />
			) : (
				<Icon icon={icon} color={color} />
			)}
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	button: {
		width: sizes.compactControl,
		height: sizes.compactControl,
		borderRadius: radii.pill,
		alignItems: "center",
		justifyContent: "center",
	},
	secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
	primary: { backgroundColor: colors.primary },
	plain: {},
	camera: { backgroundColor: colors.cameraControl },
	disabled: { opacity: 0.45 },
}));
