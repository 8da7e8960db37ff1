import { screen } from "@testing-library/react-native";
import { renderSignedInApp } from "@/test/renderApp";
import { createSeededOrganisation } from "../../dev/testing/testApi";

const ALL_TABS = ["Card", "Scan", "Approvals", "People", "Log", "Settings"];

it.each([
	["holder", ["Card", "Settings"]],
	["verifier", ["Card", "Scan", "Settings"]],
	["admin", ALL_TABS],
])("shows the tabs of appRole %s", async (appRole, expectedTabs) => {
	const { people } = await createSeededOrganisation();

	await renderSignedInApp(people[appRole].email);

	await screen.findByText("Settings");
	expect(ALL_TABS.filter((title) => screen.queryByText(title))).toEqual(expectedTabs);
});
