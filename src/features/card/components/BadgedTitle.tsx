import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/components/ui";
import { spacing } from "@/theme";

type BadgedTitleProps = { badge: ReactNode; children: ReactNode };

/** Lines of text with a badge beside them, or below them under large text. */
export function BadgedTitle({ badge, children }: BadgedTitleProps): ReactElement {
	const isLargeText = useIsLargeText();
	return (
		<View style={[styles.container, !isLargeText && styles.row]}>
			<View style={[styles.title, !isLargeText && styles.fill]}>{children}</View>
			{badge}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.sm },
	row: { flexDirection: "row", alignItems: "flex-start" },
	title: { gap: 2 },
	fill: { flex: 1 },
});
