const MAX_BACKWARD_JUMP_MS = 2 * 60_000;

/** The device's two clocks at one instant: `Date.now()` and `performance.now()`. */
export type ClockReading = { wallMs: number; monotonicMs: number };

/** What the device knows of server time. Plain data, stored across restarts. */
export type ClockState = {
	/** Server time minus device time, at the last contact with the server. */
	clockOffsetMs: number;
	/** The latest server time observed or inferred. It never decreases between contacts. */
	latestObservedMs: number;
	/** The monotonic clock at `latestObservedMs`. */
	monotonicMs: number;
	/** Disables offline use. Only `synchroniseClock` clears it. */
	isSetBack: boolean;
};

/** Returns the state after a response that reported `serverTimeMs` arrived at `now`. */
export function synchroniseClock(serverTimeMs: number, now: ClockReading): ClockState {
	return {
		clockOffsetMs: serverTimeMs - now.wallMs,
		latestObservedMs: serverTimeMs,
		monotonicMs: now.monotonicMs,
		isSetBack: false,
	};
}

/**
 * Advances `clock` to `now` without the server; the caller stores the result. Monotonic time
 * counts towards a backward jump, so several small jumps add up to a large one.
 */
export function observeClock(clock: ClockState, now: ClockReading): ClockState {
	// A restart resets the monotonic clock, so the difference is a lower bound of the elapsed time.
	const earliestPossibleMs =
		clock.latestObservedMs + Math.max(0, now.monotonicMs - clock.monotonicMs);
	const correctedWallMs = now.wallMs + clock.clockOffsetMs;
	return {
		clockOffsetMs: clock.clockOffsetMs,
		latestObservedMs: Math.max(earliestPossibleMs, correctedWallMs),
		monotonicMs: now.monotonicMs,
		isSetBack: clock.isSetBack || earliestPossibleMs - correctedWallMs > MAX_BACKWARD_JUMP_MS,
	};
}

/** Returns server time at `now` for offline use, or null if the device clock was set back. */
export function getTrustedTimeMs(clock: ClockState, now: ClockReading): number | null {
	const { isSetBack, latestObservedMs } = observeClock(clock, now);
	return isSetBack ? null : latestObservedMs;
}

/** The larger of both clocks: the wall clock can be set back, and the monotonic one stops in sleep. */
export function getElapsedMs(start: ClockReading, now: ClockReading): number {
	return Math.max(0, now.wallMs - start.wallMs, now.monotonicMs - start.monotonicMs);
}
