import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect } from "../support/fixtures";

/** Longer than any entrance or sheet animation. */
const ANIMATION_DURATION_MS = 500;

async function listSeriousViolations(page: Page) {
	const { violations } = await new AxeBuilder({ page }).analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html.slice(0, 200)) }));
}

/** Writes screenshots/<name>.light.png and .dark.png, and checks each with axe. */
export async function captureScreen(page: Page, name: string) {
	for (const colorScheme of ["dark", "light"] as const) {
		await page.emulateMedia({ colorScheme });
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png`, caret: "hide" });
		expect.soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
	}
}
