import type { CardSnapshot, CardStatus } from "@/api/generated";

/** What the passing of time has done to a snapshot. */
type TimeState = "current" | "cardExpired" | "windowEnded" | "clockSetBack";

/** `trustedTimeMs` is server time, or null if the device clock was set back. */
export function getTimeState(snapshot: CardSnapshot, trustedTimeMs: number | null): TimeState {
	if (trustedTimeMs === null) return "clockSetBack";
	if (trustedTimeMs >= Date.parse(snapshot.offlineUntil)) return "windowEnded";
	const { card } = snapshot;
	const hasExpiredSince =
		card && card.displayStatus !== "expired" && trustedTimeMs >= Date.parse(card.expiresAt);
	return hasExpiredSince ? "cardExpired" : "current";
}

/** True if `received` predates a change already known, which it must not undo. */
export function isOutdated(received: CardSnapshot, known: CardSnapshot | null): boolean {
	const knownCard = known?.card;
	if (!knownCard || received.card?.id !== knownCard.id) return false;
	return received.card.version < knownCard.version;
}

/** Applies a pushed change ahead of the reload that brings its details. */
export function applyCardChange(
	snapshot: CardSnapshot,
	{ version, status }: { version: number; status: CardStatus },
): CardSnapshot {
	const { card } = snapshot;
	// Revoked is final, so a later event describes a new card.
	if (!card || card.status === "revoked" || version <= card.version) return snapshot;
	const displayStatus = card.displayStatus === "expired" ? "expired" : status;
	return {
		...snapshot,
		card: { ...card, version, status, displayStatus, statusReason: null },
		offlineToken: null,
	};
}

export function markCardExpired(snapshot: CardSnapshot): CardSnapshot {
	const { card } = snapshot;
	return {
		...snapshot,
		card: card && { ...card, displayStatus: "expired", expiryState: "expired" },
		offlineToken: null,
	};
}
