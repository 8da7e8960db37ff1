import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, sizes, spacing, type Tone } from "@/theme";
import { Icon, type IconComponent, IconTile } from "../Icon";
import { useIsLargeText } from "../layout/Columns";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { SelectionMark } from "./SelectionMark";
import { SwitchMark } from "./SwitchMark";

type ListRowProps = {
	title: string;
	subtitle?: string;
	/** Shown in a tile coloured by `tone`. */
	icon?: IconComponent;
	tone?: Tone;
	/** Such as an `Avatar`, in place of `icon`. */
	leading?: ReactNode;
	/** The current value of a setting, at the end of the row. */
	value?: string;
	/** Such as a `Badge`. */
	trailing?: ReactNode;
	/** An icon or an `IconButton`. Unlike `trailing`, it stays at the end under large text. */
	accessory?: ReactNode;
	hasChevron?: boolean;
	isDestructive?: boolean;
	isDisabled?: boolean;
	/** When defined, the row is a `selectionRole` control and shows a selection mark. */
	isSelected?: boolean;
	selectionRole?: "checkbox" | "radio" | "switch";
	/** Truncates the title and the subtitle, at twice as many lines under large text. By default they wrap. */
	numberOfLines?: number;
	onPress?(): void;
	/** Requires `onPress`. */
	onLongPress?(): void;
	"aria-label"?: string;
};

export function ListRow({
	title,
	subtitle,
	icon,
	tone,
	leading,
	value,
	trailing,
	accessory,
	hasChevron = false,
	isDestructive = false,
	isDisabled = false,
	isSelected,
	selectionRole = "checkbox",
	numberOfLines,
	onPress,
	onLongPress,
	"aria-label": accessibleName,
}: ListRowProps): ReactElement {
	const styles = useStyles();
	const isLargeText = useIsLargeText();
	const lineCount = numberOfLines && isLargeText ? numberOfLines * 2 : numberOfLines;
	const isSelectable = isSelected !== undefined;
	const Mark = selectionRole === "switch" ? SwitchMark : SelectionMark;

	const content = (
		<>
			{icon ? <IconTile icon={icon} tone={isDestructive ? "danger" : tone} /> : leading}
			<View style={isLargeText ? styles.stackedBody : styles.body}>
				<View style={[styles.text, !isLargeText && styles.fill]}>
					<Text
						variant="bodyStrong"
						color={isDestructive ? "danger" : "textPrimary"}
						numberOfLines={lineCount}
					>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="caption" color="textMuted" numberOfLines={lineCount}>
							{subtitle}
						</Text>
					) : null}
				</View>
				{value ? (
					<Text
						variant="callout"
						color="textMuted"
						numberOfLines={1}
						style={!isLargeText && styles.value}
					>
						{value}
					</Text>
				) : null}
				{trailing}
			</View>
			{accessory}
			{isSelectable && <Mark isSelected={isSelected} />}
			{hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
		</>
	);

	if (!onPress) return <View style={styles.row}>{content}</View>;
	return (
		<Touchable
			role={isSelectable ? selectionRole : "button"}
			aria-label={accessibleName}
			aria-checked={isSelected}
			disabled={isDisabled}
			hapticEffect={isSelectable ? "selection" : "tap"}
			onPress={onPress}
			onLongPress={onLongPress}
			style={[
				styles.row,
				isSelected && selectionRole === "checkbox" && styles.selected,
				isDisabled && styles.disabled,
			]}
			pressedStyle={styles.pressed}
		>
			{content}
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		minHeight: sizes.button,
		paddingHorizontal: spacing.lg,
		paddingVertical: 10,
	},
	body: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
	stackedBody: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
	text: { gap: 2, maxWidth: "100%" },
	fill: { flex: 1 },
	value: { maxWidth: "50%" },
	selected: { backgroundColor: colors.primaryBackground },
	pressed: { backgroundColor: colors.surfaceMuted },
	disabled: { opacity: 0.45 },
}));
