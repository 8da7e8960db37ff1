import {
	Easing,
	FadeIn,
	FadeInDown,
	FadeOut,
	ReduceMotion,
	type WithTimingConfig,
	ZoomIn,
} from "react-native-reanimated";

const SHORT_MS = 160;
const STANDARD_MS = 280;

/** Every animation here completes immediately when the system asks for reduced motion. */
export const motion = {
	timing: {
		duration: STANDARD_MS,
		easing: Easing.out(Easing.cubic),
		reduceMotion: ReduceMotion.System,
	} satisfies WithTimingConfig,
	fadeIn: FadeIn.duration(STANDARD_MS).reduceMotion(ReduceMotion.System),
	fadeOut: FadeOut.duration(SHORT_MS).reduceMotion(ReduceMotion.System),
	slideIn: FadeInDown.duration(STANDARD_MS).reduceMotion(ReduceMotion.System),
	scaleIn: ZoomIn.duration(STANDARD_MS).reduceMotion(ReduceMotion.System),
};
