import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExpiryState } from "@/api/generated";
import { Badge } from "@/components/ui";
import type { Tone } from "@/theme";

const TONES: Record<ExpiryState, Tone> = {
	valid: "success",
	expiring: "warning",
	expired: "danger",
};

type AccreditationBadgeProps = {
	state: ExpiryState;
	/** Replaces the state's name, such as "12 days left". */
	label?: string;
};

export function AccreditationBadge({ state, label }: AccreditationBadgeProps): ReactElement {
	const { t } = useTranslation();
	return <Badge label={label ?? t(`common.accreditationState.${state}`)} tone={TONES[state]} />;
}
