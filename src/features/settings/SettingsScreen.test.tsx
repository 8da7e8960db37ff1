import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { getMe, listAuditEntries } from "@/api/generated/sdk.gen";
import {
	createSignedInStores,
	createTestServices,
	renderApp,
	renderSignedInApp,
} from "@/test/renderApp";
import { fillField, pressButton } from "@/test/userActions";
import { TEST_PASSWORD } from "../../../dev/logins";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

async function openSettingsTab() {
	await fireEvent.press(await screen.findByText("Settings"));
	await screen.findByText("Crewmark 1.0.0");
}

async function renderSettings(personKey = "gareth") {
	const { email } = (await createSeededOrganisation()).people[personKey];
	await renderSignedInApp(email);
	await openSettingsTab();
	return email;
}

async function renderSettingsWithQueuedScan({ isServerReachable }) {
	const organisation = await createSeededOrganisation();
	const services = createTestServices();
	const { scanQueue } = await createSignedInStores(services, organisation.people.verifier.email);
	const scan = { scanId: randomUUID(), token: "text", result: "invalid", reason: "unknown" };
	await scanQueue.add(organisation.id, { ...scan, scannedAt: new Date().toISOString() });
	if (!isServerReachable) {
		jest.spyOn(axios, "request").mockRejectedValue(new axios.AxiosError("Network Error"));
	}
	await renderApp(services);
	await openSettingsTab();
	return { organisation, scan };
}

async function confirmSignOut() {
	await pressButton("Sign out");
	await screen.findByText("Sign out of Crewmark?");
	await pressButton("Sign out");
}

async function submitPasswordChange(newPassword: string, currentPassword: string) {
	await pressButton("Password");
	await fillField("New password", newPassword);
	await fillField("Current password", currentPassword);
	await pressButton("Save password");
}

afterEach(() => jest.restoreAllMocks());

describe("Settings", () => {
	it.each([
		["admin", 1],
		["verifier", 0],
	])("shows the %s %i rows for sites and roles", async (personKey, expectedCount) => {
		await renderSettings(personKey);

		expect(screen.queryAllByText("Sites and roles")).toHaveLength(expectedCount);
	});

	it("stores the chosen language with the account", async () => {
		const client = await createSignedInClient(await renderSettings());
		await pressButton(/Language/);

		await fireEvent.press(await screen.findByRole("radio", { name: "Français" }));

		await waitFor(async () => expect((await getMe({ client })).data.language).toBe("fr"));
	});
});

describe("Password", () => {
	it("is saved when the current one confirms it", async () => {
		await renderSettings();

		await submitPasswordChange("four unrelated long words", TEST_PASSWORD);

		expect(await screen.findByText("Password saved.")).toBeOnTheScreen();
	});

	it.each([
		["a short new password", "too short", TEST_PASSWORD, "Use at least 12 characters."],
		[
			"a wrong current password",
			"four unrelated words",
			"wrong",
			"That isn’t your current password.",
		],
	])("shows an inline error for %s", async (_description, next, current, expectedMessage) => {
		await renderSettings();

		await submitPasswordChange(next, current);

		expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	});
});

describe("Sign out", () => {
	it("returns to Sign in with a queued scan in the log", async () => {
		const { organisation, scan } = await renderSettingsWithQueuedScan({ isServerReachable: true });
		const client = await createSignedInClient(organisation.people.admin.email);

		await confirmSignOut();

		await screen.findByText("Sign in to Crewmark");
		const { data } = await listAuditEntries({ client, query: { action: "verify.scan_offline" } });
		expect(data.items[0].details.scanReason).toBe(scan.reason);
	});

	it("warns with the count of scans that could not be sent", async () => {
		await renderSettingsWithQueuedScan({ isServerReachable: false });

		await confirmSignOut();

		expect(await screen.findByText("1 scan hasn’t been sent")).toBeOnTheScreen();
	});

	it("completes offline once the warning is confirmed", async () => {
		await renderSettingsWithQueuedScan({ isServerReachable: false });
		await confirmSignOut();

		await pressButton("Sign out anyway");

		expect(await screen.findByText("Sign in to Crewmark")).toBeOnTheScreen();
	});
});
