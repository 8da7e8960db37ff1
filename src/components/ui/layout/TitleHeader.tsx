import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme";
import { Text } from "../Text";

type TitleHeaderProps = {
	title: string;
	/** `IconButton`s, to the right of the title. */
	actions?: ReactNode;
	/** Controls that stay under the title, such as `SearchField` and `FilterChips`. */
	children?: ReactNode;
};

/** The header of a tab's root screen. */
export function TitleHeader({ title, actions, children }: TitleHeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			<View style={styles.titleRow}>
				<Text
					variant="title"
					role="heading"
					numberOfLines={1}
					adjustsFontSizeToFit
					style={styles.title}
				>
					{title}
				</Text>
				{actions}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		gap: spacing.sm,
		paddingHorizontal: spacing.gutter,
		paddingTop: spacing.md,
		paddingBottom: spacing.xs,
	},
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		minHeight: sizes.compactControl,
		paddingHorizontal: spacing.xs,
		marginBottom: spacing.xs,
	},
	title: { flex: 1 },
});
