import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScannedAccreditation } from "@/api/generated/types.gen";
import { AccreditationBadge } from "@/components/card/AccreditationBadge";
import { ListGroup, ListRow, Section } from "@/components/ui";
import { useDateFormatter } from "@/i18n";

/** Keeps "Scan next" on screen, however many the card has. */
const COLLAPSED_ROW_COUNT = 3;

type ScannedAccreditationsProps = { accreditations: ScannedAccreditation[] };

export function ScannedAccreditations({
	accreditations,
}: ScannedAccreditationsProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const [isExpanded, setIsExpanded] = useState(false);
	const visibleItems = isExpanded ? accreditations : accreditations.slice(0, COLLAPSED_ROW_COUNT);
	const showAllAction = {
		label: t("scan.accreditations.showAll", { total: accreditations.length }),
		onPress: () => setIsExpanded(true),
	};

	function describeExpiry({ expiresOn, state }: ScannedAccreditation): string {
		if (expiresOn === null) return t("scan.accreditations.noExpiry");
		const key = state === "expired" ? "ended" : "until";
		return t(`scan.accreditations.${key}`, { date: formatDate(expiresOn) });
	}

	function describeDaysLeft({ state, daysLeft }: ScannedAccreditation): string | undefined {
		if (state !== "expiring") return undefined;
		return daysLeft
			? t("scan.accreditations.daysLeft", { count: daysLeft })
			: t("scan.accreditations.lastDay");
	}

	return (
		<Section
			title={t("common.fields.accreditations")}
			action={visibleItems.length < accreditations.length ? showAllAction : undefined}
		>
			<ListGroup>
				{accreditations.length === 0 && <ListRow title={t("scan.accreditations.none")} />}
				{visibleItems.map((item) => (
					<ListRow
						key={item.id}
						title={item.name}
						subtitle={describeExpiry(item)}
						trailing={<AccreditationBadge state={item.state} label={describeDaysLeft(item)} />}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
