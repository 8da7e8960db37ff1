import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { changeCardStatus, listAuditEntries } from "@/api/generated";
import { renderSignedInApp } from "@/test/renderApp";
import type { SeededOrganisation } from "../../../dev/seed/types";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

jest.mock("react-native-qrcode-svg", () => ({ __esModule: true, default: jest.fn(() => null) }));

const getQrTexts = () => jest.mocked(QRCode).mock.calls.map(([props]) => props.value);
let organisation: SeededOrganisation;

beforeAll(async () => {
	organisation = await createSeededOrganisation();
});

async function openLiveCard(personKey = "holder") {
	const app = await renderSignedInApp(organisation.people[personKey].email);
	await screen.findByLabelText("Live QR code");
	return app;
}

/** Moves the device's clocks, and delivers the tick that follows. */
function advanceClock({ clock, appState }, durationMs) {
	return act(() => {
		clock.advance(durationMs);
		appState.setStatus(appState.getStatus() === "active" ? "inactive" : "active");
	});
}

describe("Card", () => {
	it("shows the holder's details with a live code", async () => {
		await openLiveCard();

		for (const text of [
			"Amara Okafor",
			"Signalling engineer",
			"North Depot",
			"004 217",
			"Active",
		]) {
			expect(screen.getByText(text)).toBeOnTheScreen();
		}
	});

	it.each([
		["chloe", "This card is suspended"],
		["farid", "This card is revoked"],
		["eilidh", "This card has expired"],
		["gareth", "No card issued yet"],
	])("shows %s no code, and says: %s", async (personKey, expectedTitle) => {
		await renderSignedInApp(organisation.people[personKey].email);

		await screen.findByText(expectedTitle);

		expect(screen.queryAllByLabelText(/QR code/)).toHaveLength(0);
	});

	it("plays a haptic and announces a suspension", async () => {
		const { services } = await openLiveCard("hugo");

		await changeCardStatus({
			client: await createSignedInClient(organisation.people.admin.email),
			path: { id: organisation.people.hugo.membershipId },
			body: { status: "suspended", reason: "Medical overdue" },
		});
		await screen.findByText("This card is suspended");

		expect(services.haptics.playedEffects).toEqual(["warning"]);
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
			"Card status: Suspended",
		);
	});

	it("removes a live token that has expired", async () => {
		const { services } = await openLiveCard();

		await advanceClock(services, 60_000);

		expect(screen.queryAllByLabelText("Live QR code")).toHaveLength(0);
	});

	it("signs a new device proof every 30 s offline", async () => {
		const { services } = await openLiveCard();
		await act(() => services.network.setConnected(false));
		const getPresentedAt = () => Number(getQrTexts().at(-1).split(".")[3]);
		const firstPresentedAt = getPresentedAt();

		await advanceClock(services, 30_000);

		expect(getPresentedAt()).toBeGreaterThanOrEqual(firstPresentedAt + 30);
	});

	it("holds full brightness only while it is focused", async () => {
		const { services } = await openLiveCard();
		expect(services.display.isFullBrightness()).toBe(true);

		await fireEvent.press(screen.getByText("Card details"));

		expect(services.display.isFullBrightness()).toBe(false);
	});

	it("records one card.view_qr entry for an opening", async () => {
		const client = await createSignedInClient(organisation.people.admin.email);
		const query = { action: "card.view_qr", personId: organisation.people.keiko.membershipId };

		await openLiveCard("keiko");

		await waitFor(async () =>
			expect((await listAuditEntries({ client, query })).data.items).toHaveLength(1),
		);
	});
});

describe("Card details", () => {
	async function openDetails(personKey) {
		await renderSignedInApp(organisation.people[personKey].email);
		await fireEvent.press(await screen.findByText("Card details"));
		await screen.findByText("Compliance notes");
	}

	it("lists accreditations and compliance notes", async () => {
		await openDetails("holder");

		expect(screen.getByText("County First Aid")).toBeOnTheScreen();
		expect(screen.getByText(/corrective lenses/)).toBeOnTheScreen();
	});

	it("says None recorded for each empty section", async () => {
		await openDetails("freya");

		expect(screen.getAllByText("None recorded")).toHaveLength(2);
	});

	it("marks a requirement whose accreditation has expired as missing", async () => {
		await openDetails("nikhil");

		expect(screen.getAllByText("Missing")).toHaveLength(1);
	});

	it("gives the reason for a suspension", async () => {
		await openDetails("chloe");

		expect(screen.getByText("Medical overdue")).toBeOnTheScreen();
	});
});
