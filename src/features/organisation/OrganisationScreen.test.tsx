import { fireEvent, screen } from "@testing-library/react-native";
import { getOrganisation, updateOrganisation } from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

async function renderSettings() {
	const { people, inviteCode } = await createSeededOrganisation();
	const { services } = await renderSignedInApp(people.admin.email);
	await openTab("Settings");
	await pressButton("Organisation");
	const hoursInput = await screen.findByLabelText("Offline period (1–168 hours)");
	return { services, inviteCode, hoursInput, adminEmail: people.admin.email };
}

it("shares the invite code", async () => {
	const { services, inviteCode } = await renderSettings();

	await pressButton("Share");

	expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(inviteCode)]);
});

it("explains the typed offline period's effect on revocations", async () => {
	const { hoursInput } = await renderSettings();

	await fireEvent.changeText(hoursInput, "8");

	expect(screen.getByText(/for 8 hours .* learn that a card was revoked/)).toBeOnTheScreen();
});

it("keeps another admin's change to a field that it did not edit", async () => {
	const { hoursInput, adminEmail } = await renderSettings();
	const client = await createSignedInClient(adminEmail);
	await fireEvent.changeText(hoursInput, "8");
	await updateOrganisation({ client, body: { timeZone: "Europe/Paris" } });

	await pressButton("Save");

	await screen.findByText("Settings saved.");
	const { data } = await getOrganisation({ client });
	expect(data).toMatchObject({ offlineHours: 8, timeZone: "Europe/Paris" });
});

it("asks before an edit is discarded", async () => {
	const { hoursInput } = await renderSettings();
	await fireEvent.changeText(hoursInput, "8");

	await pressButton("Back");

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
