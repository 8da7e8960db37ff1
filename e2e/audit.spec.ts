import { changeCardStatus } from "@/api/generated/sdk.gen";
import { createSignedInClient } from "../dev/testing/testApi";
import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import { chooseDate, chooseOption } from "./support/forms";
import { openTab, pressButton } from "./support/phone";

test("the log shows a new entry on returning to its tab", async ({ organisation, openPhone }) => {
	const { admin, hugo } = organisation.people;
	const page = await openPhone({ email: admin.email });
	await openTab(page, "Log");
	await expect(page.getByText("Valid scan · Amara Okafor")).toBeVisible();
	await openTab(page, "Settings");
	await changeCardStatus({
		client: await createSignedInClient(admin.email),
		path: { id: hugo.membershipId },
		body: { status: "suspended", reason: "Lost helmet" },
	});

	await openTab(page, "Log");

	await expect(
		page.getByRole("button", { name: /Suspended · Hugo Berg.*Lost helmet/ }),
	).toBeVisible();
});

test("the log filters by person, site and date", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Log");
	await pressButton(page, "Filter the log");
	await pressButton(page, "Person, Anyone");
	await page.getByRole("searchbox").fill("wojcik");
	await pressButton(page, /^Bartosz Wójcik/);
	await chooseOption(page, "Scanned at", "East Yard");
	await chooseDate(page, "From", "2020-01-01");

	await pressButton(page, "Show entries");

	await expect(page.getByRole("button", { name: / · / })).toHaveText([
		/Valid scan · Bartosz Wójcik/,
	]);
});

test("the log loads older entries as it scrolls", async ({ organisation, openPhone }) => {
	await executeSql(
		`insert into audit_entries (org_id, action, details, at)
		select $1, 'import.apply', jsonb_build_object('rowCount', n), now() - n * interval '1 hour'
		from generate_series(1, 120) n`,
		[organisation.id],
	);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Log");
	await page.getByRole("radio", { name: "Import and export" }).click();
	await page.getByText("Crewmark · 1 row", { exact: true }).hover();

	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		await expect(page.getByText("Crewmark · 120 rows")).toBeVisible({ timeout: 500 });
	}).toPass();
});

test("a person's history lists only their entries", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await pressButton(page, /Chloé Marchand/);

	await pressButton(page, "History");

	await expect(page.getByRole("button", { name: / · / })).toHaveText([
		/Invalid scan · Chloé/,
		/Suspended · Chloé/,
		/Approved · Chloé/,
	]);
});
