import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CardSummary, PersonState, PersonSummary } from "@/api/generated/types.gen";
import { STATUS_APPEARANCES } from "@/components/card/StatusBadge";
import { PersonPhoto } from "@/components/photo/PersonPhoto";
import { Badge, ListRow } from "@/components/ui";

type PersonRowProps = {
	person: PersonSummary;
	/** The list's state filter, which selects the subtitle. */
	listedState: PersonState | undefined;
	/** Undefined outside selection mode. */
	isSelected: boolean | undefined;
	onPress(): void;
	onLongPress(): void;
};

export function PersonRow({ person, listedState, ...rowProps }: PersonRowProps): ReactElement {
	const { t } = useTranslation();
	const { fullName, email, card } = person;

	function getSubtitle(): string {
		if (!card) return email;
		if (listedState === "expiring_accreditation" && card.expiringAccreditations.length > 0) {
			return t("people.expiring", { names: card.expiringAccreditations.join(", ") });
		}
		if (listedState === "missing_accreditation" && card.missingAccreditations.length > 0) {
			return t("people.missing", { names: card.missingAccreditations.join(", ") });
		}
		return `${card.role.name} · ${card.site.name}`;
	}

	return (
		<ListRow
			{...rowProps}
			title={fullName}
			subtitle={getSubtitle()}
			numberOfLines={1}
			leading={<PersonPhoto name={fullName} photoPath={card?.photoPath} />}
			trailing={<CardBadge card={card} />}
		/>
	);
}

function CardBadge({ card }: { card: CardSummary | null }): ReactElement {
	const { t } = useTranslation();
	if (!card) return <Badge label={t("people.states.no_card")} />;
	const { displayStatus, expiryState, daysLeft } = card;
	if (displayStatus === "active" && expiryState === "expiring") {
		const label =
			daysLeft === 0 ? t("common.expiry.lastDay") : t("people.days", { count: daysLeft });
		return <Badge tone="warning" icon={Clock} label={label} />;
	}
	return (
		<Badge
			label={t(`common.status.${displayStatus}`)}
			tone={STATUS_APPEARANCES[displayStatus].tone}
		/>
	);
}
