import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import { openSettingsPage, openTab, pressButton } from "./support/phone";

test("an admin completes a holder's request, and the log shows Deleted user", async ({
	organisation,
	openPhone,
}) => {
	const holderPage = await openPhone({ email: organisation.people.holder.email });
	await openSettingsPage(holderPage, "Request account deletion");
	await pressButton(holderPage, "Request account deletion");
	await pressButton(holderPage, "Request deletion");
	await expect(holderPage.getByRole("heading", { name: "Deletion requested" })).toBeVisible();

	const adminPage = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(adminPage, "Deletion requests 1");
	await pressButton(adminPage, "Erase now: Amara Okafor");
	await pressButton(adminPage, "Erase data");
	await expect(adminPage.getByText("No deletion requests")).toBeVisible();
	await pressButton(adminPage, "Back");
	await openTab(adminPage, "Log");

	await expect(adminPage.getByText("Data erased · Deleted user")).toBeVisible();
	await expect(adminPage.getByText("Amara Okafor")).toHaveCount(0);
});

test("a user without a membership is deleted and signed out at once", async ({
	organisation,
	openPhone,
}) => {
	const { email, membershipId } = organisation.people.hugo;
	await executeSql("delete from memberships where id = $1", [membershipId]);
	const page = await openPhone({ email });
	await pressButton(page, "Settings");
	await pressButton(page, "Request account deletion");
	await expect(page.getByText(/deleted straight away/)).toBeVisible();

	await pressButton(page, "Request account deletion");
	await pressButton(page, "Delete account");

	await expect(page.getByText("Your account has been deleted")).toBeVisible();
	expect(await executeSql("select from profiles where email = $1", [email])).toEqual([]);
});
