import CircleAlert from "lucide-react-native/icons/circle-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
import { AccreditationItem } from "./AccreditationItem";
import { BadgedTitle } from "./BadgedTitle";

type CardProps = { card: Card };

function Overview({ card }: CardProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	return (
		<Panel>
			<BadgedTitle badge={<StatusBadge status={card.displayStatus} />}>
				<Text variant="heading">{card.fullName}</Text>
				<Text variant="callout" color="textSecondary">
					{card.role.name} · {card.site.name}
				</Text>
			</BadgedTitle>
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
