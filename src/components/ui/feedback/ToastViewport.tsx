import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, motion, radii, sizes, spacing } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { announceMessage } from "./announce";
import { dismissToast, useCurrentToast } from "./toastStore";

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 10_000;
/** Clears the tab bar, or the button at the bottom of a screen or sheet. */
const BOTTOM_OFFSET = 80;
const TONE_ICONS = { success: CircleCheck, danger: CircleAlert };

/** Renders the toast of `showToast`. Mount it once, after `SheetProvider`. */
export function ToastViewport(): ReactElement | null {
	const { t } = useTranslation();
	const styles = useStyles();
	const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
	const toast = useCurrentToast((state) => state.toast);

	useEffect(() => {
		if (!toast) return;
		announceMessage(toast.message);
		const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
		const timer = setTimeout(dismissToast, durationMs);
		return () => clearTimeout(timer);
	}, [toast]);

	if (!toast) return null;
	const { message, tone, action } = toast;
	return (
		<KeyboardStickyView
			offset={{ opened: bottom - spacing.md }}
			style={[styles.viewport, { bottom }]}
		>
			<Animated.View entering={motion.slideIn} style={styles.toast}>
				{tone && <Icon icon={TONE_ICONS[tone]} color="onInverse" />}
				<Text role="alert" variant="footnoteStrong" color="onInverse" style={styles.message}>
					{message}
				</Text>
				{action && (
					<Touchable
						style={styles.button}
						onPress={() => {
							dismissToast();
							action.onPress();
						}}
					>
						<Text variant="calloutStrong" color="onInverseAccent">
							{action.label}
						</Text>
					</Touchable>
				)}
				<Touchable aria-label={t("common.dismiss")} style={styles.button} onPress={dismissToast}>
					<Icon icon={X} size={17} color="onInverse" />
				</Touchable>
			</Animated.View>
		</KeyboardStickyView>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	viewport: { position: "absolute", left: spacing.gutter, right: spacing.gutter },
	toast: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		padding: spacing.xs,
		paddingLeft: spacing.md,
		borderRadius: radii.control,
		backgroundColor: colors.inverseSurface,
		boxShadow: shadows.floating,
	},
	message: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
	button: {
		minWidth: sizes.touchTarget,
		minHeight: sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
}));
