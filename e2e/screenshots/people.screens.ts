import { executeSql } from "../support/database";
import { SMALL_VIEWPORT, test } from "../support/fixtures";
import { chooseOption } from "../support/forms";
import { openPerson } from "../support/people";
import { openTab, pressButton } from "../support/phone";
import { captureScreen } from "./captureScreen";
import { disableTimeout, REQUEST_TIMEOUT_MS } from "./timeouts";

const LONG_NAME =
	"Amara Chidinma Oluwafunmilayo Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh de la Cruz Núñez";

test("people list and filters", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await page.getByText("Aaron Blake").waitFor();
	await captureScreen(page, "people-list");

	await pressButton(page, "More actions");
	await captureScreen(page, "people-menu");
	await pressButton(page, "Close");

	await page.getByRole("radio", { name: "Missing accreditation" }).click();
	await pressButton(page, "Filters");
	await page.getByRole("radio", { name: "Contractor" }).click();
	await captureScreen(page, "people-filters");
	await pressButton(page, "Done");
	await captureScreen(page, "people-missing-accreditation");

	await page.getByRole("searchbox").fill("nobody");
	await page.getByText("Nobody matches").waitFor();
	await captureScreen(page, "people-empty");
});

test("bulk renewal", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await page.getByRole("radio", { name: /^Expiring/ }).click();
	await pressButton(page, "Select all");
	await page.getByText("3 selected").waitFor();
	await captureScreen(page, "people-selection");

	await pressButton(page, "Renew");
	await captureScreen(page, "people-renew");
});

test("people while loading and after a failure", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await disableTimeout(page, REQUEST_TIMEOUT_MS);
	const pendingRoutes = [];
	await page.route(/\/people(\?|$)/, (route) => pendingRoutes.push(route));
	await openTab(page, "People");
	await captureScreen(page, "people-loading");

	await Promise.all(pendingRoutes.map((route) => route.abort()));
	await page.getByText("Couldn’t load this").waitFor();
	await captureScreen(page, "people-error");
});

test("person editor", async ({ organisation, openPhone }) => {
	const { admin, holder } = organisation.people;
	const page = await openPhone({ email: admin.email });
	await openPerson(page, holder.fullName);
	await captureScreen(page, "person-editor");

	await page.getByText("Remove from organisation").scrollIntoViewIfNeeded();
	await captureScreen(page, "person-editor-end");

	await pressButton(page, "Suspend");
	await pressButton(page, "Suspend card");
	await captureScreen(page, "person-suspend");
	await pressButton(page, "Cancel");

	await pressButton(page, /^Access/);
	await captureScreen(page, "person-access");
	await pressButton(page, "Cancel");

	await chooseOption(page, "Role", "Surveyor");
	await executeSql("update identity_records set site_id = $2 where id = $1", [
		holder.cardId,
		organisation.siteIds["East Yard"],
	]);
	await pressButton(page, "Save");
	await page.getByText("Site: now East Yard").waitFor();
	await captureScreen(page, "person-conflict");
});

test("accreditation form", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openPerson(page, "Nikhil Joshi");
	await captureScreen(page, "person-missing-accreditation");

	await pressButton(page, "Add an accreditation");
	await captureScreen(page, "person-accreditation-new");
	await pressButton(page, "Back");

	await pressButton(page, /^Personal track safety/);
	await captureScreen(page, "person-accreditation-edit");
});

test("people whose card is not active", async ({ organisation, openPhone }) => {
	const { admin, chloe, eilidh, gareth, farid } = organisation.people;
	const page = await openPhone({ email: admin.email });
	const peopleByState = { suspended: chloe, expired: eilidh, "no-card": gareth };
	for (const [state, { fullName }] of Object.entries(peopleByState)) {
		await openPerson(page, fullName);
		await captureScreen(page, `person-${state}`);
		await pressButton(page, "Back");
	}

	await openPerson(page, farid.fullName);
	await captureScreen(page, "person-revoked");
	await pressButton(page, "Issue new card");
	await captureScreen(page, "person-issue-card");
});

test("a long name and 30 accreditations, in French on a small phone", async ({
	organisation,
	openPhone,
}) => {
	const { admin, holder } = organisation.people;
	await executeSql("update memberships set full_name = $2 where id = $1", [
		holder.membershipId,
		LONG_NAME,
	]);
	await executeSql(
		`insert into accreditations (org_id, identity_id, name, expires_on)
		select $1, $2, 'Conduite d’engins de chantier, catégorie ' || day, current_date + day * 5
		from generate_series(1, 27) as day`,
		[organisation.id, holder.cardId],
	);
	const page = await openPhone({ email: admin.email, viewport: SMALL_VIEWPORT, locale: "fr-FR" });
	await openTab(page, "Équipe");
	await page.getByText(LONG_NAME).waitFor();
	await captureScreen(page, "people-list-small-french");

	await page.getByText(LONG_NAME).click();
	await captureScreen(page, "person-editor-small-french");

	await page.getByRole("button", { name: "Révoquer" }).scrollIntoViewIfNeeded();
	await captureScreen(page, "person-editor-end-small-french");
});

test("a person who is loading, and one who was removed", async ({ organisation, openPhone }) => {
	const { admin, holder, bartosz } = organisation.people;
	const page = await openPhone({ email: admin.email });
	await disableTimeout(page, REQUEST_TIMEOUT_MS);
	await page.route(`**/people/${holder.membershipId}`, () => {});
	await openTab(page, "People");
	await page.getByRole("button", { name: holder.fullName }).click();
	await captureScreen(page, "person-loading");
	await pressButton(page, "Back");

	await openPerson(page, bartosz.fullName);
	await page.getByRole("radio", { name: "Contractor" }).click();
	await executeSql("update memberships set state = 'removed' where id = $1", [
		bartosz.membershipId,
	]);
	await pressButton(page, "Save");
	await page.getByText("isn’t a member").waitFor();
	await captureScreen(page, "person-removed");
});
