import { createSeededOrganisation } from "../../dev/testing/testApi";
import { executeSql } from "../support/database";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { openSettingsPage, pressButton, setAirplaneMode } from "../support/phone";
import { captureScreen } from "./captureScreen";

test("organisation settings", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(page, "Organisation");
	await expect(page.getByText("Invite code")).toBeVisible();
	await captureScreen(page, "organisation-settings");
	await pressButton(page, "Rotate");
	await captureScreen(page, "organisation-rotate");
	await pressButton(page, "Cancel");
	await pressButton(page, /^Time zone/);
	await page.getByRole("searchbox").fill("new");
	await captureScreen(page, "organisation-time-zone");
	await page.getByRole("radio", { name: "America/New York" }).click();
	await page.getByRole("textbox", { name: "Name" }).fill("");
	await page.getByRole("textbox", { name: "Offline period (1–168 hours)" }).fill("200");
	await pressButton(page, "Save");
	await captureScreen(page, "organisation-invalid");
});

test("organisation settings without a connection", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await expect(page.getByRole("tab", { name: "Settings" })).toBeVisible();
	await setAirplaneMode(page, true);
	await openSettingsPage(page, "Organisation");
	await expect(page.getByText("Couldn’t load this")).toBeVisible();
	await captureScreen(page, "organisation-offline");
});

test("sites", async ({ organisation, openPhone }) => {
	await executeSql("insert into sites (org_id, name, archived) values ($1, 'Old Works', true)", [
		organisation.id,
	]);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(page, "Sites and roles");
	await captureScreen(page, "organisation-sites");
	await pressButton(page, "Add a site");
	await page.getByRole("textbox", { name: "Name" }).fill("old works");
	await pressButton(page, "Add");
	await captureScreen(page, "organisation-name-taken");
	await page.getByRole("textbox", { name: "Name" }).fill("");
	await pressButton(page, "Close");
	await pressButton(page, /^East Yard/);
	await captureScreen(page, "organisation-site");
	await pressButton(page, "Add a requirement");
	await captureScreen(page, "organisation-add-requirement");
	await pressButton(page, "Close");
	await pressButton(page, "Remove Confined spaces");
	await captureScreen(page, "organisation-remove-requirement");
	await pressButton(page, "Cancel");
	await pressButton(page, "Back");
	await pressButton(page, /^Old Works/);
	await captureScreen(page, "organisation-site-archived");
});

test("roles", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(page, "Sites and roles");
	await page.getByRole("radio", { name: "Roles" }).click();
	await captureScreen(page, "organisation-roles");
	await pressButton(page, "Electrician");
	await captureScreen(page, "organisation-role");
});

test("no sites", async ({ openPhone }) => {
	const { id, people } = await createSeededOrganisation("northgate");
	await executeSql("delete from identity_records where org_id = $1", [id]);
	await executeSql("delete from site_requirements where org_id = $1", [id]);
	await executeSql("delete from sites where org_id = $1", [id]);
	const page = await openPhone({ email: people.admin.email });
	await openSettingsPage(page, "Sites and roles");
	await expect(page.getByText("No sites yet")).toBeVisible();
	await captureScreen(page, "organisation-no-sites");
});

test("French on a small phone, with long names", async ({ organisation, openPhone }) => {
	const siteId = organisation.siteIds["East Yard"];
	await executeSql("update sites set name = $1 where id = $2", [
		"Atelier de maintenance du matériel roulant ".repeat(2).trim(),
		siteId,
	]);
	await executeSql(
		`insert into site_requirements (org_id, site_id, name)
		select $1, $2, 'Autorisation de conduite, catégorie ' || n from generate_series(1, 28) n`,
		[organisation.id, siteId],
	);
	const page = await openPhone({
		email: organisation.people.admin.email,
		locale: "fr-FR",
		viewport: SMALL_VIEWPORT,
	});
	await openSettingsPage(page, "Organisation", "Réglages");
	await captureScreen(page, "organisation-settings-small-fr");
	await pressButton(page, "Retour");
	await pressButton(page, /^Sites et postes/);
	await captureScreen(page, "organisation-sites-small-fr");
	await pressButton(page, /^Atelier/);
	await captureScreen(page, "organisation-site-small-fr");
});
