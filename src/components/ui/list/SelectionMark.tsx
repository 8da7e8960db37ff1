import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii } from "@/theme";
import { Icon } from "../Icon";

/** Decorative: the control around it carries `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
	const styles = useStyles();
	return (
		<View style={[styles.mark, isSelected && styles.selected]}>
			{isSelected && <Icon icon={Check} size={14} color="onFill" strokeWidth={3} />}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	mark: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1.5,
		borderRadius: radii.pill,
		borderColor: colors.borderStrong,
	},
	selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
