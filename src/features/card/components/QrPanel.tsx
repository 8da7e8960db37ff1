import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";
import { EmptyState, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { useServices } from "@/services/ServicesContext";
import { useIsServerReachable } from "@/stores/StoresContext";
import { motion, spacing } from "@/theme";
import { useCardContext } from "../CardContext";
import { useIsCompact } from "../hooks/useIsCompact";
import type { QrCodeContent } from "../hooks/useQrCode";
import { CountdownRing } from "./CountdownRing";
import { QrCode } from "./QrCode";

export function QrPanel({ code }: { code: QrCodeContent | null }): ReactElement {
	const { t } = useTranslation();
	const { display } = useServices();
	const { formatWeekdayTime } = useDateFormatter();
	const isCompact = useIsCompact();
	const isServerReachable = useIsServerReachable();
	const hasPasscode = useStore(useCardContext().store, (state) => state.hasPasscode);

	useEffect(() => display.requestFullBrightness(), [display]);

	if (!code && !isServerReachable) {
		return (
			<EmptyState
				icon={CloudOff}
				tone="warning"
				title={t("card.qr.unavailableTitle")}
				message={t(hasPasscode ? "card.qr.unavailable" : "card.hidden.noPasscode")}
			/>
		);
	}
	return (
		<Animated.View entering={motion.fadeIn} style={[styles.panel, isCompact && styles.compact]}>
			<QrCode
				text={code?.text ?? null}
				label={code ? t(`card.qr.${code.kind}Label`) : t("common.loading")}
			/>
			<View style={styles.caption}>
				{code && <CountdownRing refreshAtMs={code.refreshAtMs} />}
				<Text variant="footnote" color="textSecondary" style={styles.captionText}>
					{code
						? t(`card.qr.${code.kind}Caption`, { time: formatWeekdayTime(code.expiresAt) })
						: t("card.qr.loading")}
				</Text>
			</View>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	panel: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
	compact: { gap: spacing.xs, paddingVertical: spacing.sm },
	caption: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 10,
		minHeight: 30,
	},
	captionText: { flexShrink: 1 },
});
