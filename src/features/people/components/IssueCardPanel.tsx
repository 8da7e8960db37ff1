import { useNavigation } from "@react-navigation/native";
import IdCard from "lucide-react-native/icons/id-card";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Person } from "@/api/generated/types.gen";
import { Button, Columns, LabelledValue, Panel, Text } from "@/components/ui";
import { spacing } from "@/theme";

/** Takes the place of the card fields for a person whose card is absent or revoked. */
export function IssueCardPanel({ person }: { person: Person }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { card } = person;
	const situation = card ? "revoked" : "noCard";
	return (
		<Panel>
			<View style={styles.text}>
				<Text variant="bodyStrong">{t(`people.issue.${situation}`)}</Text>
				<Text variant="footnote" color="textSecondary">
					{t(`people.issue.${situation}Message`)}
				</Text>
			</View>
			{card && (
				<Columns>
					<LabelledValue label={t("common.fields.role")} value={card.role.name} />
					<LabelledValue label={t("common.fields.site")} value={card.site.name} />
				</Columns>
			)}
			<Button
				size="compact"
				icon={IdCard}
				label={t(card ? "people.issue.replacement" : "people.issue.first")}
				onPress={() => navigation.navigate("IssueCard", { person })}
			/>
		</Panel>
	);
}

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
