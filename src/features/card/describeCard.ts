import type { TFunction } from "i18next";
import type { Card } from "@/api/generated";

/** Null unless the card is usable and expires within 30 days. */
export function describeCardExpiry(card: Card, t: TFunction): string | null {
	if (card.displayStatus !== "active" || card.expiryState !== "expiring") return null;
	const count = card.daysLeft;
	return count === 0 ? t("card.expiry.cardToday") : t("card.expiry.card", { count });
}

function describeExpiringAccreditations({ accreditations }: Card, t: TFunction): string | null {
	const expiring = accreditations.filter(({ state }) => state === "expiring");
	const total = expiring.length;
	if (total === 0) return null;
	if (total > 1) return t("card.expiry.several", { total });
	const count = expiring[0]?.daysLeft ?? 0;
	return count === 0
		? t("card.expiry.accreditationToday", { total })
		: t("card.expiry.accreditation", { total, count });
}

/** Such as "3 accreditations · 1 expires in 12 days". Offline, day counts may be out of date. */
export function describeAccreditations(card: Card, isOffline: boolean, t: TFunction): string {
	const count = card.accreditations.length;
	const missingCount = card.siteRequirements.filter(({ isMet }) => !isMet).length;
	const expiredCount = card.accreditations.filter(({ state }) => state === "expired").length;
	const parts = [
		count === 0 ? t("card.summary.none") : t("card.summary.accreditations", { count }),
		missingCount > 0 && t("card.summary.missing", { count: missingCount }),
		missingCount === 0 && expiredCount > 0 && t("card.summary.expired", { count: expiredCount }),
		!isOffline && describeExpiringAccreditations(card, t),
	];
	return parts.filter(Boolean).join(" · ");
}
