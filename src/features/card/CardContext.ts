import { createContext, use } from "react";
import type { StoreApi } from "zustand";
import type { CardState } from "./createCardStore";

interface CardContextValue {
	store: StoreApi<CardState>;
	/** Fetches the card again. Never rejects. */
	reload(): Promise<void>;
}

export const CardContext = createContext<CardContextValue | null>(null);

export function useCardContext(): CardContextValue {
	const context = use(CardContext);
	if (!context) throw new Error("useCardContext() requires an approved membership");
	return context;
}
