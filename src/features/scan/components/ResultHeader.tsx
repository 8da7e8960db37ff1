import Check from "lucide-react-native/icons/check";
import ShieldQuestionMark from "lucide-react-native/icons/shield-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import Animated from "react-native-reanimated";
import { Icon, type IconComponent, Text } from "@/components/ui";
import { type ColorName, createThemedStyles, motion, radii, spacing, useTheme } from "@/theme";
import type { Verdict } from "../scan";

type ResultHeaderProps = {
	/** Undefined while the check is in progress. */
	verdict: Verdict | undefined;
	title: string;
	subtitle: string | null | undefined;
};

const APPEARANCES: Record<Verdict, { fill: ColorName; icon: IconComponent }> = {
	valid: { fill: "successFill", icon: Check },
	notCleared: { fill: "warningFill", icon: TriangleAlert },
	invalid: { fill: "dangerFill", icon: X },
	unverifiable: { fill: "warningFill", icon: ShieldQuestionMark },
};

/** A longer title wraps, so it is set smaller. */
const MAX_DISPLAY_TITLE_LENGTH = 13;

export function ResultHeader({ verdict, title, subtitle }: ResultHeaderProps): ReactElement {
	const styles = useStyles();
	const { colors } = useTheme();
	const appearance = verdict && APPEARANCES[verdict];
	const fill = appearance?.fill ?? "neutralFill";

	return (
		<View style={[styles.header, { backgroundColor: colors[fill] }]}>
			<View style={styles.disc}>
				{appearance ? (
					<Animated.View key={verdict} entering={motion.scaleIn}>
						<Icon icon={appearance.icon} size={32} color={fill} strokeWidth={2.6} />
					</Animated.View>
				) : (
					<ActivityIndicator aria-hidden color={colors[fill]} />
				)}
			</View>
			<View style={styles.text}>
				<Text
					role="heading"
					variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? "name" : "display"}
					color="onFill"
				>
					{title}
				</Text>
				{subtitle && (
					<Text variant="callout" color="onFill">
						{subtitle}
					</Text>
				)}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 14,
		minHeight: 110,
		paddingTop: spacing.xl,
		paddingBottom: 18,
		paddingHorizontal: 20,
	},
	disc: {
		width: 56,
		height: 56,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
		backgroundColor: colors.onFill,
	},
	text: { flex: 1, gap: 2 },
}));
