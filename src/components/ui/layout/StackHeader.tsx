import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_HEADER_FONT_SCALE, sizes, spacing } from "@/theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { useIsLargeText } from "./Columns";

type StackHeaderProps = {
	title?: string;
	/** `IconButton`s, or a `Button` of size `pill`. */
	actions?: ReactNode;
	/** Replaces `navigation.goBack()`. */
	onBack?(): void;
	/** Controls that stay under the title, such as `SearchField` and `FilterChips`. */
	children?: ReactNode;
};

/** The header of a pushed screen. */
export function StackHeader({ title, actions, onBack, children }: StackHeaderProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isLargeText = useIsLargeText();
	const sideStyle = [styles.side, Boolean(actions) && !isLargeText && styles.wideSide];
	return (
		<View style={styles.header}>
			<View style={styles.row}>
				<View style={sideStyle}>
					<IconButton
						icon={ArrowLeft}
						label={t("common.back")}
						onPress={onBack ?? navigation.goBack}
					/>
				</View>
				{title ? (
					<Text
						variant="headline"
						role="heading"
						align="center"
						numberOfLines={isLargeText ? 1 : 2}
						adjustsFontSizeToFit={isLargeText}
						maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
						style={styles.title}
					>
						{title}
					</Text>
				) : null}
				<View style={[sideStyle, styles.actions]}>{actions}</View>
			</View>
			{children}
		</View>
	);
}

/** An equal width on both sides centres the title until one side needs more. */
const SIDE_MIN_WIDTH = 76;

const styles = StyleSheet.create({
	header: {
		gap: spacing.md,
		paddingHorizontal: spacing.gutter,
		paddingTop: spacing.xs,
		paddingBottom: spacing.md,
	},
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.sm,
	},
	side: { flexDirection: "row", gap: spacing.sm, minWidth: sizes.compactControl },
	wideSide: { minWidth: SIDE_MIN_WIDTH },
	actions: { justifyContent: "flex-end" },
	title: { flex: 1, minWidth: 0 },
});
