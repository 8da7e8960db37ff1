import { createStore, type StoreApi } from "zustand";
import { type ClockReading, getElapsedMs } from "@/domain/clock";
import type { AppStatus, Services } from "@/services/Services";
import { readClock } from "./readClock";
import type { SessionState } from "./session";

const LOCK_TIMEOUT_MS = 5 * 60_000;
const STORAGE_KEY = "lastUnlockedUse";

export interface AppLock {
	store: StoreApi<{ isLocked: boolean }>;
	handleAppStatus(status: AppStatus): void;
	/** Shows the system prompt, and unlocks if it succeeds. */
	requestUnlock(promptMessage: string): Promise<void>;
}

export function createAppLock(
	services: Pick<Services, "clock" | "localAuthentication" | "preferences">,
	sessionStore: StoreApi<SessionState>,
): AppLock {
	const { clock, localAuthentication, preferences } = services;
	const store = createStore(() => ({ isLocked: false }));
	let isInBackground = false;

	function recordUse(): void {
		preferences.setItem(STORAGE_KEY, JSON.stringify(readClock(clock)));
	}

	function unlock(): void {
		recordUse();
		store.setState({ isLocked: false });
	}

	// A clock that was set back hides the elapsed time, so it locks too.
	function lockIfTimedOut(): void {
		const lastUse: ClockReading | null = JSON.parse(preferences.getItem(STORAGE_KEY) ?? "null");
		const now = readClock(clock);
		const isRecent =
			lastUse && now.wallMs >= lastUse.wallMs && getElapsedMs(lastUse, now) < LOCK_TIMEOUT_MS;
		if (isRecent) return;
		// Without the record, neither a restart nor a clock change reopens the app.
		preferences.removeItem(STORAGE_KEY);
		store.setState({ isLocked: true });
	}

	lockIfTimedOut();
	sessionStore.subscribe(({ status }, previous) => {
		// Signing in proves identity, and a signed-out app has nothing to protect.
		if (status === "signedOut" || previous.status === "signedOut") unlock();
	});

	return {
		store,
		handleAppStatus(status) {
			if (status === "background" && !isInBackground) {
				isInBackground = true;
				if (!store.getState().isLocked) recordUse();
			} else if (status === "active" && isInBackground) {
				isInBackground = false;
				if (sessionStore.getState().status !== "signedOut") lockIfTimedOut();
			}
		},
		async requestUnlock(promptMessage) {
			if (await localAuthentication.authenticate(promptMessage)) unlock();
		},
	};
}
