import { addAccreditation } from "@/api/generated/sdk.gen";
import { createSignedInClient, fetchCardToken } from "../dev/testing/testApi";
import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import { getDeviceState, openTab, pressButton, readQrCode, scanCode } from "./support/phone";
import {
	expectVerdict,
	getResultSheet,
	listLoggedScans,
	openScanTab,
	selectSite,
} from "./support/scan";

test("acceptance check 3: an active card's QR is Valid, with its name and photo", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);
	const holder = await openPhone({ email: people.holder.email });

	await scanCode(verifier, await readQrCode(holder));

	await expectVerdict(verifier, "Valid");
	await expect(getResultSheet(verifier).getByText("Amara Okafor")).toBeVisible();
	const [{ jpeg }] = await executeSql("select jpeg from photos where membership_id = $1", [
		people.holder.membershipId,
	]);
	await expect(
		getResultSheet(verifier).getByLabel("Photo of Amara Okafor").locator("img"),
	).toHaveAttribute("src", `data:image/jpeg;base64,${jpeg.toString("base64")}`);
});

test("acceptance check 4: a QR captured 2 minutes earlier is Invalid, token expired", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);
	// The server's clock cannot be advanced, so the card is given a token signed 2 minutes ago.
	const token = await fetchCardToken(people.holder.cardId, "old");
	const holder = await openPhone({
		email: people.holder.email,
		beforeLoad: (page) =>
			page.route("**/card/qr", async (route) => {
				const response = await route.fetch();
				await route.fulfill({ response, json: { ...(await response.json()), token } });
			}),
	});
	await expect(holder.getByLabel("Live QR code")).toBeVisible();

	await scanCode(verifier, await readQrCode(holder));

	await expectVerdict(verifier, "Invalid");
	await expect(getResultSheet(verifier).getByText("Token expired")).toBeVisible();
});

test("acceptance check 11: a denied camera shows an explanation and a settings button", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({
		email: people.verifier.email,
		device: { cameraPermission: "undetermined", cameraPromptAnswer: "denied" },
	});

	await openTab(verifier, "Scan");

	await expect(verifier.getByText("Crewmark needs the camera")).toBeVisible();
	await pressButton(verifier, "Open settings");
	expect(await getDeviceState(verifier)).toMatchObject({ openSettingsCount: 1, isScanning: false });
});

test("the amber result at East Yard turns green once an admin adds the accreditation", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);
	await selectSite(verifier, "East Yard");
	await scanCode(verifier, await fetchCardToken(people.holder.cardId));
	await expectVerdict(verifier, "Valid card, not cleared for East Yard");
	await expect(getResultSheet(verifier).getByText("Confined spaces")).toBeVisible();

	await addAccreditation({
		client: await createSignedInClient(people.admin.email),
		path: { id: people.holder.membershipId },
		body: { name: "confined  Spaces" },
	});
	// The choice of site outlives a restart.
	await verifier.reload();
	await openScanTab(verifier);
	await scanCode(verifier, await fetchCardToken(people.holder.cardId));

	await expectVerdict(verifier, "Valid");
	await expect(verifier.getByText("assigned to North Depot, not East Yard")).toBeVisible();
});

test("one code reported 30 times gives one result and one audit entry", async ({
	organisation: { id, people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);
	const token = await fetchCardToken(people.holder.cardId);

	for (let count = 0; count < 30; count++) await scanCode(verifier, token);

	await expectVerdict(verifier, "Valid");
	expect((await getDeviceState(verifier)).hapticEffects).toEqual(["success"]);
	expect(await listLoggedScans(id)).toHaveLength(1);
});

test("the next person's card replaces a Valid without a tap", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);
	await scanCode(verifier, await fetchCardToken(people.holder.cardId));
	await expectVerdict(verifier, "Valid");

	await scanCode(verifier, await fetchCardToken(people.keiko.cardId));

	await expect(getResultSheet(verifier).getByText("Keiko Tanaka")).toBeVisible();
});

test("screen capture is blocked on Scan", async ({ organisation: { people }, openPhone }) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openTab(verifier, "Settings");
	await expect.poll(() => getDeviceState(verifier)).toMatchObject({ isCaptureBlocked: false });

	await openScanTab(verifier);

	expect(await getDeviceState(verifier)).toMatchObject({ isCaptureBlocked: true });
});
