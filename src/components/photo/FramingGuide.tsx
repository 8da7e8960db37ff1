import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme";

const FRAME_PATH = "M0 0h100v100H0Z";
const FACE_PATH = "M50 13a25 32 0 1 0 0 64a25 32 0 1 0 0-64Z";

/** Covers a square camera view and dims all but the oval in which the face belongs. */
export function FramingGuide(): ReactElement {
	const { colors } = useTheme();
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100">
				<Path d={`${FRAME_PATH}${FACE_PATH}`} fill={colors.backdrop} fillRule="evenodd" />
				<Path
					d={FACE_PATH}
					fill="none"
					stroke={colors.onFill}
					strokeWidth={0.8}
					strokeDasharray="2.5 2.5"
					strokeLinecap="round"
				/>
			</Svg>
		</View>
	);
}
