import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderSignedInApp } from "@/test/renderApp";
import { findListRow, openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation } from "../../../dev/testing/testApi";

async function renderLog() {
	const { people } = await createSeededOrganisation();
	const app = await renderSignedInApp(people.admin.email);
	await openTab("Log");
	return app;
}

it("shows an entry's reason in its detail sheet", async () => {
	await renderLog();
	await fireEvent.press(await screen.findByRole("radio", { name: "Cards" }));

	await fireEvent.press(await findListRow(/Revoked · Farid Haddad/));

	expect(await screen.findByText("Contract ended")).toBeOnTheScreen();
});

it("offers to clear a filter that matches nothing", async () => {
	await renderLog();
	await pressButton("Filter the log");
	await fireEvent.press(await screen.findByRole("switch", { name: "Flagged scans only" }));
	await pressButton("Show entries");

	await pressButton("Clear filters");

	expect(await findListRow(/Valid scan · Amara Okafor/)).toBeOnTheScreen();
});

it("exports only the filtered entries", async () => {
	const { services } = await renderLog();
	await fireEvent.press(await screen.findByRole("radio", { name: "Cards" }));

	await pressButton("Export as CSV");

	await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
	const csv = Buffer.from(services.sharing.sharedFiles[0].bytes).toString();
	expect(csv).toContain("card.revoke");
	expect(csv).not.toContain("verify.scan");
});
