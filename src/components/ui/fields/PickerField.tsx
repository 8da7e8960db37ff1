import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Icon, type IconComponent } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldFrame, type FieldProps, useFieldStyles } from "./FieldFrame";

export type PickerFieldOptions = FieldProps & {
	placeholder?: string;
	isDisabled?: boolean;
	/** Adds a clear button while the field has a value. */
	onClear?(): void;
};

type PickerFieldProps = PickerFieldOptions & {
	valueText: string | undefined;
	icon: IconComponent;
	onPress(): void;
};

/** A field that opens a picker. Its accessible name is "<label>, <value>". */
export function PickerField({
	label,
	error,
	hint,
	placeholder,
	isDisabled = false,
	onClear,
	valueText,
	icon,
	onPress,
}: PickerFieldProps): ReactElement {
	const { t } = useTranslation();
	const fieldStyles = useFieldStyles();
	const text = valueText ?? placeholder ?? t("common.choose");
	const isClearable = onClear !== undefined && valueText !== undefined && !isDisabled;
	return (
		<FieldFrame label={label} error={error} hint={hint}>
			<View
				style={[
					fieldStyles.box,
					Boolean(error) && fieldStyles.invalid,
					isDisabled && fieldStyles.disabled,
				]}
			>
				<Touchable
					aria-label={`${label}, ${text}`}
					disabled={isDisabled}
					onPress={onPress}
					style={styles.button}
				>
					<Text
						color={valueText ? "textPrimary" : "textMuted"}
						numberOfLines={2}
						style={styles.text}
					>
						{text}
					</Text>
					{!isClearable && <Icon icon={icon} size={18} color="textMuted" />}
				</Touchable>
				{isClearable && (
					<IconButton
						icon={X}
						variant="plain"
						label={t("common.clearField", { label })}
						onPress={onClear}
					/>
				)}
			</View>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingLeft: spacing.lg,
		paddingRight: 14,
		paddingVertical: spacing.sm,
	},
	text: { flex: 1 },
});
