import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, type Tone, toneColors, useTheme } from "@/theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { label: string; tone?: Tone; icon?: IconComponent; size?: "regular" | "large" };

export function Badge({
	label,
	tone = "neutral",
	icon,
	size = "regular",
}: BadgeProps): ReactElement {
	const { colors } = useTheme();
	const { foreground, background } = toneColors[tone];
	const isLarge = size === "large";
	// The outer row keeps the badge at its content width in a column and centred in a row.
	return (
		<View style={styles.row}>
			<View style={[styles.badge, styles[size], { backgroundColor: colors[background] }]}>
				{icon && <Icon icon={icon} size={isLarge ? 18 : 13} color={foreground} strokeWidth={2.3} />}
				<Text
					variant={isLarge ? "headline" : "captionStrong"}
					color={foreground}
					style={styles.label}
				>
					{label}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	badge: { flexDirection: "row", alignItems: "center", flexShrink: 1, borderRadius: radii.pill },
	regular: { gap: 5, paddingHorizontal: 10, paddingVertical: 4 },
	large: { gap: 7, paddingHorizontal: 15, paddingVertical: 8 },
	label: { flexShrink: 1 },
});
