import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AuditEntry } from "@/api/generated";
import { ListRow, Text, useIsLargeText } from "@/components/ui";
import { getEntryIcon } from "../entryIcons";
import { getEntrySubtitle, getEntryTitle } from "../entryText";

type EntryRowProps = { entry: AuditEntry; onPress(): void };

export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
	const { t } = useTranslation();
	const isLargeText = useIsLargeText();
	const hoursAndMinutes = entry.localTime.slice(0, 5);
	return (
		<ListRow
			{...getEntryIcon(entry)}
			title={getEntryTitle(entry, t)}
			subtitle={getEntrySubtitle(entry, t)}
			numberOfLines={isLargeText ? undefined : 2}
			onPress={onPress}
			trailing={
				<View style={!isLargeText && styles.trailing}>
					<Text variant="monoSmall" color="textMuted">
						{hoursAndMinutes}
					</Text>
					{entry.isFlagged && (
						<Text variant="captionStrong" color="warning">
							{t("audit.flagged")}
						</Text>
					)}
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({ trailing: { alignItems: "flex-end" } });
