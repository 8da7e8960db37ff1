import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles, MAX_HEADER_FONT_SCALE, radii, sizes, spacing } from "@/theme";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type ChipProps = {
	label: string;
	onPress(): void;
	/** When defined, the chip is a radio button. */
	isSelected?: boolean;
	/** Shown after the label, such as a cross on a removable filter. */
	icon?: IconComponent;
	"aria-label"?: string;
};

export function Chip({
	label,
	onPress,
	isSelected,
	icon,
	"aria-label": accessibleName,
}: ChipProps): ReactElement {
	const styles = useStyles();
	const color = isSelected ? "onInverse" : "textPrimary";
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			aria-label={accessibleName}
			hapticEffect="selection"
			onPress={onPress}
			style={styles.target}
		>
			<View style={[styles.chip, isSelected && styles.selected]}>
				<Text
					variant="footnoteStrong"
					color={color}
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					style={styles.label}
				>
					{label}
				</Text>
				{icon && <Icon icon={icon} size={15} color={color} />}
			</View>
		</Touchable>
	);
}

type FilterChipsProps<Value extends string> = {
	/** The accessible name of the group. */
	label: string;
	options: readonly { value: Value; label: string; count?: number }[];
	value: Value;
	onChange(value: Value): void;
};

/** A single choice that scrolls sideways, through its parent's gutter to the screen's edges. */
export function FilterChips<Value extends string>({
	label,
	options,
	value,
	onChange,
}: FilterChipsProps<Value>): ReactElement {
	const styles = useStyles();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroll}
		>
			<View role="radiogroup" aria-label={label} style={styles.group}>
				{options.map((option) => (
					<Chip
						key={option.value}
						label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
						isSelected={option.value === value}
						onPress={() => onChange(option.value)}
					/>
				))}
			</View>
		</ScrollView>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
	group: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.gutter },
	target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 14,
		paddingVertical: spacing.sm,
		borderWidth: 1,
		borderRadius: radii.pill,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
	label: { flexShrink: 1 },
}));
