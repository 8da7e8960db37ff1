import {
	type ClockReading,
	type ClockState,
	getTrustedTimeMs,
	observeClock,
	synchroniseClock,
} from "@/domain/clock";
import type { Services } from "@/services/Services";
import { readClock } from "./readClock";

const STORAGE_KEY = "serverClock";

export interface ServerClock {
	synchronise(serverTimeMs: number): void;
	/** Advances and stores the clock's state. `clock` is null before the first server contact. */
	observe(): { clock: ClockState | null; now: ClockReading };
	/** The best estimate of server time. For an offline decision, use `getTrustedTimeMs`. */
	getTimeMs(): number;
	/** Server time, or null if the device clock was set back or the server was never reached. */
	getTrustedTimeMs(): number | null;
}

export function createServerClock(services: Pick<Services, "clock" | "preferences">): ServerClock {
	let state: ClockState | null = JSON.parse(services.preferences.getItem(STORAGE_KEY) ?? "null");

	function storeState(nextState: ClockState): void {
		state = nextState;
		services.preferences.setItem(STORAGE_KEY, JSON.stringify(state));
	}

	function observe(): { clock: ClockState | null; now: ClockReading } {
		const now = readClock(services.clock);
		if (state) storeState(observeClock(state, now));
		return { clock: state, now };
	}

	return {
		observe,
		synchronise: (serverTimeMs) =>
			storeState(synchroniseClock(serverTimeMs, readClock(services.clock))),
		getTimeMs() {
			const now = readClock(services.clock);
			return state ? observeClock(state, now).latestObservedMs : now.wallMs;
		},
		getTrustedTimeMs() {
			const { clock, now } = observe();
			return clock && getTrustedTimeMs(clock, now);
		},
	};
}
