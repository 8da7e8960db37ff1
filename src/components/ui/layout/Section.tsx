import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/theme";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type SectionProps = {
	title?: string;
	/** A text button beside the title, such as "Add". */
	action?: { label: string; onPress(): void; "aria-label"?: string };
	/** An explanation under the content. */
	footnote?: string;
	children?: ReactNode;
};

export function Section({ title, action, footnote, children }: SectionProps): ReactElement {
	return (
		<View style={styles.section}>
			{title ? (
				<View style={styles.titleRow}>
					<Text variant="label" role="heading" style={styles.title}>
						{title}
					</Text>
					{action && (
						<Touchable
							aria-label={action["aria-label"]}
							onPress={action.onPress}
							style={styles.action}
						>
							<Text variant="calloutStrong" color="primaryText">
								{action.label}
							</Text>
						</Touchable>
					)}
				</View>
			) : null}
			{children}
			{footnote ? (
				<Text variant="caption" color="textMuted" style={styles.footnote}>
					{footnote}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: spacing.sm },
	titleRow: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
	title: { flex: 1 },
	action: {
		minWidth: sizes.touchTarget,
		minHeight: sizes.touchTarget,
		marginVertical: -spacing.sm,
		alignItems: "flex-end",
		justifyContent: "center",
	},
	footnote: { paddingHorizontal: spacing.xs },
});
