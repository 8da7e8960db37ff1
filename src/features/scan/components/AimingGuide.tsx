import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme";

const MAX_SIZE = 256;
const CORNERS_PATH =
	"M2 46V24Q2 2 24 2H46 M210 2H232Q254 2 254 24V46 M254 210V232Q254 254 232 254H210 M46 254H24Q2 254 2 232V210";

/** A guide only: the camera reads a code anywhere in its image. */
export function AimingGuide(): ReactElement {
	const { colors } = useTheme();
	const { height } = useWindowDimensions();
	const size = Math.min(MAX_SIZE, height / 3);

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox={`0 0 ${MAX_SIZE} ${MAX_SIZE}`}>
				<Path
					d={CORNERS_PATH}
					fill="none"
					stroke={colors.onFill}
					strokeWidth={3.5}
					strokeLinecap="round"
				/>
			</Svg>
		</View>
	);
}
