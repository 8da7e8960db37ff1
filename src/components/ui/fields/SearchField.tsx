import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_HEADER_FONT_SCALE, spacing } from "@/theme";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { BaseTextInput } from "./BaseTextInput";
import { useFieldStyles } from "./FieldFrame";

type SearchFieldProps = {
	value: string;
	onChangeText(text: string): void;
	/** Also the accessible name. */
	placeholder: string;
	maxLength?: number;
};

export function SearchField(props: SearchFieldProps): ReactElement {
	const { t } = useTranslation();
	const fieldStyles = useFieldStyles();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
			<Icon icon={Search} size={19} color="textMuted" />
			<BaseTextInput
				{...props}
				role="searchbox"
				maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
				aria-label={props.placeholder}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={styles.input}
			/>
			{props.value !== "" && (
				<IconButton
					icon={X}
					variant="plain"
					label={t("common.clearSearch")}
					onPress={() => props.onChangeText("")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	box: { paddingLeft: spacing.lg },
	input: { paddingHorizontal: 10 },
});
