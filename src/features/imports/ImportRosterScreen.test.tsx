import { utf8 } from "@scure/base";
import { screen, waitFor } from "@testing-library/react-native";
import { listInvitations } from "@/api/generated/sdk.gen";
import { renderSignedInApp } from "@/test/renderApp";
import { openTab, pressButton } from "@/test/userActions";
import { createSeededOrganisation, createSignedInClient } from "../../../dev/testing/testApi";

const HEADER = "email,full_name,employment_type,role,site,expires_on";
const NEXT_YEAR = new Date().getFullYear() + 1;

function createLine(email, expiresOn = `${NEXT_YEAR}-03-31`) {
	return `${email},Zoë Müller,employee,Diver,North Depot,${expiresOn}`;
}

async function openImport() {
	const { people } = await createSeededOrganisation("northgate");
	const { services } = await renderSignedInApp(people.admin.email);
	await openTab("People");
	await pressButton("Import a roster");
	return { services, client: await createSignedInClient(people.admin.email) };
}

async function chooseFile(...lines) {
	const { services, client } = await openImport();
	services.documentPicker.document = { name: "roster.csv", bytes: utf8.decode(lines.join("\n")) };
	await pressButton("Choose a file");
	return { client };
}

async function confirmImport() {
	await pressButton("Import 1 row");
	await pressButton("Import");
	await screen.findByText("Import complete");
}

it("shares the template with its byte order mark", async () => {
	const { services } = await openImport();

	await pressButton("Get the template");

	await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
	expect(Buffer.from(services.sharing.sharedFiles[0].bytes).toString()).toMatch(/^\uFEFFemail,/);
});

it("imports the valid rows and reports those left out", async () => {
	const { client } = await chooseFile(HEADER, createLine("zoe@example.com"), createLine("none"));

	await confirmImport();

	expect(screen.getByText(/1 row with errors was left out/)).toBeOnTheScreen();
	expect((await listInvitations({ client })).data.items).toMatchObject([
		{ email: "zoe@example.com" },
	]);
});

it("applies the day and month order that the admin chooses", async () => {
	const { client } = await chooseFile(HEADER, createLine("zoe@example.com", `01/02/${NEXT_YEAR}`));

	await pressButton(/Month first/);
	await confirmImport();

	expect((await listInvitations({ client })).data.items).toMatchObject([
		{ expiresOn: `${NEXT_YEAR}-01-02` },
	]);
});

it("names the columns that a file lacks", async () => {
	await chooseFile("email,name,type,role", "zoe@example.com,Zoë,employee,Diver");

	expect(await screen.findByText(/Columns: Site, Expiry date/)).toBeOnTheScreen();
});

it("refuses a file over 10 MB without uploading it", async () => {
	const { services } = await openImport();
	services.documentPicker.document = { name: "all.csv", bytes: new Uint8Array(11 * 1024 * 1024) };

	await pressButton("Choose a file");

	expect(await screen.findByText(/all.csv is over 10 MB/)).toBeOnTheScreen();
});
