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

export function AccreditationBadge({ state }: { state: ExpiryState }): ReactElement {
	const { t } = useTranslation();
	return <Badge label={t(`common.accreditationState.${state}`)} tone={TONES[state]} />;
}
