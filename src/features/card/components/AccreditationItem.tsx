import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Accreditation } from "@/api/generated";
import { AccreditationBadge } from "@/components/card/AccreditationBadge";
import { Columns, LabelledValue, Text } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";
import { BadgedTitle } from "./BadgedTitle";

export function AccreditationItem({
	accreditation,
}: {
	accreditation: Accreditation;
}): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const { name, issuer, number, expiresOn, notes, state } = accreditation;
	return (
		<View style={styles.item}>
			<BadgedTitle badge={<AccreditationBadge state={state} />}>
				<Text variant="bodyStrong">{name}</Text>
				{issuer ? (
					<Text variant="footnote" color="textMuted">
						{issuer}
					</Text>
				) : null}
			</BadgedTitle>
			<Columns>
				<LabelledValue
					label={t("common.fields.expires")}
					value={expiresOn ? formatDate(expiresOn) : t("common.expiry.noExpiry")}
				/>
				{number ? (
					<LabelledValue label={t("card.details.number")} value={number} isMonospace />
				) : null}
			</Columns>
			{notes ? (
				<Text variant="footnote" color="textSecondary">
					{notes}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	item: { gap: spacing.md, padding: spacing.lg },
});
