import { readFile } from "node:fs/promises";
import { addYears, lightFormat } from "date-fns";
import {
	approveRequest,
	listApprovals,
	removePerson,
	requestMembership,
	uploadPersonPhoto,
} from "@/api/generated/sdk.gen";
import { TEST_PASSWORD } from "../dev/logins";
import { createSeededOrganisation, createSignedInClient } from "../dev/testing/testApi";
import {
	createNewEmail,
	enterMailedCode,
	requestAccess,
	signInWithMailedCode,
	submitPassword,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getField } from "./support/forms";
import { openTab, pressButton, readQrCode } from "./support/phone";

const PENDING_TITLE = "Awaiting administrator approval";

/** Gives `email` a contractor's card in a new copy of Northgate Construction. */
async function issueNorthgateCard(email: string) {
	const { inviteCode, people, roleIds, siteIds } = await createSeededOrganisation("northgate");
	const { data: membership } = await requestMembership({
		client: await createSignedInClient(email),
		body: { inviteCode, fullName: "A. N. Okafor" },
	});
	const request = {
		client: await createSignedInClient(people.admin.email),
		path: { id: membership.id },
	};
	const { data: photo } = await uploadPersonPhoto({
		...request,
		body: await readFile("dev/seed/portraits/holder.jpg"),
	});
	const card = {
		employmentType: "contractor",
		roleId: Object.values(roleIds)[0],
		siteId: Object.values(siteIds)[0],
		expiresOn: lightFormat(addYears(new Date(), 1), "yyyy-MM-dd"),
		photoId: photo.photoId,
	};
	await approveRequest({ ...request, body: { appRole: "holder", card } });
}

test("a new address receives a code, activates and reaches Pending", async ({
	openPhone,
	organisation,
}) => {
	const page = await openPhone();

	await signInWithMailedCode(page, createNewEmail());
	await requestAccess(page, organisation.inviteCode.toLowerCase(), "Siobhán O'Connor-Smith");

	await expect(page.getByText(PENDING_TITLE)).toBeVisible();
	await expect(page.getByRole("button", { name: "Harbour Line Rail" })).toBeVisible();
});

test("a photo taken on Activate reaches the admin with the request", async ({
	openPhone,
	organisation,
}) => {
	const email = createNewEmail();
	const page = await openPhone();
	await signInWithMailedCode(page, email);

	for (const name of ["Camera", "Take photo", "Use photo"]) await pressButton(page, name);
	await requestAccess(page, organisation.inviteCode, "Sukarno");

	await expect(page.getByText(PENDING_TITLE)).toBeVisible();
	const client = await createSignedInClient(organisation.people.admin.email);
	const { items } = (await listApprovals({ client })).data;
	expect(items.find((item) => item.email === email).proposal.photoId).toEqual(expect.any(String));
});

test("a contractor switches between two organisations' cards", async ({
	openPhone,
	organisation,
}) => {
	const { email, fullName } = organisation.people.holder;
	await issueNorthgateCard(email);
	const page = await openPhone({ email });
	const firstToken = await readQrCode(page);

	await page.getByRole("button", { name: "Harbour Line Rail" }).click();
	await page.getByRole("radio", { name: "Northgate Construction" }).click();

	await expect(page.getByText("A. N. Okafor")).toBeVisible();
	await expect(page.getByText(fullName)).toHaveCount(0);
	expect(await readQrCode(page)).not.toBe(firstToken);
});

test("five wrong passwords show the lock with its remaining time", async ({
	openPhone,
	organisation,
}) => {
	const page = await openPhone();

	for (let index = 0; index < 5; index++) {
		await submitPassword(page, organisation.people.holder.email, `wrong-${index}`);
	}

	await expect(page.getByText(/You can try again in 14:\d\d/)).toBeVisible();
	await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeDisabled();
});

test("a session revoked from another phone returns to Sign in", async ({
	openPhone,
	organisation,
}) => {
	const { email } = organisation.people.holder;
	const lostPhone = await openPhone({ email });
	await readQrCode(lostPhone);
	const newPhone = await openPhone({ email });

	await openTab(newPhone, "Settings");
	for (const name of ["Devices", "Sign out Preview phone", "Sign out device"]) {
		await pressButton(newPhone, name);
	}

	await expect(lostPhone.getByText("Your session has ended. Sign in again.")).toBeVisible();
});

test("a membership removed while in use opens Pending", async ({ openPhone, organisation }) => {
	const { holder, admin } = organisation.people;
	const page = await openPhone({ email: holder.email });
	await readQrCode(page);

	await removePerson({
		client: await createSignedInClient(admin.email),
		path: { id: holder.membershipId },
		body: { reason: "Left the company" },
	});

	await expect(page.getByText("Your access was removed")).toBeVisible();
});

test("a password set with a code signs in on another phone", async ({ openPhone }) => {
	const email = createNewEmail();
	const page = await openPhone();
	await signInWithMailedCode(page, email);
	await pressButton(page, "Settings");
	await pressButton(page, /^Password/);
	await getField(page, "New password").fill(TEST_PASSWORD);
	await pressButton(page, "Confirm with a code");
	await enterMailedCode(page, email);
	await page.getByText("Password saved.").waitFor();

	const otherPhone = await openPhone();
	await submitPassword(otherPhone, email, TEST_PASSWORD);

	await expect(otherPhone.getByText("Activate your card")).toBeVisible();
});
