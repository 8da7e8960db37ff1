import { readFileSync } from "node:fs";
import { fireEvent, screen } from "@testing-library/react-native";
import { approveRequest, getMe, requestMembership } from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { fillField, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

const PENDING_TITLE = "Awaiting administrator approval";

async function renderPerson(key: string, options = {}) {
	const organisation = await createSeededOrganisation();
	return { ...organisation, ...(await renderSignedInApp(organisation.people[key].email, options)) };
}

async function submitInviteCode(inviteCode: string) {
	await fillField("Invite code", inviteCode);
	await pressButton("Request access");
}

describe("Pending", () => {
	it("moves on to the tabs when a refresh finds the approval", async () => {
		const { people } = await renderPerson("tomas");
		await screen.findByText(PENDING_TITLE);
		await approveRequest({
			client: await createSignedInClient(people.admin.email),
			path: { id: people.tomas.membershipId },
			body: { appRole: "holder" },
		});

		await pressButton("Check again");

		expect(await screen.findByText("Card")).toBeOnTheScreen();
	});

	it("shows the reason of a rejection", async () => {
		const { people } = await renderPerson("harriet");
		const client = await createSignedInClient(people.harriet.email);
		const { memberships } = (await getMe({ client })).data;

		expect(await screen.findByText(memberships[0].rejectReason)).toBeOnTheScreen();
	});

	it("uploads a photo from the gallery", async () => {
		const { services } = await renderPerson("tomas");
		const bytes = readFileSync("dev/seed/portraits/holder.jpg");
		services.photoPicker.result = { status: "picked", bytes };

		await pressButton("Gallery");

		expect(await screen.findByText("Photo sent.")).toBeOnTheScreen();
	});

	it("offers the system settings when the camera is denied", async () => {
		const { services } = await renderPerson("tomas", { camera: { permission: "denied" } });
		await pressButton("Camera");

		await pressButton("Open settings");

		expect(services.camera.openSettingsCount).toBe(1);
	});
});

describe("Activate", () => {
	it("returns a removed member who applies again to Pending", async () => {
		const { inviteCode } = await renderPerson("ivan");
		await pressButton("Apply again");

		await submitInviteCode(inviteCode);

		expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
	});

	it("shows an unknown invite code's error beside its field", async () => {
		await renderPerson("ivan");
		await pressButton("Apply again");

		await submitInviteCode("ZZZZZZZZ");

		expect(await screen.findByRole("alert", { name: /No organisation uses/ })).toBeOnTheScreen();
	});

	it("says so when the invite code is that of the active organisation", async () => {
		const { inviteCode } = await renderPerson("tomas");
		await pressButton(/Switch organisation/);
		await pressButton("Join another organisation");

		await submitInviteCode(inviteCode);

		expect(await screen.findByText(/is already waiting for approval/)).toBeOnTheScreen();
	});
});

describe("the organisation switcher", () => {
	it("opens a membership that was created on another device", async () => {
		const { people } = await renderPerson("ivan");
		const { inviteCode } = await createSeededOrganisation("northgate");
		await requestMembership({
			client: await createSignedInClient(people.ivan.email),
			body: { inviteCode, fullName: "Ivan Horvat" },
		});
		await pressButton(/Switch organisation/);

		await fireEvent.press(await screen.findByRole("radio", { name: /Northgate Construction/ }));

		expect(await screen.findByText(/as soon as Northgate Construction/)).toBeOnTheScreen();
	});
});
