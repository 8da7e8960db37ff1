import { readFileSync } from "node:fs";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
	cancelInvitation,
	createInvitation,
	listApprovals,
	listInvitations,
} from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { fillField, findListRow, openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

/** A new copy of Northgate invites `email`. */
async function sendInvitation(email = "zoe@example.com") {
	const { people, roleIds, siteIds } = await createSeededOrganisation("northgate");
	const client = await createSignedInClient(people.admin.email);
	const body = {
		email,
		fullName: "Zoë Müller",
		employmentType: "employee",
		roleId: roleIds.Scaffolder,
		siteId: siteIds["Riverside Tower"],
		expiresOn: `${new Date().getFullYear() + 1}-03-31`,
	};
	const { data: invitation } = await createInvitation({ client, body });
	return { client, invitation, adminEmail: people.admin.email };
}

describe("an admin", () => {
	async function openInvitations() {
		await renderSignedInApp((await sendInvitation()).adminEmail);
		await openTab("Approvals");
		await pressButton("Invitations");
	}

	it("resends an invitation", async () => {
		await openInvitations();
		await fireEvent.press(await findListRow(/Zoë Müller/));

		await pressButton("Resend invitation");

		expect(await screen.findByText("Invitation sent to zoe@example.com.")).toBeOnTheScreen();
	});

	it("cancels an invitation, which leaves the list", async () => {
		await openInvitations();
		await fireEvent.press(await findListRow(/Zoë Müller/));

		await pressButton("Withdraw");
		await pressButton("Withdraw invitation");

		expect(await screen.findByText("No open invitations")).toBeOnTheScreen();
	});

	it("sees an invalid e-mail address beside its field", async () => {
		await openInvitations();
		await pressButton("Invite a person");
		await fillField("E-mail", "zoe@");

		await pressButton("Send invitation");

		expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
	});
});

describe("a member of another organisation", () => {
	async function openOwnInvitation() {
		const { email } = (await createSeededOrganisation("northgate")).people.verifier;
		const inviter = await sendInvitation(email);
		const { services } = await renderSignedInApp(email);
		await openTab("Settings");
		await pressButton(/Switch organisation/);
		await pressButton(/Scaffolder · Riverside Tower/);
		return { ...inviter, services };
	}

	it("accepts with a photo, which makes a complete request", async () => {
		const { client, services } = await openOwnInvitation();
		services.photoPicker.result = {
			status: "picked",
			bytes: readFileSync("dev/seed/portraits/zoe.jpg"),
		};
		await pressButton("Gallery");
		await screen.findByLabelText("Your photo");

		await pressButton("Accept invitation");

		expect(await screen.findByText("Awaiting administrator approval")).toBeOnTheScreen();
		expect((await listApprovals({ client })).data.items).toMatchObject([{ isComplete: true }]);
	});

	it("declines", async () => {
		const { client } = await openOwnInvitation();

		await pressButton("Decline");
		await pressButton("Decline invitation");

		await waitFor(async () =>
			expect((await listInvitations({ client })).data.items).toMatchObject([{ state: "declined" }]),
		);
	});

	it("is told when the invitation was withdrawn meanwhile", async () => {
		const { client, invitation } = await openOwnInvitation();
		await cancelInvitation({ client, path: { id: invitation.id } });

		await pressButton("Accept invitation");

		expect(await screen.findByText(/has expired or was withdrawn/)).toBeOnTheScreen();
	});
});
