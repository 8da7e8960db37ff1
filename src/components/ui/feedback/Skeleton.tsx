import { type ReactElement, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { motion, useTheme } from "@/theme";

type SkeletonProps = { width?: DimensionValue; height: number; borderRadius?: number };

const PULSE_TIMING = { ...motion.timing, duration: 900 };

/** A placeholder block with the shape of content that is loading. */
export function Skeleton({
	width = "100%",
	height,
	borderRadius = 6,
}: SkeletonProps): ReactElement {
	const { colors } = useTheme();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.45, PULSE_TIMING), -1, true));
	}, [opacity]);

	return (
		<Animated.View
			aria-hidden
			style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
		/>
	);
}
