import type { Page } from "@playwright/test";
import type { SeededOrganisation } from "../../dev/seed/types";
import { executeSql } from "./database";
import { openTab, pressButton } from "./phone";

export async function openPerson(page: Page, fullName: string) {
	await openTab(page, "People");
	await page.getByRole("searchbox").fill(fullName);
	await page.getByRole("button", { name: fullName }).click();
	await page.getByRole("heading", { name: "Account" }).waitFor();
}

export async function chooseOption(page: Page, fieldLabel: string, optionName: string) {
	await pressButton(page, new RegExp(`^${fieldLabel}, `));
	await page.getByRole("radio", { name: optionName }).click();
}

export async function chooseDate(page: Page, fieldLabel: string, date: string) {
	await pressButton(page, new RegExp(`^${fieldLabel}, `));
	await page.getByTestId("date-picker-input").fill(date);
	await pressButton(page, "Done");
}

export async function addPhoto(page: Page) {
	await pressButton(page, "Add a photo");
	const fileChooser = page.waitForEvent("filechooser");
	await pressButton(page, "Choose from the gallery");
	await (await fileChooser).setFiles("dev/seed/portraits/tomas.jpg");
	await page.getByRole("button", { name: "Change the photo" }).waitFor();
}

/** Gives the seed's pending requests, which have photos, the details of an accepted invitation. */
export function completeProposals({ id, roleIds, siteIds }: SeededOrganisation) {
	return executeSql(
		`update card_proposals
		set employment_type = 'employee', role_id = $2, site_id = $3, expires_on = current_date + 400
		where org_id = $1`,
		[id, roleIds["Track operative"], siteIds["North Depot"]],
	);
}
