import { createThemedStyles, radii, sizes, spacing } from "@/theme";

/** A light pill with a label, which stays readable over any camera image. */
export const usePillStyles = createThemedStyles(({ colors }) => ({
	pill: {
		flexShrink: 1,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		minHeight: sizes.compactControl,
		paddingHorizontal: spacing.lg,
		borderRadius: radii.pill,
		backgroundColor: colors.cameraControl,
	},
	label: { flexShrink: 1 },
}));
