import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { type ReactElement, type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import type { EmploymentType } from "@/api/generated";
import { Icon, Logo, Text, Touchable, useIsLargeText } from "@/components/ui";
import {
	createThemedStyles,
	MAX_HEADER_FONT_SCALE,
	motion,
	radii,
	sizes,
	spacing,
	useTheme,
} from "@/theme";
import { useIsCompact } from "../hooks/useIsCompact";

type CardFrameProps = {
	organisationName: string;
	employmentType?: EmploymentType;
	/** A grey header marks a card that cannot be used. */
	isMuted: boolean;
	onSwitchOrganisation(): void;
	children: ReactNode;
};

function BrandGradient(): ReactElement {
	const { colors } = useTheme();
	const gradientId = useId();
	return (
		<Animated.View
			aria-hidden
			entering={motion.fadeIn}
			exiting={motion.fadeOut}
			style={StyleSheet.absoluteFill}
		>
			<Svg width="100%" height="100%">
				<Defs>
					<LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
						<Stop offset="0" stopColor={colors.brandGradientStart} />
						<Stop offset="1" stopColor={colors.brandGradientEnd} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</Animated.View>
	);
}

/** The card's outline and header, which every state of the Card screen shares. */
export function CardFrame({
	organisationName,
	employmentType,
	isMuted,
	onSwitchOrganisation,
	children,
}: CardFrameProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const isCompact = useIsCompact();
	const isLargeText = useIsLargeText();
	return (
		<Animated.View entering={motion.slideIn} style={styles.frame}>
			<View
				style={[
					styles.header,
					!isCompact && styles.regularHeader,
					isLargeText && styles.stackedHeader,
				]}
			>
				{!isMuted && <BrandGradient />}
				<Touchable
					aria-label={t("card.switchOrganisation", { organisation: organisationName })}
					onPress={onSwitchOrganisation}
					style={styles.organisation}
				>
					<Logo variant="glyph" size={23} />
					<Text
						variant="headline"
						color="onFill"
						numberOfLines={2}
						maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
						style={styles.name}
					>
						{organisationName}
					</Text>
					<Icon icon={ChevronsUpDown} size={15} color="onFill" />
				</Touchable>
				{employmentType && (
					<Text variant="label" color="onFill" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
						{t(`common.employmentType.${employmentType}`)}
					</Text>
				)}
			</View>
			{children}
		</Animated.View>
	);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
	frame: {
		flexGrow: 1,
		borderRadius: radii.card,
		backgroundColor: colors.surface,
		boxShadow: shadows.card,
	},
	header: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.md,
		paddingHorizontal: spacing.lg,
		overflow: "hidden",
		borderTopLeftRadius: radii.card,
		borderTopRightRadius: radii.card,
		backgroundColor: colors.neutralFill,
	},
	regularHeader: { paddingVertical: 5 },
	stackedHeader: { flexWrap: "wrap", paddingBottom: spacing.sm },
	organisation: {
		flexDirection: "row",
		alignItems: "center",
		flexShrink: 1,
		gap: spacing.sm,
		minHeight: sizes.touchTarget,
	},
	name: { flexShrink: 1 },
}));
