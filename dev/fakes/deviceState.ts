import { createStore } from "zustand/vanilla";
import type { AppStateService, AppStatus, ClockService, NetworkService } from "@/services/Services";

export interface FakeAppState extends AppStateService {
	setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
	const store = createStore<AppStatus>(() => "active");
	return {
		getStatus: store.getState,
		setStatus: (status) => store.setState(status),
		subscribe: (listener) => store.subscribe((status) => listener(status)),
	};
}

export interface FakeNetwork extends NetworkService {
	setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(isInitiallyConnected = true): FakeNetwork {
	const store = createStore<boolean>(() => isInitiallyConnected);
	return {
		isConnected: store.getState,
		setConnected: (isConnected) => store.setState(isConnected),
		subscribe: (listener) => store.subscribe((isConnected) => listener(isConnected)),
	};
}

export interface FakeClock extends ClockService {
	/** Moves both clocks forward. Timers do not fire. */
	advance(durationMs: number): void;
	/** Sets the wall clock alone, as a user does in the system settings. */
	setWallTimeMs(timeMs: number): void;
}

/** Follows `Date.now()` and `performance.now()`, which Jest's and Playwright's clocks control. */
export function createFakeClock(): FakeClock {
	let wallOffsetMs = 0;
	let monotonicOffsetMs = 0;
	return {
		getWallTimeMs: () => Date.now() + wallOffsetMs,
		getMonotonicTimeMs: () => performance.now() + monotonicOffsetMs,
		advance(durationMs) {
			wallOffsetMs += durationMs;
			monotonicOffsetMs += durationMs;
		},
		setWallTimeMs(timeMs) {
			wallOffsetMs = timeMs - Date.now();
		},
	};
}
