import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { expect } from "./fixtures";

export function openTab(page: Page, name: string) {
	return page.getByRole("tab", { name }).click();
}

export function pressButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true }).click();
}

export function getDeviceState(page: Page) {
	return page.evaluate(() => window.crewmarkPreview.getState());
}

export function setAirplaneMode(page: Page, isEnabled: boolean) {
	return page.evaluate((value) => window.crewmarkPreview.setAirplaneMode(value), isEnabled);
}

/** Shows `text` to the fake camera once the scanner is on screen. */
export async function scanCode(page: Page, text: string) {
	await page.waitForFunction(() => window.crewmarkPreview.getState().isScanning);
	await page.evaluate((value) => window.crewmarkPreview.emitScan(value), text);
}

export function decodeQrCode(pngBytes: Buffer): string | null {
	const { data, width, height } = PNG.sync.read(pngBytes);
	return jsQR(Uint8ClampedArray.from(data), width, height)?.data ?? null;
}

/** Decodes the QR code from the page's pixels, waiting until there is one. */
export async function readQrCode(page: Page): Promise<string> {
	let text: string | null = null;
	await expect(async () => {
		text = decodeQrCode(await page.screenshot());
		expect(text).not.toBeNull();
	}).toPass({ timeout: 20_000 });
	return text;
}

export async function openSettingsPage(page: Page, title: string, tabName = "Settings") {
	await openTab(page, tabName);
	await pressButton(page, new RegExp(`^${title}`));
}

/** Holds every request to `path` until the returned function is called. */
export async function holdRequests(page: Page, path: string) {
	let releaseRequests: () => void;
	const released = new Promise<void>((resolve) => {
		releaseRequests = resolve;
	});
	await page.route(`**${path}`, (route) => released.then(() => route.continue()));
	return releaseRequests;
}
