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
	/** Replaces the state's name, such as "12 days left". */
	label?: string;
};

export function AccreditationBadge({ state, label }: AccreditationBadgeProps): ReactElement {
	const { t } = useTranslation();
	return <Badge label={label ?? t(`common.accreditationState.${state}`)} {...APPEARANCES[state]} />;
}
