import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 60_000;

/** Polls `isMet` and returns the time that it took. A rejection counts as false. */
export async function waitUntil(
	description: string,
	isMet: () => boolean | Promise<boolean>,
): Promise<number> {
	const startedAtMs = Date.now();
	while (!(await Promise.resolve(isMet()).catch(() => false))) {
		if (Date.now() - startedAtMs > WAIT_TIMEOUT_MS) {
			throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
		}
		await sleep(POLL_INTERVAL_MS);
	}
	return Date.now() - startedAtMs;
}

export function getMaxDurationMs(items: { durationMs: number }[]): number {
	return items.reduce((maxMs, { durationMs }) => Math.max(maxMs, durationMs), 0);
}
