import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ApprovalRequest } from "@/api/generated/types.gen";
import { PersonPhoto } from "@/components/photo/PersonPhoto";
import { Button, Columns, Panel, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";

type RequestPanelProps = {
	request: ApprovalRequest;
	/** When the list was loaded, which decides what "Today" means. */
	loadedAtMs: number;
	onApprove(): void;
	onReject(): void;
};

export function RequestPanel({
	request,
	loadedAtMs,
	onApprove,
	onReject,
}: RequestPanelProps): ReactElement {
	const { t } = useTranslation();
	const { formatRecent } = useDateFormatter();
	const { fullName: name, email, proposal } = request;

	return (
		<Panel>
			<View accessible style={styles.summary}>
				<PersonPhoto name={name} photoPath={proposal?.photoPath} size={52} />
				<View style={styles.text}>
					<View style={styles.titleRow}>
						<Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
							{name}
						</Text>
						<Text variant="caption" color="textMuted">
							{formatRecent(request.requestedAt, loadedAtMs)}
						</Text>
					</View>
					<Text variant="caption" color="textMuted">
						{email}
					</Text>
					{proposal?.role && proposal.site && (
						<Text variant="caption" color="textSecondary" numberOfLines={2}>
							{proposal.role.name} · {proposal.site.name}
						</Text>
					)}
				</View>
			</View>
			<Columns>
				<Button
					variant="secondary"
					size="compact"
					label={t("approvals.reject.action")}
					aria-label={t("approvals.reject.actionFor", { name })}
					onPress={onReject}
				/>
				<Button
					size="compact"
					label={t("approvals.approve.action")}
					aria-label={t("approvals.approve.actionFor", { name })}
					onPress={onApprove}
				/>
			</Columns>
		</Panel>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	text: { flex: 1, gap: 2 },
	titleRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
	name: { flexShrink: 1 },
});
