import { requestDeletion } from "@/api/generated/sdk.gen";
import { createSignedInClient } from "../../dev/testing/testApi";
import { executeSql } from "../support/database";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { openSettingsPage, pressButton } from "../support/phone";
import { captureScreen } from "./captureScreen";

async function createRequests({ people }) {
	for (const { email } of [people.hugo, people.dev, people.admin]) {
		await requestDeletion({ client: await createSignedInClient(email) });
	}
	await executeSql(
		`update deletion_requests set due_on = due_on - 26, created_at = created_at - interval '26 days'
		where membership_id = $1`,
		[people.hugo.membershipId],
	);
}

test("a holder's request", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.holder.email });
	await openSettingsPage(page, "Request account deletion");
	await captureScreen(page, "deletion-request");
	await pressButton(page, "Request account deletion");
	await captureScreen(page, "deletion-confirm");
	await pressButton(page, "Request deletion");
	await expect(page.getByRole("heading", { name: "Deletion requested" })).toBeVisible();
	await captureScreen(page, "deletion-requested");
});

test("the administrators' list", async ({ organisation, openPhone }) => {
	await createRequests(organisation);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(page, "Deletion requests");
	await expect(page.getByText("3 days left")).toBeVisible();
	await captureScreen(page, "deletion-list");
	await pressButton(page, "Erase now: Hugo Berg");
	await captureScreen(page, "deletion-erase");
});

test("no requests, and the last administrator's warning", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openSettingsPage(page, "Deletion requests");
	await expect(page.getByText("No deletion requests")).toBeVisible();
	await captureScreen(page, "deletion-list-empty");
	await pressButton(page, "Back");
	await pressButton(page, /^Request account deletion/);
	await expect(page.getByText("Appoint another administrator")).toBeVisible();
	await captureScreen(page, "deletion-last-admin");
});

test("French on a small phone", async ({ organisation, openPhone }) => {
	await createRequests(organisation);
	const page = await openPhone({
		email: organisation.people.admin.email,
		locale: "fr-FR",
		viewport: SMALL_VIEWPORT,
	});
	await openSettingsPage(page, "Demandes de suppression", "Réglages");
	await captureScreen(page, "deletion-list-small-fr");
	await pressButton(page, "Retour");
	await pressButton(page, /^Demander la suppression/);
	await captureScreen(page, "deletion-requested-small-fr");
});
