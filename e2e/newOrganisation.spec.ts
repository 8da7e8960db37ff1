import { randomUUID } from "node:crypto";
import { generateInviteCode } from "../server/src/memberships/invite-code.ts";
import { createNewEmail, requestAccess, signInWithMailedCode } from "./support/accounts";
import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import { chooseDate, chooseOption, getField } from "./support/forms";
import { waitForLiveCard } from "./support/holder";
import { addPhoto } from "./support/people";
import { openTab, pressButton } from "./support/phone";
import { NEXT_YEAR } from "./support/time";

const EXPIRY_DATE = `${NEXT_YEAR}-03-31`;

/** Writes what the operator's create-organisation command does. Returns the admin's e-mail. */
async function createEmptyOrganisation() {
	const email = createNewEmail();
	await executeSql(
		`with organisation as (
			insert into organisations (name, time_zone, invite_code)
			values ($1, 'Europe/London', $2) returning id
		), profile as (insert into profiles (email) values ($3) returning user_id)
		insert into memberships (org_id, user_id, email, full_name, app_role, state)
		select id, user_id, $3, 'Administrator', 'admin', 'approved' from organisation, profile`,
		[`Quay Works ${randomUUID().slice(0, 8)}`, generateInviteCode(), email],
	);
	return email;
}

async function addFirstEntry(page, fieldName, name) {
	await pressButton(page, fieldName);
	await getField(page, "Name").fill(name);
	await pressButton(page, "Add");
	// A closing sheet loses its dialog role before its field leaves the screen.
	await getField(page, "Name").waitFor({ state: "hidden" });
}

test("the admin of an empty organisation issues their own card, then an applicant's", async ({
	openPhone,
}) => {
	test.slow();
	const admin = await openPhone();
	await signInWithMailedCode(admin, await createEmptyOrganisation());

	await pressButton(admin, "Set up my card");
	await getField(admin, "Full name").fill("Noor Rahman");
	await pressButton(admin, "Issue a card");
	await addPhoto(admin);
	await addFirstEntry(admin, "Role, Add a role", "Diver");
	await addFirstEntry(admin, "Site, Add a site", "South Quay");
	await chooseDate(admin, "Expires", EXPIRY_DATE);
	await pressButton(admin, "Issue card");
	await expect(admin.getByRole("button", { name: "Suspend" })).toBeVisible();
	await expect(admin.getByText("Someone else changed this person")).toBeHidden();
	await pressButton(admin, "Save");
	await waitForLiveCard(admin);
	await expect(admin.getByText("Noor Rahman", { exact: true })).toBeVisible();

	await openTab(admin, "Approvals");
	await pressButton(admin, "Show the invite code");
	const inviteCode = await admin.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
	const applicant = await openPhone();
	await signInWithMailedCode(applicant, createNewEmail());
	await requestAccess(applicant, inviteCode, "Sam Reid");
	await expect(applicant.getByText("Awaiting administrator approval")).toBeVisible();

	await admin.reload();
	await openTab(admin, "Approvals");
	await pressButton(admin, "Approve Sam Reid");
	await addPhoto(admin);
	await chooseOption(admin, "Role", "Diver");
	await chooseOption(admin, "Site", "South Quay");
	await chooseDate(admin, "Expires", EXPIRY_DATE);
	await pressButton(admin, "Approve and issue card");
	await expect(admin.getByText("Sam Reid is approved.")).toBeVisible();

	await applicant.reload();
	await waitForLiveCard(applicant);
});
