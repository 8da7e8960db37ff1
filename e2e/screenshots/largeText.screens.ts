import type { Page } from "@playwright/test";
import { fetchCardToken } from "../../dev/testing/testApi";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { waitForLiveCard } from "../support/holder";
import { openSettingsPage, openTab, pressButton, scanCode } from "../support/phone";
import { chooseRoster, createMixedRoster, openImport } from "../support/roster";
import { expectVerdict, openScanTab } from "../support/scan";
import { captureScreen } from "./captureScreen";

const device = { fontScale: 2 };

function captureLargeText(page: Page, name: string) {
	return captureScreen(page, `large-text-${name}`);
}

test("200 % text: sign-in", async ({ openPhone }) => {
	const page = await openPhone({ device });
	await pressButton(page, "Sign in");
	await captureLargeText(page, "sign-in");
});

test("200 % text: holder", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.holder.email, device });
	await waitForLiveCard(page);
	await expect(page.getByRole("img", { name: "Live QR code" })).toBeInViewport({ ratio: 1 });
	await captureLargeText(page, "card");
	await pressButton(page, /Card details/);
	await captureLargeText(page, "card-details");
	await pressButton(page, "Back");
	await openTab(page, "Settings");
	await captureLargeText(page, "settings");
	await pressButton(page, "Sign out");
	await captureLargeText(page, "sign-out");
});

test("200 % text: verifier", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.verifier.email, device });
	await openScanTab(page);
	await captureLargeText(page, "scan");
	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await expect(page.getByLabel("Photo of Amara Okafor")).toBeVisible();
	await captureLargeText(page, "scan-valid");
	await scanCode(page, await fetchCardToken(people.keiko.cardId, "old"));
	await expectVerdict(page, "Invalid");
	await captureLargeText(page, "scan-invalid");
});

test("200 % text: approvals and log", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.admin.email, device });
	await openTab(page, "Log");
	await expect(page.getByText("Today", { exact: true })).toBeVisible();
	await captureLargeText(page, "log");
	await openTab(page, "Approvals");
	await expect(page.getByText("Mei Lin")).toBeAttached();
	await captureLargeText(page, "approvals");
	await pressButton(page, /^Approve Owen/);
	await captureLargeText(page, "approval-form");
});

test("200 % text: people", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.admin.email, device });
	await openTab(page, "People");
	await expect(page.getByText("Aaron Blake")).toBeVisible();
	await captureLargeText(page, "people");
	await pressButton(page, /Amara Okafor/);
	await expect(page.getByLabel("Full name")).toBeVisible();
	await captureLargeText(page, "person");
});

test("200 % text: organisation", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.admin.email, device });
	await openSettingsPage(page, "Organisation");
	await captureLargeText(page, "organisation");
});

test("200 % text: import", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email, device });
	await openImport(page);
	await chooseRoster(page, createMixedRoster(organisation));
	await expect(page.getByText("2 rows need correcting")).toBeAttached();
	await captureLargeText(page, "import");
});

test("200 % text: pending", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.tomas.email, device });
	await expect(page.getByText("Awaiting administrator approval")).toBeVisible();
	await captureLargeText(page, "pending");
});

test("200 % text: small and in French", async ({ organisation: { people }, openPhone }) => {
	const options = { device, viewport: SMALL_VIEWPORT, locale: "fr-FR" };
	const page = await openPhone({ email: people.admin.email, ...options });
	await expect(page.getByRole("img", { name: "Code QR en direct" })).toBeAttached();
	await captureLargeText(page, "card-small-fr");
	await openTab(page, "Équipe");
	await page.getByRole("radio", { name: /^À renouveler/ }).click();
	await pressButton(page, "Tout sélectionner");
	await captureLargeText(page, "selection-small-fr");
	await openSettingsPage(page, "Organisation", "Réglages");
	await captureLargeText(page, "organisation-small-fr");
	await pressButton(page, "Retour");
	await pressButton(page, "Appareils");
	await captureLargeText(page, "devices-small-fr");
});
