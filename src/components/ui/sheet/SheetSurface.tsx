import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, motion, radii, spacing } from "@/theme";
import { useBackHandler } from "../useBackHandler";
import { IsInSheetContext, useIsCoveredBySheet } from "./SheetProvider";

export type SheetSurfaceProps = {
	isOpen: boolean;
	onClose(): void;
	/** The accessible name of the dialog. */
	label: string;
	header: ReactNode;
	isModal: boolean;
	isSwipeEnabled: boolean;
	children: ReactNode;
};

/** Slides in on mount, and out when `isOpen` becomes false. */
export function SheetSurface({
	isOpen,
	onClose,
	label,
	header,
	isModal,
	isSwipeEnabled,
	children,
}: SheetSurfaceProps): ReactElement {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const sheetRef = useRef<BottomSheet>(null);
	const isCovered = useIsCoveredBySheet(isOpen && isModal);
	// -1 when closed, 0 when open.
	const animatedIndex = useSharedValue(-1);
	const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
	useBackHandler(isOpen, onClose);

	useEffect(() => {
		if (isOpen) return;
		Keyboard.dismiss();
		sheetRef.current?.forceClose();
	}, [isOpen]);

	return (
		<View
			role="dialog"
			aria-label={label}
			aria-modal={isOpen && isModal && !isCovered}
			aria-hidden={!isOpen}
			importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
			onAccessibilityEscape={onClose}
			collapsable={false}
			style={[StyleSheet.absoluteFill, isOpen ? styles.interactive : styles.inert]}
		>
			{isModal && (
				<Animated.View
					aria-hidden
					style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
				>
					<Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
				</Animated.View>
			)}
			<BottomSheet
				ref={sheetRef}
				animatedIndex={animatedIndex}
				animationConfigs={motion.timing}
				topInset={insets.top + spacing.md}
				enablePanDownToClose={isSwipeEnabled}
				enableOverDrag={false}
				// Removes the padding kept for over-drag, which focusing a control can scroll into view.
				overDragResistanceFactor={0}
				keyboardBlurBehavior="restore"
				handleComponent={null}
				backgroundComponent={null}
				// By default the library merges the whole content into one "Bottom Sheet" slider.
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				style={styles.sheet}
				onClose={() => isOpen && onClose()}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<IsInSheetContext value>
						{header}
						<View style={styles.handle} />
						<View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
							{children}
						</View>
					</IsInSheetContext>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	interactive: { pointerEvents: "box-none" },
	inert: { pointerEvents: "none" },
	backdrop: { backgroundColor: colors.backdrop },
	sheet: {
		overflow: "hidden",
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
		backgroundColor: colors.background,
	},
	handle: {
		position: "absolute",
		top: 10,
		alignSelf: "center",
		width: 38,
		height: 5,
		borderRadius: radii.pill,
		backgroundColor: colors.sheetHandle,
	},
	content: { gap: spacing.lg, padding: spacing.gutter },
}));
