import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useApiClient } from "@/api/ApiClientContext";
import { type Card, getCardQr, type SignedToken } from "@/api/generated";
import { hasErrorCode } from "@/api/problem";
import { appendDeviceProof } from "@/domain/deviceProof";
import { useIsServerReachable } from "@/stores/StoresContext";
import { TICK_INTERVAL_MS, useTimeValue } from "@/stores/useTimeValue";
import { useCardContext } from "../CardContext";

export const QR_REFRESH_INTERVAL_MS = 30_000;
/** A live token that takes longer gives way to the offline one until it arrives. */
const LIVE_TOKEN_TIMEOUT_MS = 1000;

/** Times are server time. */
export type QrCodeContent = {
	kind: "live" | "offline";
	text: string;
	refreshAtMs: number;
	expiresAt: string;
};

/** Turns false one tick early, so that the token is gone before it expires. */
function useIsUnexpired(token: SignedToken | null | undefined): boolean {
	const expiresAtMs = token ? Date.parse(token.expiresAt) : 0;
	return useTimeValue((nowMs) => nowMs + TICK_INTERVAL_MS < expiresAtMs);
}

function useLiveCode(card: Card): { code: QrCodeContent | null; isRefused: boolean } {
	const client = useApiClient();
	const { reload } = useCardContext();
	const isServerReachable = useIsServerReachable();
	const { data, error } = useQuery({
		// A new version invalidates the previous token.
		queryKey: ["cardQr", card.id, card.version, card.displayStatus],
		queryFn: async ({ signal }) => (await getCardQr({ client, signal })).data,
		enabled: card.displayStatus === "active" && isServerReachable,
		staleTime: 0,
		refetchInterval: QR_REFRESH_INTERVAL_MS,
		meta: { isSilent: true },
	});
	const isUnexpired = useIsUnexpired(data);

	const isRefused = hasErrorCode(error, "card_not_active");
	const reloadCard = useEffectEvent(reload);
	useEffect(() => {
		if (isRefused) void reloadCard();
	}, [isRefused]);

	if (!data || !isUnexpired || isRefused) return { code: null, isRefused };
	const refreshAtMs = Date.parse(data.serverTime) + QR_REFRESH_INTERVAL_MS;
	const code = { kind: "live", text: data.token, refreshAtMs, expiresAt: data.expiresAt } as const;
	return { code, isRefused };
}

/** Signs a new device proof every 30 s. Null without a usable `offlineToken`. */
function useOfflineCode(offlineToken: SignedToken | null): QrCodeContent | null {
	const deviceSeed = useStore(useCardContext().store, (state) => state.deviceSeed);
	const isUnexpired = useIsUnexpired(offlineToken);
	const presentedAtMs = useTimeValue((nowMs) =>
		offlineToken ? nowMs - (nowMs % QR_REFRESH_INTERVAL_MS) : 0,
	);
	return useMemo(() => {
		if (!offlineToken || !deviceSeed || !isUnexpired) return null;
		return {
			kind: "offline",
			text: appendDeviceProof(offlineToken.token, deviceSeed, presentedAtMs),
			refreshAtMs: presentedAtMs + QR_REFRESH_INTERVAL_MS,
			expiresAt: offlineToken.expiresAt,
		};
	}, [offlineToken, deviceSeed, isUnexpired, presentedAtMs]);
}

function useHasTimedOut(isWaiting: boolean): boolean {
	const [hasTimedOut, setHasTimedOut] = useState(false);
	useEffect(() => {
		if (!isWaiting) return;
		const timer = setTimeout(() => setHasTimedOut(true), LIVE_TOKEN_TIMEOUT_MS);
		return () => {
			clearTimeout(timer);
			setHasTimedOut(false);
		};
	}, [isWaiting]);
	return isWaiting && hasTimedOut;
}

/** The code to display, or null while there is no unexpired one. */
export function useQrCode(card: Card, offlineToken: SignedToken | null): QrCodeContent | null {
	const isServerReachable = useIsServerReachable();
	const live = useLiveCode(card);
	const hasTimedOut = useHasTimedOut(card.displayStatus === "active" && live.code === null);
	const isOfflineNeeded = (!isServerReachable || hasTimedOut) && !live.isRefused;
	return useOfflineCode(isOfflineNeeded ? offlineToken : null) ?? live.code;
}
