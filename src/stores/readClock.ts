import type { ClockReading } from "@/domain/clock";
import type { ClockService } from "@/services/Services";

export function readClock(clock: ClockService): ClockReading {
	return { wallMs: clock.getWallTimeMs(), monotonicMs: clock.getMonotonicTimeMs() };
}
