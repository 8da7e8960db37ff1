import { create } from "zustand";

export type Toast = {
	message: string;
	tone?: "success" | "danger";
	/** Pressing it dismisses the toast. */
	action?: { label: string; onPress(): void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. Callable outside React. */
export function showToast(toast: Toast): void {
	useToastStore.setState({ toast });
}

export function dismissToast(): void {
	useToastStore.setState({ toast: null });
}
