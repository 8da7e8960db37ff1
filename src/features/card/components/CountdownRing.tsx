import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	Easing,
	useAnimatedProps,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/components/ui";
import { TICK_INTERVAL_MS, useTimeValue } from "@/stores/useTimeValue";
import { motion, useTheme } from "@/theme";
import { QR_REFRESH_INTERVAL_MS } from "../hooks/useQrCode";

const SIZE = 30;
const STROKE_WIDTH = 2.5;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const TOTAL_SECONDS = QR_REFRESH_INTERVAL_MS / 1000;
// One step per tick, so that the ring still shows the time left under reduced motion.
const STEP_TIMING = { ...motion.timing, duration: TICK_INTERVAL_MS, easing: Easing.linear };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The only component that re-renders each second. `refreshAtMs` is server time. */
export function CountdownRing({ refreshAtMs }: { refreshAtMs: number }): ReactElement {
	const { colors } = useTheme();
	const secondsLeft = useTimeValue((nowMs) =>
		Math.min(TOTAL_SECONDS, Math.max(0, Math.ceil((refreshAtMs - nowMs) / 1000))),
	);
	const elapsedLength = CIRCUMFERENCE * (1 - secondsLeft / TOTAL_SECONDS);
	const dashOffset = useSharedValue(elapsedLength);
	const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

	useEffect(() => {
		dashOffset.set(withTiming(elapsedLength, STEP_TIMING));
	}, [dashOffset, elapsedLength]);

	return (
		<View aria-hidden style={styles.ring}>
			<Svg width={SIZE} height={SIZE} style={styles.arc}>
				<Circle {...CIRCLE} stroke={colors.border} strokeWidth={STROKE_WIDTH} />
				<AnimatedCircle
					{...CIRCLE}
					stroke={colors.primaryText}
					strokeWidth={STROKE_WIDTH}
					strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
					animatedProps={animatedProps}
				/>
			</Svg>
			<Text variant="captionStrong" allowFontScaling={false} style={styles.seconds}>
				{secondsLeft}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
	arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
	seconds: { fontSize: 11, fontVariant: ["tabular-nums"] },
});
