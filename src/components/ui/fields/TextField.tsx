import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fontFamilies } from "@/theme";
import { IconButton } from "../IconButton";
import { BaseTextInput, type BaseTextInputProps } from "./BaseTextInput";
import { FieldFrame, type FieldProps, useFieldStyles } from "./FieldFrame";

export type TextFieldProps = FieldProps &
	Omit<BaseTextInputProps, "style" | "secureTextEntry"> & {
		/** Masks the text and adds a button that reveals it. */
		isPassword?: boolean;
		isMonospace?: boolean;
	};

const PASSWORD_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

export function TextField({
	label,
	error,
	hint,
	isPassword = false,
	isMonospace = false,
	onFocus,
	onBlur,
	...inputProps
}: TextFieldProps): ReactElement {
	const { t } = useTranslation();
	const fieldStyles = useFieldStyles();
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);

	return (
		<FieldFrame label={label} error={error} hint={hint}>
			<View
				style={[
					fieldStyles.box,
					isFocused && fieldStyles.focused,
					Boolean(error) && fieldStyles.invalid,
					inputProps.editable === false && fieldStyles.disabled,
				]}
			>
				<BaseTextInput
					aria-label={label}
					accessibilityHint={error ?? hint}
					secureTextEntry={isPassword && !isRevealed}
					{...(isPassword && PASSWORD_INPUT_PROPS)}
					{...inputProps}
					style={[inputProps.multiline && styles.multiline, isMonospace && styles.monospace]}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
				/>
				{isPassword && (
					<IconButton
						variant="plain"
						icon={isRevealed ? EyeOff : Eye}
						label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				)}
			</View>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	multiline: { minHeight: 96, maxHeight: 200, paddingTop: 14, textAlignVertical: "top" },
	monospace: { fontFamily: fontFamilies.monoMedium, letterSpacing: 1.5 },
});
