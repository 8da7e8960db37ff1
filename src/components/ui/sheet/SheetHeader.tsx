import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

type SheetHeaderProps = { title: string; message?: string; onClose(): void };

export function SheetHeader({ title, message, onClose }: SheetHeaderProps): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.header}>
			<View style={styles.titleRow}>
				<Text variant="name" role="heading" style={styles.title}>
					{title}
				</Text>
				<IconButton icon={X} label={t("common.close")} onPress={onClose} />
			</View>
			{message ? (
				<Text variant="callout" color="textSecondary">
					{message}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		gap: spacing.xs,
		paddingTop: spacing.xl,
		paddingLeft: spacing.gutter + spacing.xs,
		paddingRight: spacing.gutter,
	},
	titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
	title: { flex: 1, alignSelf: "center" },
});
