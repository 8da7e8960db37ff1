import { type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing, useTheme } from "@/theme";
import { Screen, useBottomInset } from "./Screen";
import { useRefreshState } from "./useRefreshState";

type ScrollScreenProps = {
	/** A `TitleHeader` or a `StackHeader`. */
	header?: ReactNode;
	children: ReactNode;
	/** Buttons that stay at the bottom while the content scrolls. */
	footer?: ReactNode;
	/** Enables pull to refresh. The spinner stays until the promise settles. */
	onRefresh?(): Promise<unknown>;
	contentStyle?: StyleProp<ViewStyle>;
};

/** Space kept between the focused field and the keyboard, for the field's error and the next control. */
const KEYBOARD_OFFSET = 96;

/** A scrolling screen, also for forms: it pads and spaces its children and avoids the keyboard. */
export function ScrollScreen({
	header,
	children,
	footer,
	onRefresh,
	contentStyle,
}: ScrollScreenProps): ReactElement {
	const { colors } = useTheme();
	const bottomInset = useBottomInset();
	const { isRefreshing, startRefresh } = useRefreshState(onRefresh);
	const [viewportHeight, setViewportHeight] = useState(0);
	const [contentHeight, setContentHeight] = useState(0);
	// A line marks the edge at which the footer covers content.
	const borderTopColor = contentHeight > viewportHeight + 1 ? colors.border : colors.background;
	const bottomPadding = { paddingBottom: bottomInset + spacing.lg };

	return (
		<Screen header={header}>
			<KeyboardAwareScrollView
				bottomOffset={KEYBOARD_OFFSET}
				// Lets a hardware keyboard scroll content that has no control.
				tabIndex={0}
				keyboardShouldPersistTaps="handled"
				onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
				onContentSizeChange={(_width, height) => setContentHeight(height)}
				contentContainerStyle={[styles.content, !footer && bottomPadding, contentStyle]}
				refreshControl={
					onRefresh && (
						<RefreshControl
							refreshing={isRefreshing}
							onRefresh={startRefresh}
							tintColor={colors.textMuted}
						/>
					)
				}
			>
				{children}
			</KeyboardAwareScrollView>
			{footer ? (
				<View style={[styles.footer, bottomPadding, { borderTopColor }]}>{footer}</View>
			) : null}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
	footer: {
		gap: spacing.sm,
		paddingHorizontal: spacing.gutter,
		paddingTop: spacing.md,
		borderTopWidth: 1,
	},
});
