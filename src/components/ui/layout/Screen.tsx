import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/theme";

/** The bottom safe-area inset that content must clear: 0 above a tab bar, which covers it. */
export function useBottomInset(): number {
	const { bottom } = useSafeAreaInsets();
	const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
	return hasTabBar ? 0 : bottom;
}

type ScreenProps = {
	/** A `TitleHeader` or a `StackHeader`. */
	header?: ReactNode;
	children: ReactNode;
};

/** A screen that neither scrolls nor pads its children, such as one that holds a `PagedList`. */
export function Screen({ header, children }: ScreenProps): ReactElement {
	const styles = useStyles();
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			{header}
			{children}
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
}));
