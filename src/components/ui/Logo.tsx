import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "@/theme";

type LogoProps = {
	size?: number;
	/** `glyph` is the white outline alone, for a coloured background. */
	variant?: "tile" | "glyph";
};

export function Logo({ size = 64, variant = "tile" }: LogoProps): ReactElement {
	const { colors } = useTheme();
	const isTile = variant === "tile";
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox={isTile ? "0 0 64 64" : "12 12 40 40"} fill="none">
				{isTile && <Rect width={64} height={64} rx={18} fill={colors.primary} />}
				<Path
					d="M25 15h14a6 6 0 0 1 6 6v22a6 6 0 0 1-6 6H25a6 6 0 0 1-6-6V21a6 6 0 0 1 6-6Zm3.5 6.5h7M26 34.5l4.5 4.5 8-9"
					stroke={colors.onFill}
					strokeWidth={3}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
}
