import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";

/** A bordered surface that pads and spaces its children. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
	const styles = useStyles();
	return <View style={[styles.panel, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
	panel: {
		gap: spacing.md,
		padding: spacing.lg,
		borderWidth: 1,
		borderRadius: radii.list,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
}));
