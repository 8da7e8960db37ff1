import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles, motion, radii, spacing } from "@/theme";
import { useAnnouncement } from "../feedback/announce";
import { IconButton } from "../IconButton";
import { Columns, useIsLargeText } from "../layout/Columns";
import { useBottomInset } from "../layout/Screen";
import { Text } from "../Text";
import { useBackHandler } from "../useBackHandler";

const CLEARANCE = 140;
const LARGE_TEXT_CLEARANCE = 216;

/** The bottom padding that lets a list scroll clear of the bar, whose buttons stack under large text. */
export function useBulkActionBarClearance(): number {
	return useIsLargeText() ? LARGE_TEXT_CLEARANCE : CLEARANCE;
}

type BulkActionBarProps = {
	selectedCount: number;
	/** Called by the close button and by Android's back button. */
	onCancel(): void;
	/** `Button`s of size `compact`, laid out in columns. */
	children: ReactNode;
};

/** Floats over the bottom of a `Screen`. Mount it while a selection is in progress. */
export function BulkActionBar({
	selectedCount,
	onCancel,
	children,
}: BulkActionBarProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const bottom = useBottomInset() + spacing.md;
	const countText = t("common.selectedCount", { count: selectedCount });
	useAnnouncement(countText);
	useBackHandler(useIsFocused(), onCancel);

	return (
		<Animated.View entering={motion.slideIn} style={[styles.bar, { bottom }]}>
			<View style={styles.summary}>
				<Text variant="headline">{countText}</Text>
				<IconButton
					icon={X}
					variant="plain"
					label={t("common.cancelSelection")}
					onPress={onCancel}
				/>
			</View>
			<Columns>{children}</Columns>
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	bar: {
		position: "absolute",
		left: spacing.md,
		right: spacing.md,
		padding: spacing.md,
		paddingTop: spacing.xs,
		borderWidth: 1,
		borderRadius: radii.card,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: shadows.floating,
	},
	summary: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingLeft: spacing.xs,
		marginRight: -spacing.sm,
	},
}));
