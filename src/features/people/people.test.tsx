import { fireEvent, screen } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { getPerson } from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { fillField, findListRow, openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

/** Opens People and searches for the seeded person `personKey`. */
async function findPerson(personKey: string) {
	const { people } = await createSeededOrganisation();
	const { fullName, membershipId } = people[personKey];
	await renderSignedInApp(people.admin.email);
	await openTab("People");
	await fillField("Name, e-mail or card number", fullName);
	const client = await createSignedInClient(people.admin.email);
	const fetchPerson = async () =>
		(await getPerson({ client, path: { id: membershipId } })).data.person;
	return { row: await findListRow(new RegExp(fullName)), fetchPerson };
}

async function openEditor(personKey: string) {
	const { row, fetchPerson } = await findPerson(personKey);
	await fireEvent.press(row);
	await screen.findByText("Sign out all devices");
	return { fetchPerson };
}

afterEach(() => jest.restoreAllMocks());

describe("People", () => {
	it("suspends a selection that starts with a long press", async () => {
		const { row, fetchPerson } = await findPerson("holder");

		await fireEvent(row, "longPress");
		await pressButton("Suspend");
		await fillField("Reason", "Site closed");
		await pressButton("Suspend cards");

		await screen.findByText("1 card suspended.");
		expect((await fetchPerson()).card).toMatchObject({
			status: "suspended",
			statusReason: "Site closed",
		});
	});

	it("ends a selection when the state filter changes", async () => {
		const { row } = await findPerson("holder");
		await fireEvent(row, "longPress");
		await screen.findByText("1 selected");

		await fireEvent.press(screen.getByRole("radio", { name: "Suspended" }));

		expect(screen.queryAllByText("1 selected")).toHaveLength(0);
	});

	it("names the accreditation that is expiring", async () => {
		await findPerson("holder");

		await fireEvent.press(screen.getByRole("radio", { name: "Accreditation expiring" }));

		expect(await findListRow(/Expiring: First aid at work/)).toBeOnTheScreen();
	});
});

describe("Person editor", () => {
	it("shows the list's data before the server answers", async () => {
		const { row } = await findPerson("holder");
		jest.spyOn(axios, "request").mockReturnValue(new Promise(() => {}));

		await fireEvent.press(row);

		expect(
			await screen.findByRole("button", { name: "Role, Signalling engineer" }),
		).toBeOnTheScreen();
		expect(screen.queryAllByText("Sign out all devices")).toHaveLength(0);
	});

	it("refuses a one-character name", async () => {
		await openEditor("holder");

		await fillField("Full name", " A ");
		await pressButton("Save");

		expect(await screen.findByText("Use at least 2 characters.")).toBeOnTheScreen();
	});

	it("asks before discarding an edit", async () => {
		await openEditor("holder");

		await fillField("Full name", "Amara Obi");
		await pressButton("Back");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});

	it("saves an edit that was begun before a suspension", async () => {
		const { fetchPerson } = await openEditor("holder");
		await fillField("Compliance notes", "Day shifts only");
		await pressButton("Suspend");
		await fillField("Reason", "Medical overdue");
		await pressButton("Suspend card");
		await screen.findByText("Reinstate");

		await pressButton("Save");

		await screen.findByText("Changes to Amara Okafor saved.");
		expect((await fetchPerson()).card.complianceNotes).toBe("Day shifts only");
	});

	it("withdraws a failed save's Retry at the next edit", async () => {
		await openEditor("holder");
		await fillField("Full name", "Amara Obi");
		jest.spyOn(axios, "request").mockRejectedValue(new AxiosError("Network Error"));
		await pressButton("Save");
		await screen.findByText("Retry");

		await fillField("Full name", "Amara Obi-Reid");

		expect(screen.queryAllByText("Retry")).toHaveLength(0);
	});

	it("adds an accreditation under a suggested name", async () => {
		await openEditor("holder");
		await pressButton("Add an accreditation");

		await fillField("Name", "CONFINED");
		await pressButton("Use the name Confined spaces");
		await pressButton("Save");

		expect(
			await screen.findByRole("button", { name: /Confined spaces.*No expiry/ }),
		).toBeOnTheScreen();
	});

	it("issues a new card from a revoked one's details", async () => {
		await openEditor("farid");

		await pressButton("Issue new card");
		await pressButton("Issue card");

		// In this order, because the closing form has a Role button too.
		expect(await screen.findByRole("button", { name: "Suspend" })).toBeOnTheScreen();
		expect(await screen.findByRole("button", { name: "Role, Plant operator" })).toBeOnTheScreen();
	});

	it("explains why the last admin cannot step down", async () => {
		await openEditor("admin");

		await pressButton(/^Access/);
		await fireEvent.press(screen.getByRole("radio", { name: /^Holder/ }));
		await pressButton("Change access");

		expect(await screen.findByText("Make someone else an administrator first.")).toBeOnTheScreen();
	});
});
