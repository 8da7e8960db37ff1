import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { useIsLargeText } from "../layout/Columns";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export type SegmentedControlProps<Value extends string> = FieldProps & {
	options: readonly { value: Value; label: string }[];
	value: Value | null | undefined;
	onChange(value: Value): void;
	/** Keeps `label` for screen readers only. */
	isLabelHidden?: boolean;
	isDisabled?: boolean;
};

export function SegmentedControl<Value extends string>({
	label,
	error,
	hint,
	options,
	value,
	onChange,
	isLabelHidden = false,
	isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
	const styles = useStyles();
	const isLargeText = useIsLargeText();
	return (
		<FieldFrame label={isLabelHidden ? undefined : label} error={error} hint={hint}>
			<View role="radiogroup" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
				{options.map((option) => {
					const isSelected = option.value === value;
					return (
						<Touchable
							key={option.value}
							role="radio"
							aria-checked={isSelected}
							disabled={isDisabled}
							hapticEffect="selection"
							onPress={() => onChange(option.value)}
							style={[styles.segment, !isLargeText && styles.column, isSelected && styles.selected]}
						>
							<Text
								variant="calloutStrong"
								align="center"
								color={isSelected ? "textPrimary" : "textSecondary"}
							>
								{option.label}
							</Text>
						</Touchable>
					);
				})}
			</View>
		</FieldFrame>
	);
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	track: { padding: TRACK_PADDING, borderRadius: radii.control, backgroundColor: colors.track },
	row: { flexDirection: "row" },
	column: { flex: 1 },
	segment: {
		minHeight: sizes.touchTarget,
		justifyContent: "center",
		padding: spacing.xs,
		borderRadius: radii.control - TRACK_PADDING,
	},
	selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
