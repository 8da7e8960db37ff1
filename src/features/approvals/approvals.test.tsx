import { fireEvent, screen } from "@testing-library/react-native";
import { approveRequest, getPerson } from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { fillField, findListRow, openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

async function renderApprovals() {
	const { admin, mei } = (await createSeededOrganisation()).people;
	const client = await createSignedInClient(admin.email);
	const { services } = await renderSignedInApp(admin.email);
	await openTab("Approvals");
	await findListRow("Approve Mei Lin");
	const path = { id: mei.membershipId };
	const fetchMei = async () => (await getPerson({ client, path })).data.person;
	return { services, client, path, fetchMei };
}

describe("Approvals", () => {
	it("lowers the tab's count after a rejection", async () => {
		await renderApprovals();

		await pressButton("Reject Mei Lin");
		await fillField("Reason", "Not on the roster");
		await pressButton("Reject request");

		expect(await screen.findByLabelText("Approvals, 2 pending")).toBeOnTheScreen();
	});

	it("tells the admin that another one decided first", async () => {
		const { client, path } = await renderApprovals();
		await pressButton("Reject Mei Lin");
		await approveRequest({ client, path, body: { appRole: "holder" } });

		await fillField("Reason", "Not on the roster");
		await pressButton("Reject request");

		expect(await screen.findByText(/Another administrator has already decided/)).toBeOnTheScreen();
	});
});

describe("Approve request", () => {
	it("marks the role, site and expiry that a card lacks", async () => {
		await renderApprovals();
		await pressButton("Approve Mei Lin");

		await pressButton("Approve and issue card");

		expect(await screen.findAllByText("This is required.")).toHaveLength(3);
	});

	it("approves without a card after a refused attempt with one", async () => {
		const { fetchMei } = await renderApprovals();
		await pressButton("Approve Mei Lin");
		await pressButton("Approve and issue card");
		await screen.findAllByText("This is required.");

		await fireEvent.press(screen.getByRole("switch", { name: "Issue a card now" }));
		await pressButton("Approve without a card");

		await screen.findByText("Mei Lin is approved.");
		expect(await fetchMei()).toMatchObject({ state: "approved", card: null });
	});

	it("selects a site that is added in place", async () => {
		await renderApprovals();
		await pressButton("Approve Mei Lin");

		await pressButton("Site, Choose");
		await pressButton("Add a site");
		await fillField("Name", "South Quay");
		await pressButton("Add");

		expect(await screen.findByRole("button", { name: "Site, South Quay" })).toBeOnTheScreen();
	});

	it("offers the system settings when the camera is denied", async () => {
		const { services } = await renderApprovals();
		services.photoPicker.result = { status: "permissionDenied" };
		await pressButton("Approve Mei Lin");

		await pressButton("Change the photo");
		await pressButton("Take a photo");

		expect(await screen.findByText("Allow Crewmark to use the camera.")).toBeOnTheScreen();
	});
});
