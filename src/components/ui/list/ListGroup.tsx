import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, spacing } from "@/theme";

type ListCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a group's outline, so that a virtualised list can draw the same group. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
	const styles = useStyles();
	return (
		<View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
			{children}
			{!isLast && <View style={styles.separator} />}
		</View>
	);
}

/** Draws each direct child as one row. A fragment counts as one child: pass an array instead. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
	const rows = Children.toArray(children);
	return (
		<View>
			{Children.map(rows, (row, index) => (
				<ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
					{row}
				</ListCell>
			))}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	cell: {
		overflow: "hidden",
		borderLeftWidth: 1,
		borderRightWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	first: { borderTopWidth: 1, borderTopLeftRadius: radii.list, borderTopRightRadius: radii.list },
	last: {
		borderBottomWidth: 1,
		borderBottomLeftRadius: radii.list,
		borderBottomRightRadius: radii.list,
	},
	separator: {
		position: "absolute",
		bottom: 0,
		left: spacing.lg,
		right: spacing.lg,
		height: 1,
		backgroundColor: colors.separator,
	},
}));
