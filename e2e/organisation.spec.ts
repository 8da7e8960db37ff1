import { getOrganisation } from "@/api/generated/sdk.gen";
import { createSignedInClient } from "../dev/testing/testApi";
import { expect, test } from "./support/fixtures";
import { getDeviceState, openSettingsPage, pressButton } from "./support/phone";

test("an admin saves the organisation's settings", async ({ organisation, openPhone }) => {
	const { email } = organisation.people.admin;
	const page = await openPhone({ email });
	await openSettingsPage(page, "Organisation");
	await page.getByRole("textbox", { name: "Name" }).fill("Harbour Metro");
	await pressButton(page, /^Time zone/);
	await page.getByRole("searchbox").fill("new york");
	await page.getByRole("radio", { name: "America/New York" }).click();
	await page.getByRole("switch", { name: "Expiry reminders" }).click();

	await pressButton(page, "Save");

	await expect(page.getByText("Settings saved")).toBeVisible();
	await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
	const { data } = await getOrganisation({ client: await createSignedInClient(email) });
	expect(data).toMatchObject({
		name: "Harbour Metro",
		timeZone: "America/New_York",
		remindersEnabled: false,
	});
});

test("Share sends the new code after a rotation", async ({ organisation, openPhone }) => {
	const { email } = organisation.people.admin;
	const page = await openPhone({ email });
	await openSettingsPage(page, "Organisation");
	await pressButton(page, "Rotate");
	await pressButton(page, "Rotate code");
	await expect(page.getByText("New invite code ready")).toBeVisible();

	await pressButton(page, "Share");

	const { data } = await getOrganisation({ client: await createSignedInClient(email) });
	expect(data.inviteCode).not.toBe(organisation.inviteCode);
	expect((await getDeviceState(page)).sharedTexts).toEqual([
		expect.stringContaining(data.inviteCode),
	]);
});

test("an admin adds a site and edits its requirements", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(page, "Sites and roles");
	await pressButton(page, "Add a site");
	await page.getByRole("textbox", { name: "Name" }).fill("West Tunnel");
	await pressButton(page, "Add");
	await pressButton(page, /^West Tunnel/);

	await pressButton(page, "Add a requirement");
	await pressButton(page, "Confined spaces");
	await pressButton(page, "Add a requirement");
	await page.getByRole("textbox", { name: "Accreditation" }).last().fill("Gas testing");
	await pressButton(page, "Add");
	await pressButton(page, "Remove Confined spaces");
	await pressButton(page, "Remove requirement");
	await pressButton(page, "Back");

	await expect(
		page.getByRole("button", { name: "West Tunnel Requires Gas testing" }),
	).toBeVisible();
});

test("an admin renames, archives and restores a role", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	const archivedHeading = page.getByRole("heading", { name: "Archived" });
	await openSettingsPage(page, "Sites and roles");
	await page.getByRole("radio", { name: "Roles" }).click();
	await pressButton(page, "Welder");
	await page.getByRole("textbox", { name: "Name" }).fill("Rail welder");
	await pressButton(page, "Save");

	await pressButton(page, "Rail welder");
	await pressButton(page, "Archive role");
	await expect(archivedHeading).toBeVisible();
	await pressButton(page, "Rail welder");
	await pressButton(page, "Restore role");

	await expect(archivedHeading).toBeHidden();
});
