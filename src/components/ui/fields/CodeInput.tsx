import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";
import { createThemedStyles, radii, spacing, typography, useTheme } from "@/theme";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export type CodeInputHandle = Pick<OtpInputRef, "clear" | "focus">;

type CodeInputProps = FieldProps & {
	ref?: Ref<CodeInputHandle>;
	digitCount?: number;
	autoFocus?: boolean;
	isDisabled?: boolean;
	onChange?(code: string): void;
	onComplete?(code: string): void;
};

/** A one-time code, typed, pasted or autofilled. For screens: a sheet does not follow its focus. */
export function CodeInput({
	ref,
	label,
	error,
	hint,
	digitCount = 6,
	autoFocus = true,
	isDisabled,
	onChange,
	onComplete,
}: CodeInputProps): ReactElement {
	const { colors, colorScheme } = useTheme();
	const styles = useStyles();
	const inputRef = useRef<OtpInputRef>(null);
	useImperativeHandle(ref, () => ({
		clear: () => inputRef.current?.clear(),
		focus: () => inputRef.current?.focus(),
	}));

	return (
		<FieldFrame label={label} error={error} hint={hint}>
			<OtpInput
				ref={inputRef}
				numberOfDigits={digitCount}
				autoFocus={autoFocus}
				disabled={isDisabled}
				focusColor={colors.primaryText}
				onTextChange={onChange}
				onFilled={onComplete}
				textProps={{ allowFontScaling: false }}
				textInputProps={{
					"aria-label": label,
					keyboardAppearance: colorScheme,
					// The library would truncate or ignore a pasted "123 456".
					maxLength: undefined,
					onChangeText: (text) => inputRef.current?.setValue(text.replace(/\D/g, "")),
				}}
				theme={{
					containerStyle: styles.container,
					pinCodeContainerStyle: error ? { ...styles.cell, ...styles.invalid } : styles.cell,
					pinCodeTextStyle: styles.digit,
				}}
			/>
		</FieldFrame>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: { gap: spacing.sm },
	cell: {
		flex: 1,
		height: 62,
		borderRadius: radii.control,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	invalid: { borderColor: colors.danger },
	digit: { ...typography.monoLarge, letterSpacing: 0, color: colors.textPrimary },
}));
