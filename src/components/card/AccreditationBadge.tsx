import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExpiryState } from "@/api/generated";
import { Badge, type IconComponent } from "@/components/ui";
import type { Tone } from "@/theme";

const APPEARANCES: Record<ExpiryState, { tone: Tone; icon: IconComponent }> = {
	valid: { tone: "success", icon: Check },
	expiring: { tone: "warning", icon: Clock },
	expired: { tone: "danger", icon: X },
};

type AccreditationBadgeProps = {
	state: ExpiryState;
	/** Replaces "Expiring" with the time left, such as "12 days left". */
	daysLeft?: number | null;
};

export function AccreditationBadge({
	state,
	daysLeft = null,
}: AccreditationBadgeProps): ReactElement {
	const { t } = useTranslation();

	function getLabel(): string {
		if (state !== "expiring" || daysLeft === null) return t(`common.accreditationState.${state}`);
		return daysLeft === 0
			? t("common.expiry.lastDay")
			: t("common.expiry.daysLeft", { count: daysLeft });
	}

	return <Badge label={getLabel()} {...APPEARANCES[state]} />;
}
