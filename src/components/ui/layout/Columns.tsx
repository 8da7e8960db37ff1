import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const STACKING_FONT_SCALE = 1.4;

/** True when the system text is too large for controls to sit side by side. */
export function useIsLargeText(): boolean {
	return useWindowDimensions().fontScale >= STACKING_FONT_SCALE;
}

/** Lays out buttons or fields in equal columns, and stacks them under large text. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
	const isLargeText = useIsLargeText();
	return (
		<View style={[styles.container, !isLargeText && styles.row]}>
			{Children.map(children, (child) =>
				child ? <View style={!isLargeText && styles.column}>{child}</View> : null,
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: 10 },
	row: { flexDirection: "row" },
	column: { flex: 1 },
});
