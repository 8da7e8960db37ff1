import { useEffect, useState } from "react";
import { useServices } from "@/services/ServicesContext";

const TICK_INTERVAL_MS = 500;

type Countdown = { secondsLeft: number; start(seconds: number): void };

/** Follows the wall clock, because timers stop while the user is in their mail app. */
export function useCountdown(initialSeconds = 0): Countdown {
	const { clock } = useServices();
	const [endMs, setEndMs] = useState(() => clock.getWallTimeMs() + initialSeconds * 1000);
	const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
	const isRunning = secondsLeft > 0;

	useEffect(() => {
		if (!isRunning) return;
		const timer = setInterval(() => {
			setSecondsLeft(Math.max(0, Math.ceil((endMs - clock.getWallTimeMs()) / 1000)));
		}, TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [clock, endMs, isRunning]);

	return {
		secondsLeft,
		start(seconds) {
			setEndMs(clock.getWallTimeMs() + seconds * 1000);
			setSecondsLeft(seconds);
		},
	};
}
