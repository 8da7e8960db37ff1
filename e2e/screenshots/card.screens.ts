import { once } from "node:events";
import { executeSql } from "../support/database";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { leaveAppFor, shiftDeviceClock, waitForLiveCard } from "../support/holder";
import { pressButton, setAirplaneMode } from "../support/phone";
import { HOUR_MS } from "../support/time";
import { captureScreen } from "./captureScreen";

const LONG_NAME =
	"Maria del Carmen Alexandrina Featherstonehaugh-Montgomery de la Santísima Trinidad Okafor-Whittakers";

async function captureDetails(page, name, title = /Card details/) {
	await pressButton(page, title);
	await captureScreen(page, name);
}

test("card: live, offline and hidden", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.holder.email });
	await waitForLiveCard(page);
	await captureScreen(page, "card-active");
	await captureDetails(page, "card-details");
	await pressButton(page, "Back");
	await setAirplaneMode(page, true);
	await captureScreen(page, "card-offline");
	await shiftDeviceClock(page, -HOUR_MS);
	await expect(page.getByText(/clock was set back/)).toBeVisible();
	await captureScreen(page, "card-hidden");
});

for (const [state, personKey, text] of [
	["suspended", "chloe", "This card is suspended"],
	["revoked", "farid", "This card is revoked"],
	["expired", "eilidh", "This card has expired"],
	["expiring", "liam", "Your card expires in"],
	["missing-requirement", "freya", "missing for your site"],
	["not-issued", "gareth", "No card issued yet"],
]) {
	test(`card: ${state}`, async ({ organisation, openPhone }) => {
		const page = await openPhone({ email: organisation.people[personKey].email });
		await expect(page.getByText(text)).toBeVisible();
		await captureScreen(page, `card-${state}`);
		if (["chloe", "freya"].includes(personKey)) await captureDetails(page, `card-details-${state}`);
	});
}

test("card: loading and error", async ({ organisation, openPhone }) => {
	const controller = new AbortController();
	const release = once(controller.signal, "abort");
	const page = await openPhone({
		email: organisation.people.holder.email,
		beforeLoad: (page) =>
			page.route(`${process.env.TEST_API_URL}/card`, async (route) => {
				await release;
				await route.fulfill({ status: 500, json: { code: "internal_error" } });
			}),
	});
	await expect(page.getByRole("img", { name: "Loading" })).toBeVisible();
	await captureScreen(page, "card-loading");
	controller.abort();
	await expect(page.getByText("Couldn’t load your card")).toBeVisible();
	await captureScreen(page, "card-error");
});

test("card: small phone", async ({ organisation, openPhone }) => {
	const page = await openPhone({
		email: organisation.people.holder.email,
		viewport: SMALL_VIEWPORT,
	});
	await waitForLiveCard(page);
	await captureScreen(page, "card-small");
	await setAirplaneMode(page, true);
	await captureScreen(page, "card-small-offline");
});

test("card: French, the longest name and 30 accreditations", async ({
	organisation,
	openPhone,
}) => {
	const { email, membershipId, cardId } = organisation.people.holder;
	await executeSql("update memberships set full_name = $1 where id = $2", [
		LONG_NAME,
		membershipId,
	]);
	await executeSql(
		`insert into accreditations (org_id, identity_id, name, issuer, number, expires_on)
		select $1, $2, 'Conduite d’engins de chantier, catégorie ' || n, 'Centre de formation',
			'R482-' || n, current_date + n * 9 - 12
		from generate_series(1, 27) as n`,
		[organisation.id, cardId],
	);
	const page = await openPhone({ email, locale: "fr-FR", viewport: SMALL_VIEWPORT });
	await expect(page.getByRole("img", { name: "Code QR en direct" })).toBeVisible();
	await captureScreen(page, "card-long-fr");
	await captureDetails(page, "card-details-long-fr", /Détails de la carte/);
});

test("card: no passcode, and the lock", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.holder.email });
	await waitForLiveCard(page);
	await page.evaluate(() => window.crewmarkPreview.setPasscodeSet(false));
	const reload = page.waitForResponse("**/card");
	await leaveAppFor(page, 1000);
	await reload;
	await waitForLiveCard(page);
	await setAirplaneMode(page, true);
	await shiftDeviceClock(page, 60_000);
	await expect(page.getByText("Connect to get your code")).toBeVisible();
	await captureScreen(page, "card-no-passcode");

	await page.evaluate(() => {
		window.crewmarkPreview.setPasscodeSet(true);
		window.crewmarkPreview.setUnlockSuccessful(false);
	});
	await leaveAppFor(page, HOUR_MS);
	await captureScreen(page, "lock");
	await page.evaluate(() => window.crewmarkPreview.setPasscodeSet(false));
	await pressButton(page, "Unlock");
	await captureScreen(page, "lock-no-passcode");
});
