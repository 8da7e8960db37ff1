import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/components/ui";
import { radii, spacing } from "@/theme";
import { QrCode } from "./QrCode";

export function CardSkeleton(): ReactElement {
	const { t } = useTranslation();
	return (
		<View aria-busy style={styles.container}>
			<View style={styles.person}>
				<Skeleton width={112} height={112} borderRadius={radii.list} />
				<View style={styles.lines}>
					<Skeleton width="85%" height={24} />
					<Skeleton width="60%" height={16} />
					<Skeleton width={108} height={38} borderRadius={radii.pill} />
				</View>
			</View>
			<Skeleton height={36} />
			<QrCode text={null} label={t("common.loading")} />
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
	person: { flexDirection: "row", gap: spacing.lg },
	lines: { flex: 1, justifyContent: "space-between" },
});
