import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { changeCardStatus, verifyScan } from "@/api/generated/sdk.gen";
import { createSignedInClient } from "../../dev/testing/testApi";
import { expect } from "./fixtures";
import { setAirplaneMode } from "./phone";

export const LONGEST_NAME = `${"ä".repeat(49)} ${"ä".repeat(50)}`;

export function getQrCode(page: Page, kind: "Live" | "Offline" | "" = "") {
	return page.getByRole("img", { name: `${kind} QR code`.trim() });
}

/** Waits until the live code and the photo are shown, by which time the card is being stored. */
export async function waitForLiveCard(page: Page) {
	await expect(getQrCode(page, "Live")).toBeVisible();
	await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible();
}

export async function restartOffline(page: Page) {
	await setAirplaneMode(page, true);
	await page.reload();
}

/** Sets the device's wall clock, also for later page loads. */
export async function shiftDeviceClock(page: Page, offsetMs: number) {
	await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + offsetMs);
}

export async function leaveAppFor(page: Page, durationMs: number) {
	await page.evaluate(() => window.crewmarkPreview.setAppStatus("background"));
	await shiftDeviceClock(page, durationMs);
	await page.evaluate(() => window.crewmarkPreview.setAppStatus("active"));
}

export async function openLiveCard(openPhone, { people }, options = {}) {
	const page = await openPhone({ email: people.holder.email, ...options });
	await waitForLiveCard(page);
	return page;
}

export function listCardFiles(page) {
	return page.evaluate(() => Object.keys(localStorage).filter((key) => key.endsWith(".card")));
}

/** Returns the admin's client. */
export async function changeHolderStatus({ people }, status) {
	const client = await createSignedInClient(people.admin.email);
	const path = { id: people.holder.membershipId };
	await changeCardStatus({ client, path, body: { status, reason: "Medical overdue" } });
	return client;
}

export async function verifyToken({ people }, token) {
	const client = await createSignedInClient(people.verifier.email);
	return (await verifyScan({ client, body: { scanId: randomUUID(), token } })).data.result;
}
