import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { DisplayStatus } from "@/api/generated";
import { announceMessage } from "@/components/ui";
import type { HapticEffect } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";

const HAPTIC_EFFECTS: Record<DisplayStatus, HapticEffect> = {
	active: "success",
	suspended: "warning",
	revoked: "error",
	expired: "error",
};

/** Plays a haptic and tells a screen reader when `status` changes on screen. */
export function useStatusFeedback(status: DisplayStatus): void {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const previousStatus = useRef(status);

	useEffect(() => {
		if (previousStatus.current === status) return;
		previousStatus.current = status;
		haptics.play(HAPTIC_EFFECTS[status]);
		announceMessage(t("card.statusChanged", { status: t(`common.status.${status}`) }));
	}, [status, haptics, t]);
}
