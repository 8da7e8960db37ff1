import CircleAlert from "lucide-react-native/icons/circle-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Card } from "@/api/generated";
import { StatusBadge } from "@/components/card/StatusBadge";
import {
	Badge,
	Columns,
	LabelledValue,
	ListGroup,
	ListRow,
	Panel,
	Section,
	Text,
} from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { spacing } from "@/theme";
import { AccreditationItem } from "./AccreditationItem";

type CardProps = { card: Card };

function Overview({ card }: CardProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	return (
		<Panel>
			<View style={styles.titleRow}>
				<View style={styles.title}>
					<Text variant="heading">{card.fullName}</Text>
					<Text variant="callout" color="textSecondary">
						{card.role.name} · {card.site.name}
					</Text>
				</View>
				<StatusBadge status={card.displayStatus} />
			</View>
			{card.status !== "active" && card.statusReason ? (
				<LabelledValue label={t("card.details.statusReason")} value={card.statusReason} />
			) : null}
			<Columns>
				<LabelledValue label={t("card.details.issued")} value={formatDate(card.issuedAt)} />
				<LabelledValue label={t("common.fields.expires")} value={formatDate(card.expiresOn)} />
			</Columns>
		</Panel>
	);
}

function SiteRequirements({ card }: CardProps): ReactElement {
	const { t } = useTranslation();
	const isAnyMissing = card.siteRequirements.some(({ isMet }) => !isMet);
	return (
		<Section
			title={t("card.details.requirements", { site: card.site.name })}
			footnote={isAnyMissing ? t("card.details.missingHelp") : undefined}
		>
			<ListGroup>
				{card.siteRequirements.map(({ name, isMet }) => (
					<ListRow
						key={name}
						title={name}
						icon={isMet ? ShieldCheck : CircleAlert}
						tone={isMet ? "success" : "warning"}
						trailing={
							<Badge
								label={t(`card.details.${isMet ? "requirementHeld" : "requirementMissing"}`)}
								tone={isMet ? "success" : "warning"}
							/>
						}
					/>
				))}
			</ListGroup>
		</Section>
	);
}

function TextPanel({ text }: { text: string | null }): ReactElement {
	const { t } = useTranslation();
	return (
		<Panel>
			<Text variant="callout" color={text ? "textPrimary" : "textMuted"}>
				{text || t("card.details.noneRecorded")}
			</Text>
		</Panel>
	);
}

export function CardDetails({ card }: CardProps): ReactElement {
	const { t } = useTranslation();
	return (
		<>
			<Overview card={card} />
			{card.siteRequirements.length > 0 && <SiteRequirements card={card} />}
			<Section title={t("common.fields.accreditations")}>
				{card.accreditations.length === 0 ? (
					<TextPanel text={null} />
				) : (
					<ListGroup>
						{card.accreditations.map((accreditation) => (
							<AccreditationItem key={accreditation.id} accreditation={accreditation} />
						))}
					</ListGroup>
				)}
			</Section>
			<Section title={t("card.details.complianceNotes")}>
				<TextPanel text={card.complianceNotes} />
			</Section>
		</>
	);
}

const styles = StyleSheet.create({
	titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
	title: { flex: 1, gap: 2 },
});
