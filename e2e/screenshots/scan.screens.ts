import { fetchCardToken } from "../../dev/testing/testApi";
import { executeSql } from "../support/database";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { holdRequests, openTab, pressButton, scanCode, setAirplaneMode } from "../support/phone";
import { expectVerdict, openScanTab, selectSite } from "../support/scan";
import { captureScreen } from "./captureScreen";
import { disableTimeout, REQUEST_TIMEOUT_MS } from "./timeouts";

const LOCAL_FALLBACK_DELAY_MS = 2000;

test("scan, online", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({ email: people.verifier.email });
	await openScanTab(page);
	await pressButton(page, "Choose a site");
	await captureScreen(page, "scan-sites");
	await page.getByRole("radio", { name: "North Depot" }).click();
	await captureScreen(page, "scan-camera");

	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await expect(page.getByLabel("Photo of Amara Okafor")).toBeVisible();
	await captureScreen(page, "scan-valid");

	await scanCode(page, await fetchCardToken(people.keiko.cardId, "old"));
	await expectVerdict(page, "Invalid");
	await captureScreen(page, "scan-invalid");

	await selectSite(page, "East Yard");
	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await expect(page.getByLabel("Photo of Amara Okafor")).toBeVisible();
	await captureScreen(page, "scan-not-cleared");

	await pressButton(page, "Scan next");
	await page.route("**/photo", (route) => route.fulfill({ status: 404 }));
	await scanCode(page, await fetchCardToken(people.hugo.cardId));
	await expect(page.getByText("The photo didn’t load")).toBeVisible();
	await captureScreen(page, "scan-photo-failed");
});

test("scan, offline", async ({ organisation: { people }, openPhone }) => {
	const page = await openPhone({
		email: people.verifier.email,
		beforeLoad: (newPage) => newPage.clock.install(),
	});
	await openScanTab(page);
	await selectSite(page, "North Depot");
	const releaseRequests = await holdRequests(page, "/verify");
	await scanCode(page, await fetchCardToken(people.freya.cardId));
	await expectVerdict(page, "Valid");
	await pressButton(page, "Scan next");
	releaseRequests();
	await expect(page.getByText("is not cleared")).toBeVisible();
	await captureScreen(page, "scan-late-alert");
	await pressButton(page, "Got it");

	await setAirplaneMode(page, true);
	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await expectVerdict(page, "Valid");
	await captureScreen(page, "scan-valid-local");
	await pressButton(page, "Scan next");

	await page.clock.fastForward(73 * 3_600_000);
	await captureScreen(page, "scan-camera-offline");
	await scanCode(page, await fetchCardToken(people.keiko.cardId));
	await expectVerdict(page, "Can’t verify");
	await captureScreen(page, "scan-unverifiable");
});

test("scan, checking and after a camera failure", async ({
	organisation: { people },
	openPhone,
}) => {
	const page = await openPhone({ email: people.verifier.email });
	await openScanTab(page);
	await disableTimeout(page, REQUEST_TIMEOUT_MS);
	await disableTimeout(page, LOCAL_FALLBACK_DELAY_MS);
	await holdRequests(page, "/verify");
	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await expectVerdict(page, "Checking…");
	await captureScreen(page, "scan-checking");

	await page.evaluate(() => window.crewmarkPreview.emitCameraError());
	await captureScreen(page, "scan-camera-failed");
});

test("scan, without the camera", async ({ organisation: { people }, openPhone }) => {
	for (const cameraPromptAnswer of ["undetermined", "denied"] as const) {
		const device = { cameraPermission: "undetermined", cameraPromptAnswer } as const;
		const page = await openPhone({ email: people.verifier.email, device });
		await openTab(page, "Scan");
		await captureScreen(page, `scan-permission-${cameraPromptAnswer}`);
	}
});

test("scan, small and in French", async ({ organisation: { id, people }, openPhone }) => {
	const { membershipId, cardId } = people.keiko;
	const longName = "Maximiliane Wolfeschlegelsteinhausen-Bergerdorff ".repeat(3).slice(0, 100);
	await executeSql("update memberships set full_name = $1 where id = $2", [longName, membershipId]);
	await executeSql(
		`insert into accreditations (org_id, identity_id, name, expires_on)
		select $1, $2, 'Habilitation électrique niveau ' || level, current_date + level * 20 - 30
		from generate_series(1, 29) level`,
		[id, cardId],
	);
	const options = { viewport: SMALL_VIEWPORT, locale: "fr-FR" };
	const page = await openPhone({ email: people.verifier.email, ...options });
	await openTab(page, "Scan");
	await captureScreen(page, "scan-camera-small-fr");

	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await expect(page.getByLabel("Photo de Amara Okafor")).toBeVisible();
	await captureScreen(page, "scan-valid-small-fr");

	await scanCode(page, await fetchCardToken(cardId));
	await expect(page.getByText("Voir les 30")).toBeAttached();
	await captureScreen(page, "scan-valid-long-small-fr");
});
