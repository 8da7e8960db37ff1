import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { announceMessage } from "@/components/ui";
import type { HapticEffect } from "@/services/Services";
import { useServices } from "@/services/ServicesContext";
import { describeResult } from "../describeResult";
import type { Scan, Verdict } from "../scan";

const HAPTIC_EFFECTS: Record<Verdict, HapticEffect> = {
	valid: "success",
	notCleared: "warning",
	unverifiable: "heavyImpact",
	invalid: "error",
};

/** Plays a haptic and speaks the result, once for each verdict of each scan. */
export function useResultFeedback(scan: Scan | null): void {
	const { t } = useTranslation();
	const { haptics } = useServices();

	const giveFeedback = useEffectEvent((verdict: Verdict) => {
		if (!scan) return;
		const { title, reason } = describeResult(t, scan);
		haptics.play(HAPTIC_EFFECTS[verdict]);
		announceMessage(`${title}. ${reason ?? scan.payload?.displayName}`);
	});

	const scanId = scan?.scanId;
	const verdict = scan?.result?.verdict;
	useEffect(() => {
		if (scanId && verdict) giveFeedback(verdict);
	}, [scanId, verdict]);
}
