import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Card } from "@/api/generated";
import { formatCardNumber } from "@/components/card/formatCardNumber";
import { LabelledValue, useIsLargeText } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";

/** The site, card number and expiry date: a row above the QR, or a column below it under large text. */
export function CardFacts({ card }: { card: Card }): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	return (
		<View style={useIsLargeText() ? styles.column : styles.row}>
			<LabelledValue label={t("common.fields.site")} value={card.site.name} />
			<LabelledValue
				label={t("common.fields.cardNumber")}
				value={formatCardNumber(card.cardNumber)}
				isMonospace
			/>
			<View>
				<LabelledValue label={t("common.fields.expires")} value={formatDate(card.expiresOn)} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", justifyContent: "space-between", gap: spacing.md },
	column: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
