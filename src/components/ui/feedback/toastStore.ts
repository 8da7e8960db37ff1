import { create } from "zustand";

export type Toast = {
	message: string;
	tone?: "success" | "danger";
	/** Pressing it dismisses the toast. */
	action?: { label: string; onPress(): void };
};

export const useCurrentToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. Callable outside React. */
export function showToast(toast: Toast): void {
	useCurrentToast.setState({ toast });
}

export function dismissToast(): void {
	useCurrentToast.setState({ toast: null });
}

/** Dismisses `toast` unless another has replaced it. */
export function withdrawToast(toast: Toast): void {
	if (useCurrentToast.getState().toast === toast) dismissToast();
}

/** Dismisses the current toast if it offers an action. */
export function dismissActionToast(): void {
	if (useCurrentToast.getState().toast?.action) dismissToast();
}
