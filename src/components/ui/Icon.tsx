import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type ColorName, type Tone, toneColors, useTheme } from "@/theme";

/** The default export of `lucide-react-native/icons/<name>`. The package root bundles every icon. */
export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName; strokeWidth?: number };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
	icon: Glyph,
	size = 20,
	color = "textPrimary",
	strokeWidth = 1.9,
}: IconProps): ReactElement {
	const { colors } = useTheme();
	return (
		<View aria-hidden>
			<Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
		</View>
	);
}

type IconTileProps = { icon: IconComponent; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "neutral", size = 38 }: IconTileProps): ReactElement {
	const { colors } = useTheme();
	const { foreground, background } = toneColors[tone];
	return (
		<View
			style={{
				width: size,
				height: size,
				borderRadius: size * 0.3,
				alignItems: "center",
				justifyContent: "center",
				backgroundColor: colors[background],
			}}
		>
			<Icon icon={icon} size={size / 2} color={tone === "neutral" ? "textPrimary" : foreground} />
		</View>
	);
}
