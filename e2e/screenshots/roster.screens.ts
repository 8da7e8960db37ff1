import pg from "pg";
import { createNewEmail, signInWithMailedCode } from "../support/accounts";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { getField } from "../support/forms";
import { LONGEST_NAME } from "../support/holder";
import { holdRequests, openTab, pressButton, setAirplaneMode } from "../support/phone";
import {
	chooseGalleryPhoto,
	chooseRoster,
	createMixedRoster,
	createRosterLine,
	insertInvitation,
	openImport,
	ROSTER_HEADER,
} from "../support/roster";
import { NEXT_YEAR } from "../support/time";
import { captureScreen } from "./captureScreen";
import { disableTimeout, REQUEST_TIMEOUT_MS } from "./timeouts";

const CHANGE_FILE = "Change the file";

test("import preview", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openImport(page);
	await captureScreen(page, "import-introduction");

	const releasePreview = await holdRequests(page, "/imports/preview");
	await chooseRoster(page, createMixedRoster(organisation));
	await captureScreen(page, "import-checking");
	releasePreview();
	await page.getByText("2 rows need correcting").waitFor();
	await captureScreen(page, "import-preview-errors");
	for (const [chip, state] of [
		["To invite", "invitations"],
		["To update", "updates"],
		["Skipped", "skipped"],
	]) {
		await page.getByRole("radio", { name: chip }).click();
		await captureScreen(page, `import-preview-${state}`);
	}

	await pressButton(page, "Import 4 rows");
	await captureScreen(page, "import-confirmation");
	await pressButton(page, "Import");
	await page.getByText("Import complete").waitFor();
	await captureScreen(page, "import-result");
});

test("import refusals and questions", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openImport(page);
	await chooseRoster(page, ["email,name,type,role", "zoe@example.com,Zoë,employee,Diver"]);
	await page.getByText("This file can’t be imported").waitFor();
	await captureScreen(page, "import-refused");

	await chooseRoster(
		page,
		[ROSTER_HEADER, createRosterLine("zoe@example.com", undefined, `03/04/${NEXT_YEAR}`)],
		CHANGE_FILE,
	);
	await page.getByText("Day first").waitFor();
	await captureScreen(page, "import-date-order");
	await pressButton(page, /^Day first/);
	await page.getByText("Dates are read day first.").waitFor();
	await captureScreen(page, "import-date-order-chosen");

	await chooseRoster(page, [ROSTER_HEADER, organisation.people.holder.email], CHANGE_FILE);
	await page.getByText("This file would change nothing.").waitFor();
	await captureScreen(page, "import-no-change");

	await setAirplaneMode(page, true);
	await chooseRoster(page, [ROSTER_HEADER], CHANGE_FILE);
	await page.getByText("Couldn’t check this file").waitFor();
	await captureScreen(page, "import-offline");
});

test("import progress", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	const lines = Array.from({ length: 800 }, (_, index) =>
		createRosterLine(`p${index}@example.com`),
	);
	// An uncommitted invitation to the last address makes the import wait at its second batch.
	const database = new pg.Client(process.env.TEST_DATABASE_URL);
	await database.connect();
	await database.query("begin");
	await insertInvitation(organisation, { email: "p799@example.com" }, (text, values) =>
		database.query(text, values),
	);
	try {
		await openImport(page);
		await chooseRoster(page, [ROSTER_HEADER, ...lines]);
		await pressButton(page, "Import 800 rows");
		await pressButton(page, "Import");
		await expect(page.getByText("62%")).toBeVisible();
		await captureScreen(page, "import-progress");
	} finally {
		await database.end();
	}
});

test("import in French on a small phone", async ({ organisation, openPhone }) => {
	const page = await openPhone({
		email: organisation.people.admin.email,
		locale: "fr-FR",
		viewport: SMALL_VIEWPORT,
	});
	await openTab(page, "Équipe");
	await pressButton(page, /^Importer/);
	await captureScreen(page, "import-introduction-small-fr");
	await chooseRoster(page, createMixedRoster(organisation), "Choisir un fichier");
	await page.getByText("2 lignes à corriger").waitFor();
	await captureScreen(page, "import-preview-small-fr");
});

test("invitations", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await disableTimeout(page, REQUEST_TIMEOUT_MS);
	const releaseList = await holdRequests(page, "/invitations?*");
	await openTab(page, "Approvals");
	await pressButton(page, "Invitations");
	await captureScreen(page, "invitations-loading");
	releaseList();
	await page.getByText("No open invitations").waitFor();
	await captureScreen(page, "invitations-empty");

	await insertInvitation(organisation, {
		email: "ines.duarte@example.com",
		fullName: "Inês Duarte",
	});
	await insertInvitation(organisation, {
		email: "kofi@example.com",
		fullName: "Kofi Boateng",
		ageInDays: 34,
	});
	await insertInvitation(organisation, {
		email: "noah@example.com",
		fullName: "Noah Reid",
		isDeclined: true,
	});
	await insertInvitation(organisation, { email: "long@example.com", fullName: LONGEST_NAME });
	await page.getByRole("searchbox").fill("example");
	await page.getByText("Noah Reid").waitFor();
	await captureScreen(page, "invitations-list");
	await pressButton(page, /Inês Duarte/);
	await captureScreen(page, "invitations-details");
	await pressButton(page, "Withdraw");
	await captureScreen(page, "invitations-cancel");
	await pressButton(page, "Withdraw invitation");

	await page.getByRole("searchbox").fill("nobody");
	await page.getByText("No invitation matches").waitFor();
	await captureScreen(page, "invitations-no-match");
	await setAirplaneMode(page, true);
	await page.getByRole("searchbox").fill("offline");
	await page.getByText("Couldn’t load this").waitFor();
	await captureScreen(page, "invitations-offline");
});

test("invite a person", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await pressButton(page, "Invite a person");
	await captureScreen(page, "invitations-form");
	await getField(page, "E-mail").fill("zoe@");
	await pressButton(page, "Send invitation");
	await page.setViewportSize(SMALL_VIEWPORT);
	await captureScreen(page, "invitations-form-errors-small");
});

test("an invitee", async ({ organisation, openPhone }) => {
	const email = createNewEmail();
	await insertInvitation(organisation, { email });
	const page = await openPhone();
	await signInWithMailedCode(page, email);
	await page.getByText("Your invitation").waitFor();
	await captureScreen(page, "invitations-activate");
	await pressButton(page, /Switch organisation/);
	await captureScreen(page, "invitations-switcher");
	await page
		.getByRole("dialog")
		.getByRole("button", { name: /^Harbour Line Rail/ })
		.click();
	await captureScreen(page, "invitations-accept");
	await chooseGalleryPhoto(page);
	await page.setViewportSize(SMALL_VIEWPORT);
	await captureScreen(page, "invitations-accept-photo-small");
	await pressButton(page, "Decline");
	await captureScreen(page, "invitations-decline");
});
