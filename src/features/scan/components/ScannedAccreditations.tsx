import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScannedAccreditation } from "@/api/generated/types.gen";
import { AccreditationBadge } from "@/components/card/AccreditationBadge";
import { useExpiryText } from "@/components/card/useExpiryText";
import { ListGroup, ListRow, Section } from "@/components/ui";

/** Keeps "Scan next" on screen, however many the card has. */
const COLLAPSED_ROW_COUNT = 3;

type ScannedAccreditationsProps = { accreditations: ScannedAccreditation[] };

export function ScannedAccreditations({
	accreditations,
}: ScannedAccreditationsProps): ReactElement {
	const { t } = useTranslation();
	const describeExpiry = useExpiryText();
	const [isExpanded, setIsExpanded] = useState(false);
	const visibleItems = isExpanded ? accreditations : accreditations.slice(0, COLLAPSED_ROW_COUNT);
	const showAllAction = {
		label: t("scan.accreditations.showAll", { total: accreditations.length }),
		onPress: () => setIsExpanded(true),
	};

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
						trailing={<AccreditationBadge state={item.state} daysLeft={item.daysLeft} />}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
