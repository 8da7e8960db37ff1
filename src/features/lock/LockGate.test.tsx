import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderSignedInApp } from "@/test/renderApp";
import type { SeededOrganisation } from "../../../dev/seed/types";
import { createSeededOrganisation } from "../../../dev/testing/testApi";

let organisation: SeededOrganisation;

beforeAll(async () => {
	organisation = await createSeededOrganisation();
});

async function openCard() {
	const { services } = await renderSignedInApp(organisation.people.holder.email);
	await screen.findByText("Amara Okafor");
	return services;
}

async function lockApp(services, deviceState) {
	Object.assign(services.localAuthentication, deviceState, { promptMessages: [] });
	await act(() => services.appState.setStatus("background"));
	services.clock.advance(5 * 60_000);
	await act(() => services.appState.setStatus("active"));
	await screen.findByText("Crewmark is locked");
}

describe("the lock screen", () => {
	it("hides an open sheet and the screen under it", async () => {
		const services = await openCard();
		await fireEvent.press(screen.getByLabelText(/switch organisation/));

		await lockApp(services, { isUnlockSuccessful: false });

		expect(screen.queryAllByText(/Harbour Line Rail|Amara/)).toHaveLength(0);
	});

	it("does not prompt again when a cancelled prompt returns to the app", async () => {
		const services = await openCard();
		await lockApp(services, { isUnlockSuccessful: false });

		await act(() => services.appState.setStatus("background"));
		await act(() => services.appState.setStatus("active"));

		expect(services.localAuthentication.promptMessages).toEqual(["Unlock Crewmark"]);
	});

	it("shows the card again after Unlock", async () => {
		const services = await openCard();
		await lockApp(services, { isUnlockSuccessful: false });
		services.localAuthentication.isUnlockSuccessful = true;

		await fireEvent.press(screen.getByRole("button", { name: "Unlock" }));

		expect(await screen.findByText("Amara Okafor")).toBeOnTheScreen();
	});

	it("ends the session on a device without a passcode", async () => {
		const services = await openCard();
		await lockApp(services, { isPasscodeSet: false });

		await fireEvent.press(await screen.findByRole("button", { name: "Sign in again" }));

		expect(await screen.findByText("Sign in to Crewmark")).toBeOnTheScreen();
	});
});
