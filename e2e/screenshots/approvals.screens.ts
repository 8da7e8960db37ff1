import { executeSql } from "../support/database";
import { SMALL_VIEWPORT, test } from "../support/fixtures";
import { completeProposals } from "../support/people";
import { openTab, pressButton } from "../support/phone";
import { captureScreen } from "./captureScreen";

test("approvals and the approval form", async ({ organisation, openPhone }) => {
	const { admin, owen } = organisation.people;
	await executeSql("delete from card_proposals where membership_id = $1", [owen.membershipId]);
	const page = await openPhone({ email: admin.email });
	await openTab(page, "Approvals");
	await page.getByText(owen.email).waitFor();
	await captureScreen(page, "approvals-list");

	await pressButton(page, "Reject Mei Lin");
	await captureScreen(page, "approvals-reject");
	await pressButton(page, "Cancel");

	await pressButton(page, "Approve Owen Pryce");
	await pressButton(page, "Approve and issue card");
	await captureScreen(page, "approvals-form-errors");

	await pressButton(page, "Add a photo");
	await captureScreen(page, "approvals-photo-source");
	await pressButton(page, "Close");

	await page.getByRole("switch").click();
	await captureScreen(page, "approvals-form-without-card");
});

test("bulk review", async ({ organisation, openPhone }) => {
	await completeProposals(organisation);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Approvals");
	await pressButton(page, /^Review photos in bulk/);
	await page.getByRole("checkbox", { name: "Mei Lin" }).click();
	await captureScreen(page, "approvals-review");

	await pressButton(page, "Select all");
	await pressButton(page, "Approve 3 requests");
	await page.getByText("No complete requests left").waitFor();
	await captureScreen(page, "approvals-review-empty");

	await pressButton(page, "Back to Approvals");
	await captureScreen(page, "approvals-empty");
});

test("approvals in French on a small phone", async ({ organisation, openPhone }) => {
	await completeProposals(organisation);
	const { email } = organisation.people.admin;
	const page = await openPhone({ email, viewport: SMALL_VIEWPORT, locale: "fr-FR" });
	await openTab(page, "Demandes");
	await page.getByText("Mei Lin").waitFor();
	await captureScreen(page, "approvals-list-small-french");

	await pressButton(page, "Approuver Mei Lin");
	await captureScreen(page, "approvals-form-small-french");
	await pressButton(page, "Retour");

	await pressButton(page, /^Vérifier les photos/);
	await captureScreen(page, "approvals-review-small-french");
});
