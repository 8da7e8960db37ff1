import type { Page } from "@playwright/test";
import { executeSql } from "./database";
import { expect } from "./fixtures";
import { openTab } from "./phone";

export function getResultSheet(page: Page) {
	return page.getByRole("dialog", { name: "Scan result" });
}

export function expectVerdict(page: Page, name: string) {
	return expect(getResultSheet(page).getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Opens Scan, and waits until the phone can check cards offline. */
export async function openScanTab(page: Page) {
	await openTab(page, "Scan");
	await expect(page.getByText("Synced just now")).toBeVisible();
}

export async function selectSite(page: Page, name: string) {
	await page.getByRole("button", { name: /^(Choose a site|Site: )/ }).click();
	await page.getByRole("radio", { name }).click();
}

/** The scans since the organisation was seeded, which excludes the seed's own history. */
export function listLoggedScans(organisationId: string) {
	return executeSql(
		`select e.action, e.result, e.is_flagged
		from audit_entries e join organisations o on o.id = e.org_id
		where o.id = $1 and e.scan_id is not null and e.at > o.created_at`,
		[organisationId],
	);
}
