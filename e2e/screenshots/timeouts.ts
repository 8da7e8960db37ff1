import type { Page } from "@playwright/test";

export const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Drops each later timer of exactly `delayMs`, so that a transient state outlasts its capture.
 * A paused clock would also stop animations and axe.
 */
export function disableTimeout(page: Page, delayMs: number) {
	return page.evaluate((disabledDelayMs) => {
		const { setTimeout } = window;
		Object.assign(window, {
			setTimeout: (handler, timeoutMs, ...args) =>
				timeoutMs === disabledDelayMs ? 0 : setTimeout(handler, timeoutMs, ...args),
		});
	}, delayMs);
}
