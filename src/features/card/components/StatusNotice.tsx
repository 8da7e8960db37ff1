import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import type { DisplayStatus } from "@/api/generated";
import { STATUS_APPEARANCES } from "@/components/card/StatusBadge";
import { EmptyState } from "@/components/ui";
import { motion } from "@/theme";

type StatusNoticeProps = { status: Exclude<DisplayStatus, "active"> };

/** Takes the place of the QR, and says what happened and what to do. */
export function StatusNotice({ status }: StatusNoticeProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Animated.View key={status} entering={motion.fadeIn} style={styles.container}>
			<EmptyState
				{...STATUS_APPEARANCES[status]}
				title={t(`card.${status}.title`)}
				message={t(`card.${status}.message`)}
			/>
		</Animated.View>
	);
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
