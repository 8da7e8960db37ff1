import { useStore } from "zustand";
import type { Card, CardSnapshot } from "@/api/generated";
import { useIsServerReachable } from "@/stores/StoresContext";
import { useCardContext } from "../CardContext";
import type { CardState } from "../createCardStore";

export type IssuedCardView = {
	type: "issued";
	card: Card;
	snapshot: CardSnapshot;
	photoUri: string | null;
};

export type MissingCardView =
	| { type: "loading" | "error" | "notIssued" }
	| { type: "hidden"; cause: "unavailable" | "clockSetBack" | "noPasscode" };

function getCardView(
	{ isRestored, snapshot, photo, hasPasscode, isClockSetBack, loadFailure }: CardState,
	isServerReachable: boolean,
): IssuedCardView | MissingCardView {
	if (!isRestored) return { type: "loading" };
	if (snapshot && !isClockSetBack) {
		const { card } = snapshot;
		if (!card) return { type: "notIssued" };
		return { type: "issued", card, snapshot, photoUri: photo?.uri ?? null };
	}
	if (loadFailure === "server") return { type: "error" };
	if (isServerReachable && loadFailure === null) return { type: "loading" };
	if (!hasPasscode) return { type: "hidden", cause: "noPasscode" };
	return { type: "hidden", cause: isClockSetBack ? "clockSetBack" : "unavailable" };
}

export function useCardView(): IssuedCardView | MissingCardView {
	return getCardView(useStore(useCardContext().store), useIsServerReachable());
}
