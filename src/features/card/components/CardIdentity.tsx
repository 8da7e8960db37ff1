import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";
import type { Card } from "@/api/generated";
import { StatusBadge } from "@/components/card/StatusBadge";
import { Avatar, Text, useIsLargeText } from "@/components/ui";
import { motion, spacing, useTheme } from "@/theme";
import { useIsCompact } from "../hooks/useIsCompact";
import { CardFacts } from "./CardFacts";

/** A longer name takes a smaller type size, so that it leaves room for the QR. */
const MAX_SHORT_NAME_LENGTH = 22;

type CardIdentityProps = { card: Card; photoUri: string | null };

export function CardIdentity({ card, photoUri }: CardIdentityProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const isCompact = useIsCompact();
	const isLargeText = useIsLargeText();
	const shortNameVariant = isCompact ? "heading" : "name";

	return (
		<View style={[styles.container, isCompact && styles.compactContainer]}>
			<View style={[styles.person, isLargeText && styles.stacked]}>
				<Avatar
					name={card.fullName}
					imageUri={photoUri}
					size={isCompact ? 88 : 112}
					aria-label={t("card.photoOf", { name: card.fullName })}
				/>
				<View style={[styles.summary, !isLargeText && styles.fill]}>
					<View>
						<Text
							role="heading"
							variant={card.fullName.length > MAX_SHORT_NAME_LENGTH ? "headline" : shortNameVariant}
							numberOfLines={3}
						>
							{card.fullName}
						</Text>
						<Text variant="callout" color="textSecondary" numberOfLines={isCompact ? 1 : 2}>
							{card.role.name}
						</Text>
					</View>
					<Animated.View key={card.displayStatus} entering={motion.fadeIn}>
						<StatusBadge status={card.displayStatus} size="large" />
					</Animated.View>
				</View>
			</View>
			{!isLargeText && <CardFacts card={card} />}
			{!isCompact && (
				<Svg aria-hidden width="100%" height={1}>
					<Line x2="100%" y1={0.5} y2={0.5} stroke={colors.border} strokeDasharray="3 3" />
				</Svg>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: 14, paddingHorizontal: 18, paddingTop: spacing.lg },
	compactContainer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 10 },
	person: { flexDirection: "row", gap: spacing.lg },
	summary: { justifyContent: "space-between", gap: spacing.xs },
	fill: { flex: 1 },
	stacked: { flexDirection: "column", gap: spacing.sm },
});
