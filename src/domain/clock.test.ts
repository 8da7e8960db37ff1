import { getElapsedMs, getTrustedTimeMs, observeClock, synchroniseClock } from "./clock";

const MINUTE_MS = 60_000;
const serverTimeMs = Date.parse("2026-06-30T08:00:00Z");

/** A reading, with the wall clock in minutes after serverTimeMs. */
function createReading(wallMinutes, monotonicMinutes) {
	return {
		wallMs: serverTimeMs + wallMinutes * MINUTE_MS,
		monotonicMs: monotonicMinutes * MINUTE_MS,
	};
}

const clock = synchroniseClock(serverTimeMs, createReading(0, 0));

describe("synchroniseClock", () => {
	it("sets clockOffsetMs to server time minus device time", () => {
		expect(synchroniseClock(serverTimeMs, createReading(5, 0)).clockOffsetMs).toBe(-5 * MINUTE_MS);
	});
});

describe("getTrustedTimeMs", () => {
	it.each([5, -5])("corrects a device clock that is off by %d minutes", (errorMinutes) => {
		const skewedClock = synchroniseClock(serverTimeMs, createReading(errorMinutes, 0));

		expect(getTrustedTimeMs(skewedClock, createReading(errorMinutes + 10, 10))).toBe(
			serverTimeMs + 10 * MINUTE_MS,
		);
	});

	it("follows the wall clock when the monotonic clock stopped in sleep", () => {
		expect(getTrustedTimeMs(clock, createReading(61, 1))).toBe(serverTimeMs + 61 * MINUTE_MS);
	});

	it("follows the wall clock when a restart reset the monotonic clock", () => {
		const storedClock = observeClock(clock, createReading(30, 30));

		expect(getTrustedTimeMs(storedClock, createReading(40, 0))).toBe(serverTimeMs + 40 * MINUTE_MS);
	});

	it("does not go back after a backward jump of two minutes", () => {
		expect(getTrustedTimeMs(clock, createReading(-2, 0))).toBe(serverTimeMs);
	});

	it("returns null after a backward jump of more than two minutes", () => {
		const now = { wallMs: serverTimeMs - 2 * MINUTE_MS - 1, monotonicMs: 0 };

		expect(getTrustedTimeMs(clock, now)).toBeNull();
	});

	it("returns null when the clock was set back across a restart", () => {
		const storedClock = observeClock(clock, createReading(60, 60));

		expect(getTrustedTimeMs(storedClock, createReading(30, 0))).toBeNull();
	});

	it("returns null when small backward jumps add up to more than two minutes", () => {
		const afterOneJump = observeClock(clock, createReading(0, 1));
		const afterTwoJumps = observeClock(afterOneJump, createReading(0, 2));

		expect(getTrustedTimeMs(afterTwoJumps, createReading(0, 3))).toBeNull();
	});

	it("stays null when the clock is set forward again", () => {
		const setBackClock = observeClock(clock, createReading(-10, 1));

		expect(getTrustedTimeMs(setBackClock, createReading(2, 2))).toBeNull();
	});

	it("returns server time once the server is reached with the clock still set back", () => {
		const now = createReading(-10, 1);

		expect(getTrustedTimeMs(synchroniseClock(serverTimeMs, now), now)).toBe(serverTimeMs);
	});
});

describe("getElapsedMs", () => {
	it.each([
		["the wall clock when the device slept", createReading(6, 11), 6],
		["the monotonic clock when the wall clock was set back", createReading(-60, 16), 6],
		["zero when both clocks went back", createReading(-60, 0), 0],
	])("uses %s", (_name, now, expectedMinutes) => {
		expect(getElapsedMs(createReading(0, 10), now)).toBe(expectedMinutes * MINUTE_MS);
	});
});
