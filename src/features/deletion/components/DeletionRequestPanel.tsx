import Eraser from "lucide-react-native/icons/eraser";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DeletionRequest } from "@/api/generated";
import { Avatar, Badge, Banner, Button, LabelledValue, Panel, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";

const DUE_SOON_DAY_COUNT = 7;

type DeletionRequestPanelProps = { request: DeletionRequest; onErase(): void };

export function DeletionRequestPanel({
	request,
	onErase,
}: DeletionRequestPanelProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const { fullName, daysLeft } = request;
	const timeLeft =
		daysLeft > 0 ? t("deletion.list.daysLeft", { count: daysLeft }) : t("deletion.list.dueToday");

	return (
		<Panel>
			<View style={styles.summary}>
				<Avatar name={fullName} />
				<View style={styles.person}>
					<Text variant="bodyStrong">{fullName}</Text>
					<Text variant="caption" color="textMuted">
						{request.email}
					</Text>
				</View>
			</View>
			<View style={styles.dates}>
				<LabelledValue label={t("deletion.list.requested")} value={formatDate(request.createdAt)} />
				<LabelledValue label={t("deletion.list.due")} value={formatDate(request.dueOn)} />
				<View>
					<Badge tone={daysLeft <= DUE_SOON_DAY_COUNT ? "warning" : "neutral"} label={timeLeft} />
				</View>
			</View>
			{request.isLastAdmin ? (
				<Banner tone="warning" icon={TriangleAlert} message={t("deletion.list.lastAdmin")} />
			) : (
				<Button
					variant="danger"
					size="compact"
					icon={Eraser}
					label={t("deletion.list.erase")}
					aria-label={t("deletion.list.eraseLabel", { name: fullName })}
					onPress={onErase}
				/>
			)}
		</Panel>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	person: { flex: 1, gap: 2 },
	dates: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.sm,
	},
});
