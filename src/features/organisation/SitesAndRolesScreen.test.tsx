import { fireEvent, screen } from "@testing-library/react-native";
import { renderSignedInApp } from "@/test/renderApp";
import { findListRow, openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation } from "../../../dev/testing/testApi";

beforeEach(async () => {
	const { people } = await createSeededOrganisation();
	await renderSignedInApp(people.admin.email);
	await openTab("Settings");
	await pressButton("Sites and roles");
});

it("shows a duplicate name's error under the field", async () => {
	await pressButton("Add a site");
	await fireEvent.changeText(await screen.findByLabelText("Name"), "east yard");

	await pressButton("Add");

	expect(await screen.findByText(/This name is already in use/)).toBeOnTheScreen();
});

it("suggests the matching accreditations that the site does not require yet", async () => {
	await fireEvent.press(await findListRow(/East Yard/));
	await pressButton("Add a requirement");

	await fireEvent.changeText(await screen.findByLabelText("Accreditation"), "É");

	expect(await screen.findByRole("button", { name: "Working at height" })).toBeOnTheScreen();
	expect(screen.queryAllByRole("button", { name: "First aid at work" })).toHaveLength(0);
	expect(screen.queryAllByRole("button", { name: "Confined spaces" })).toHaveLength(0);
});
