import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderSignedInApp } from "@/test/renderApp";
import { openTab } from "@/test/userActions";
import type { SeededOrganisation } from "../../../dev/seed/types";
import { createSeededOrganisation, fetchCardToken } from "../../../dev/testing/testApi";

let people: SeededOrganisation["people"];
beforeAll(async () => {
	({ people } = await createSeededOrganisation());
});

async function openScan(options?) {
	const { services } = await renderSignedInApp(people.verifier.email, options);
	await openTab("Scan");

	async function scanCard(personKey, variant?) {
		const token = await fetchCardToken(people[personKey].cardId, variant);
		await waitFor(() => expect(services.camera.isScanning()).toBe(true));
		await act(() => services.camera.emitScan(token));
	}
	return { ...services, scanCard };
}

it("shows a valid card, and then its photo", async () => {
	const { scanCard } = await openScan();

	await scanCard("holder");

	expect(await screen.findByText(/^Live check/)).toBeOnTheScreen();
	expect(screen.getByText("12 days left")).toBeOnTheScreen();
	expect(await screen.findByLabelText("Photo of Amara Okafor")).toBeOnTheScreen();
});

it("announces an Invalid with its reason and the error haptic", async () => {
	const { scanCard, haptics } = await openScan();

	await scanCard("holder", "forged");

	await screen.findByText("Bad signature");
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Invalid. Bad signature");
	expect(haptics.playedEffects).toEqual(["error"]);
});

it("clears the result when the app goes to the background", async () => {
	const { scanCard, appState } = await openScan();
	await scanCard("holder");
	await screen.findByText("Amara Okafor");

	await act(() => appState.setStatus("background"));
	await act(() => appState.setStatus("active"));

	expect(screen.queryAllByText("Amara Okafor")).toHaveLength(0);
});

it("releases the camera on Settings, and reads again on return", async () => {
	const { scanCard, camera } = await openScan();
	await screen.findByText("Point at the card’s code");
	await openTab("Settings");
	expect(camera.isScanning()).toBe(false);

	await openTab("Scan");
	await scanCard("holder");

	expect(await screen.findByText("Amara Okafor")).toBeOnTheScreen();
});

it("keeps the screen awake only while the camera is open", async () => {
	const { display } = await openScan();
	await waitFor(() => expect(display.isKeepAwakeRequested()).toBe(true));

	await openTab("Settings");

	expect(display.isKeepAwakeRequested()).toBe(false);
});

it("turns the torch on", async () => {
	const { camera } = await openScan();

	await fireEvent.press(await screen.findByRole("button", { name: "Turn torch on" }));

	expect(camera.isTorchOn()).toBe(true);
});

it("starts the camera on return from the system settings with the permission granted", async () => {
	const { camera, appState } = await openScan({ camera: { permission: "denied" } });
	await screen.findByText("Camera access is off");

	await act(() => appState.setStatus("background"));
	camera.permission = "granted";
	await act(() => appState.setStatus("active"));

	expect(await screen.findByText("Point at the card’s code")).toBeOnTheScreen();
});
