import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing, type Tone, toneColors, useTheme } from "@/theme";
import { Icon, type IconComponent } from "../Icon";
import { useIsLargeText } from "../layout/Columns";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useAnnouncement } from "./announce";

type BannerProps = {
	message: string;
	title?: string;
	tone?: Tone;
	icon?: IconComponent;
	action?: { label: string; onPress(): void };
};

/** A `danger` banner is an alert, which screen readers announce. */
export function Banner({
	message,
	title,
	tone = "neutral",
	icon,
	action,
}: BannerProps): ReactElement {
	const { colors } = useTheme();
	const { foreground, background } = toneColors[tone];
	const isStacked = useIsLargeText() && action !== undefined;
	const isAlert = tone === "danger";
	useAnnouncement(isAlert ? (title ?? message) : null);

	return (
		<View
			style={[styles.banner, isStacked && styles.stacked, { backgroundColor: colors[background] }]}
		>
			{icon && !isStacked && <Icon icon={icon} size={17} color={foreground} />}
			<View
				accessible
				role={isAlert ? "alert" : "status"}
				style={[styles.text, !isStacked && styles.fill]}
			>
				{title ? (
					<Text variant="calloutStrong" color={foreground}>
						{title}
					</Text>
				) : null}
				<Text variant={title ? "footnote" : "footnoteStrong"} color={foreground}>
					{message}
				</Text>
			</View>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text variant="footnoteStrong" color={foreground} style={styles.actionLabel}>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm + 2,
		paddingHorizontal: 14,
		borderRadius: 14,
	},
	stacked: { flexDirection: "column", alignItems: "flex-start", gap: 0, paddingBottom: spacing.sm },
	text: { gap: 2, paddingVertical: 10 },
	fill: { flex: 1 },
	action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
	actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
