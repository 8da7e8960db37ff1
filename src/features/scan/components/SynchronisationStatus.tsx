import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { useIsServerReachable } from "@/stores/StoresContext";
import { useTimeValue } from "@/stores/useTimeValue";
import { useUnsentScanCount } from "@/stores/useUnsentScanCount";
import { createThemedStyles, radii, spacing } from "@/theme";

const AGE_UPDATE_INTERVAL_MS = 15_000;

type SynchronisationStatusProps = { synchronisedAtMs: number | undefined };

/** Whether checks are live, the age of the revocation list, and the number of unsent scans. */
export function SynchronisationStatus({
	synchronisedAtMs,
}: SynchronisationStatusProps): ReactElement {
	const { t } = useTranslation();
	const { formatAge } = useDateFormatter();
	const styles = useStyles();
	const isServerReachable = useIsServerReachable();
	const unsentCount = useUnsentScanCount();

	const nowMs = useTimeValue((timeMs) => timeMs - (timeMs % AGE_UPDATE_INTERVAL_MS));

	const parts = [
		!isServerReachable && t("scan.synchronisation.offline"),
		synchronisedAtMs === undefined
			? t("scan.synchronisation.never")
			: t("scan.synchronisation.age", { age: formatAge(synchronisedAtMs, nowMs) }),
		unsentCount > 0 && t("scan.synchronisation.waiting", { count: unsentCount }),
	];

	return (
		<View style={[styles.pill, !isServerReachable && styles.offline]}>
			<Icon icon={isServerReachable ? CloudCheck : CloudOff} size={15} color="onFill" />
			<Text variant="captionStrong" color="onFill" style={styles.text}>
				{parts.filter(Boolean).join(" · ")}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	pill: {
		alignSelf: "center",
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.md,
		paddingVertical: 7,
		borderRadius: radii.control,
		backgroundColor: colors.cameraBackground,
	},
	offline: { backgroundColor: colors.warningFill },
	text: { flexShrink: 1 },
}));
