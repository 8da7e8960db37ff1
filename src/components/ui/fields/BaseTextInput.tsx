import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ComponentType, type ReactElement, type Ref, use } from "react";
import { TextInput, type TextInputProps } from "react-native";
import {
	createThemedStyles,
	fontFamilies,
	MAX_FONT_SCALE,
	spacing,
	typography,
	useTheme,
} from "@/theme";
import { IsInSheetContext } from "../sheet/SheetProvider";

export type BaseTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref with gesture-handler's wrapper, which forwards to the same TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** A themed input without a box. Inside a sheet it makes the sheet avoid the keyboard. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
	const { colors, colorScheme } = useTheme();
	const styles = useStyles();
	const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
	return (
		<Input
			placeholderTextColor={colors.textMuted}
			cursorColor={colors.primaryText}
			keyboardAppearance={colorScheme}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[styles.input, style]}
			{...inputProps}
		/>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	// No lineHeight: on iOS it shifts the text of a single-line input off centre.
	input: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
		fontFamily: fontFamilies.regular,
		fontSize: typography.body.fontSize,
		color: colors.textPrimary,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
