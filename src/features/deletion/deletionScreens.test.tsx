import { fireEvent, screen } from "@testing-library/react-native";
import {
	completeDeletionRequest,
	listDeletionRequests,
	requestDeletion,
} from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { findListRow, openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

async function renderSettingsPage(email, title) {
	await renderSignedInApp(email);
	await openTab("Settings");
	await pressButton(title);
}

it("shows an open request's due date and offers no second request", async () => {
	const { people } = await createSeededOrganisation();
	await requestDeletion({ client: await createSignedInClient(people.holder.email) });

	await renderSettingsPage(people.holder.email, "Request account deletion");

	expect(await screen.findByText(/Erased by \d+ \w+ \d{4}/)).toBeOnTheScreen();
	expect(screen.queryAllByRole("button", { name: "Request account deletion" })).toHaveLength(0);
});

it("warns the last administrator", async () => {
	const { people } = await createSeededOrganisation();

	await renderSettingsPage(people.admin.email, "Request account deletion");

	expect(await screen.findByText("Appoint another administrator")).toBeOnTheScreen();
});

it("removes a request that another administrator completed meanwhile", async () => {
	const { people } = await createSeededOrganisation();
	await requestDeletion({ client: await createSignedInClient(people.hugo.email) });
	await renderSettingsPage(people.admin.email, /Deletion requests/);
	await fireEvent.press(await findListRow("Erase now: Hugo Berg"));
	const client = await createSignedInClient(people.admin.email);
	const [{ id }] = (await listDeletionRequests({ client })).data.items;
	await completeDeletionRequest({ client, path: { id } });

	await pressButton("Erase data");

	expect(await screen.findByText("No deletion requests")).toBeOnTheScreen();
});
