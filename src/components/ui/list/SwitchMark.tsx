import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles, motion, radii } from "@/theme";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const { timing } = motion;

/** Decorative: the row around it is the switch, which gives a full-width touch target. */
export function SwitchMark({ isSelected }: { isSelected: boolean }): ReactElement {
	const styles = useStyles();
	const positionStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isSelected ? THUMB_TRAVEL : 0, timing) }],
	}));
	return (
		<View style={[styles.track, isSelected && styles.selected]}>
			<Animated.View style={[styles.thumb, positionStyle]} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	track: {
		width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
		padding: TRACK_PADDING,
		borderRadius: radii.pill,
		backgroundColor: colors.borderStrong,
	},
	selected: { backgroundColor: colors.primary },
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: radii.pill,
		backgroundColor: colors.onFill,
		boxShadow: shadows.control,
	},
}));
