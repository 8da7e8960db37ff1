import { readFile } from "node:fs/promises";
import { getPerson, updatePerson } from "@/api/generated/sdk.gen";
import { createSeededOrganisation, createSignedInClient } from "../dev/testing/testApi";
import { createNewEmail, requestAccess, signInWithMailedCode } from "./support/accounts";
import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import { chooseDate, chooseOption } from "./support/forms";
import { addPhoto, completeProposals, insertExpiringHolders, openPerson } from "./support/people";
import { openTab, pressButton, readQrCode } from "./support/phone";
import { NEXT_YEAR } from "./support/time";

test("acceptance check 1: an activated user is pending and appears in Approvals", async ({
	organisation,
	openPhone,
}) => {
	const email = createNewEmail();
	const applicant = await openPhone();
	await signInWithMailedCode(applicant, email);
	await requestAccess(applicant, organisation.inviteCode, "Noor Rahman");
	await expect(applicant.getByText("Awaiting administrator approval")).toBeVisible();

	const admin = await openPhone({ email: organisation.people.admin.email });
	await openTab(admin, "Approvals, 4 pending");

	await expect(admin.getByText(email)).toBeVisible();
	await expect(admin.getByRole("button", { name: "Approve Noor Rahman" })).toBeVisible();
});

test("acceptance check 2: an approval gives the holder an active card with a QR code", async ({
	organisation,
	openPhone,
}) => {
	const { tomas, admin: priya } = organisation.people;
	await executeSql("delete from card_proposals where membership_id = $1", [tomas.membershipId]);
	const holder = await openPhone({ email: tomas.email });
	await expect(holder.getByText("Awaiting administrator approval")).toBeVisible();
	const admin = await openPhone({ email: priya.email });

	await openTab(admin, "Approvals");
	await pressButton(admin, `Approve ${tomas.fullName}`);
	await addPhoto(admin);
	await chooseOption(admin, "Role", "Welder");
	await chooseOption(admin, "Site", "East Yard");
	await chooseDate(admin, "Expires", `${NEXT_YEAR}-03-31`);
	await pressButton(admin, "Approve and issue card");
	await expect(admin.getByText(`${tomas.fullName} is approved.`)).toBeVisible();
	await pressButton(holder, "Check again");

	await expect(holder.getByText("Active", { exact: true })).toBeVisible();
	await expect(holder.getByText("Welder")).toBeVisible();
	expect(await readQrCode(holder)).toMatch(/^CM1\./);
});

test("acceptance check 6: a revoked card offers no reinstatement", async ({
	organisation,
	openPhone,
}) => {
	const admin = await openPhone({ email: organisation.people.admin.email });
	await openPerson(admin, organisation.people.chloe.fullName);
	await expect(admin.getByRole("button", { name: "Reinstate" })).toBeVisible();

	await pressButton(admin, "Revoke");
	await admin.getByRole("textbox", { name: "Reason" }).fill("Contract ended");
	await pressButton(admin, "Revoke card");

	await expect(admin.getByRole("button", { name: "Issue new card" })).toBeVisible();
	await expect(admin.getByRole("button", { name: "Reinstate" })).toHaveCount(0);
});

test("acceptance check 12: another organisation's record gives an empty result", async ({
	organisation,
	openPhone,
}) => {
	const { holder } = organisation.people;
	const otherAdmin = (await createSeededOrganisation("northgate")).people.admin;
	const page = await openPhone({ email: otherAdmin.email });
	const client = await createSignedInClient(otherAdmin.email);

	await openTab(page, "People");
	await page.getByRole("searchbox").fill(holder.email);
	const { status, data } = await getPerson({ client, path: { id: holder.membershipId } });

	await expect(page.getByText("Nobody matches")).toBeVisible();
	expect({ status, data }).toEqual({ status: 200, data: { person: null } });
});

test("a stale save keeps the admin's input and the other admin's change", async ({
	organisation,
	openPhone,
}) => {
	const { admin, holder } = organisation.people;
	const client = await createSignedInClient(admin.email);
	const path = { id: holder.membershipId };
	const fetchPerson = async () => (await getPerson({ client, path })).data.person;
	const page = await openPhone({ email: admin.email });
	await openPerson(page, holder.fullName);
	const nameField = page.getByRole("textbox", { name: "Full name" });
	await nameField.fill("Amara Okafor-Reid");
	const { updatedAt } = await fetchPerson();
	await updatePerson({
		client,
		path,
		body: { updatedAt, siteId: organisation.siteIds["East Yard"] },
	});

	await pressButton(page, "Save");
	await expect(page.getByText("Site: now East Yard")).toBeVisible();
	await expect(nameField).toHaveValue("Amara Okafor-Reid");
	await pressButton(page, "Save");

	await expect(page.getByRole("button", { name: "Amara Okafor-Reid" })).toContainText("East Yard");
	expect(await fetchPerson()).toMatchObject({
		fullName: "Amara Okafor-Reid",
		card: { site: { name: "East Yard" } },
	});
});

test("the Expiring filter leads into a bulk renewal", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await page.getByRole("radio", { name: "Expiring 3", exact: true }).click();

	await pressButton(page, "Select all");
	await pressButton(page, "Renew");
	await page.getByRole("textbox", { name: "Reason" }).fill("Annual review");
	await pressButton(page, "Renew cards");

	await expect(page.getByText("3 cards renewed.")).toBeVisible();
	await expect(page.getByRole("radio", { name: "Expiring 0", exact: true })).toBeVisible();
});

test("Select all renews 800 cards, of which the list has loaded one page", async ({
	organisation,
	openPhone,
}) => {
	await insertExpiringHolders(organisation, 797);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await page.getByRole("radio", { name: "Expiring 800" }).click();

	await pressButton(page, "Select all");
	await pressButton(page, "Renew");
	await page.getByRole("textbox", { name: "Reason" }).fill("Annual review");
	await pressButton(page, "Renew cards");

	await expect(page.getByText("800 cards renewed.")).toBeVisible();
});

test("the export holds the people of the filtered list", async ({ organisation, openPhone }) => {
	const { admin, chloe } = organisation.people;
	const page = await openPhone({ email: admin.email });
	await openTab(page, "People");
	await page.getByRole("radio", { name: "Suspended" }).click();
	const download = page.waitForEvent("download");

	await pressButton(page, "More actions");
	await pressButton(page, /^Export this list/);

	const csv = await readFile(await (await download).path(), "utf8");
	expect(csv.trimEnd().split("\r\n")).toEqual([
		expect.stringMatching(/^\uFEFFemail,full_name,/),
		expect.stringContaining(`${chloe.email},Chloé Marchand,`),
	]);
});

test("a bulk review approves only the selected requests", async ({ organisation, openPhone }) => {
	await completeProposals(organisation);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Approvals");
	await pressButton(page, /^Review photos in bulk/);

	await pressButton(page, "Select all");
	await page.getByRole("checkbox", { name: "Mei Lin" }).click();
	await pressButton(page, "Approve 2 requests");

	await expect(page.getByText("2 requests approved.")).toBeVisible();
	await expect(page.getByRole("checkbox")).toHaveText([/Mei Lin/]);
});
