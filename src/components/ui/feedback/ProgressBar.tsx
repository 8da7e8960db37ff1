import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles, motion, radii } from "@/theme";

type ProgressBarProps = {
	/** From 0 to 1. */
	progress: number;
	/** The accessible name. */
	label: string;
};

const { timing } = motion;

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
	const styles = useStyles();
	const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
	const widthStyle = useAnimatedStyle(() => ({
		width: withTiming(`${percent}%` as const, timing),
	}));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<Animated.View style={[styles.fill, widthStyle]} />
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	track: {
		height: 8,
		borderRadius: radii.pill,
		overflow: "hidden",
		backgroundColor: colors.border,
	},
	fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.primaryText },
}));
