import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Invitation } from "@/api/generated/types.gen";
import { Badge } from "@/components/ui";
import type { Tone } from "@/theme";

const TONE_BY_STATE: Record<Invitation["state"], Tone> = {
	waiting: "primary",
	expired: "neutral",
	declined: "danger",
};

export function InvitationBadge({ state }: Pick<Invitation, "state">): ReactElement {
	const { t } = useTranslation();
	return <Badge label={t(`invitations.state.${state}`)} tone={TONE_BY_STATE[state]} />;
}
