import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Card } from "@/api/generated/types.gen";
import { STATUS_APPEARANCES } from "@/components/card/StatusBadge";
import { Banner } from "@/components/ui";
import { useDateFormatter } from "@/i18n";

/** Says why a card does not scan as Valid. */
export function CardNotice({ card }: { card: Card }): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const { status, statusReason, displayStatus, expiresOn } = card;
	return (
		<>
			{status !== "active" && statusReason ? (
				<Banner
					{...STATUS_APPEARANCES[status]}
					title={t(`common.status.${status}`)}
					message={statusReason}
				/>
			) : null}
			{status !== "revoked" && displayStatus === "expired" && (
				<Banner
					{...STATUS_APPEARANCES.expired}
					message={t("people.editor.expired", { date: formatDate(expiresOn) })}
				/>
			)}
		</>
	);
}
