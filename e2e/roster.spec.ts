import { fetchMailbox } from "../dev/testing/testApi";
import { createNewEmail, signInWithMailedCode } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { chooseDate, chooseOption, getField } from "./support/forms";
import { openTab, pressButton, readQrCode, scanCode } from "./support/phone";
import {
	chooseGalleryPhoto,
	chooseRoster,
	createRosterLine,
	insertInvitation,
	openImport,
	ROSTER_HEADER,
} from "./support/roster";
import { expectVerdict, getResultSheet, openScanTab } from "./support/scan";
import { NEXT_YEAR } from "./support/time";

test("an imported person who accepts with a photo and is approved in bulk scans as Valid", async ({
	organisation,
	openPhone,
}) => {
	test.slow();
	const email = createNewEmail();
	const admin = await openPhone({ email: organisation.people.admin.email });
	await openImport(admin);
	await chooseRoster(admin, [
		ROSTER_HEADER,
		createRosterLine(email),
		createRosterLine(createNewEmail(), "Sam Reid"),
	]);
	await pressButton(admin, "Import 2 rows");
	await pressButton(admin, "Import");
	await pressButton(admin, "Done");
	await expect
		.poll(async () => (await fetchMailbox(email))[0]?.subject, { timeout: 30_000 })
		.toContain("has invited you");

	const invitee = await openPhone();
	await signInWithMailedCode(invitee, email);
	await pressButton(invitee, /^Harbour Line Rail/);
	await chooseGalleryPhoto(invitee);
	await pressButton(invitee, "Accept invitation");
	await expect(invitee.getByText("Awaiting administrator approval")).toBeVisible();

	await admin.reload();
	await openTab(admin, "Approvals");
	await pressButton(admin, /^Review photos in bulk/);
	await pressButton(admin, "Select all");
	await pressButton(admin, "Approve 1 request");
	await expect(admin.getByText("1 request approved.")).toBeVisible();

	await invitee.reload();
	const verifier = await openPhone({ email: organisation.people.verifier.email });
	await openScanTab(verifier);
	await scanCode(verifier, await readQrCode(invitee));

	await expectVerdict(verifier, "Valid");
	await expect(getResultSheet(verifier)).toContainText("Zoë Müller");
	await expect(getResultSheet(verifier)).toContainText("South Quay");
});

test("a person invited by the form appears in Invitations", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Approvals");
	await pressButton(page, "Invitations");
	await pressButton(page, "Invite one person");

	await getField(page, "Full name").fill("Zoë Müller");
	await getField(page, "E-mail").fill(" Zoe@Example.com ");
	await chooseOption(page, "Role", "Track operative");
	await chooseOption(page, "Site", "North Depot");
	await chooseDate(page, "Expires", `${NEXT_YEAR}-03-31`);
	await pressButton(page, "Send invitation");

	await expect(
		page.getByRole("button", { name: /Zoë Müller.*zoe@example.com.*Invited/ }),
	).toBeVisible();
});

test("accepting again after a failed photo upload sends the photo", async ({
	organisation,
	openPhone,
}) => {
	const email = createNewEmail();
	await insertInvitation(organisation, { email });
	const page = await openPhone();
	await signInWithMailedCode(page, email);
	await pressButton(page, /^Harbour Line Rail/);
	await chooseGalleryPhoto(page);
	await page.route("**/memberships/*/photo", (route) => route.abort(), { times: 1 });
	await pressButton(page, "Accept invitation");

	await pressButton(page, "Retry");

	await expect(page.getByText("Awaiting administrator approval")).toBeVisible();
	await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
});
