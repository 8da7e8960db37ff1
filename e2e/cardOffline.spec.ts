import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import {
	getQrCode,
	listCardFiles,
	openLiveCard,
	restartOffline,
	shiftDeviceClock,
	verifyToken,
} from "./support/holder";
import { decodeQrCode, readQrCode, setAirplaneMode } from "./support/phone";
import { HOUR_MS, MINUTE_MS } from "./support/time";

test("acceptance check 8: an offline cold start shows the banner and an offline QR", async ({
	organisation,
	openPhone,
}) => {
	const page = await openLiveCard(openPhone, organisation);

	await restartOffline(page);

	await expect(page.getByText(/^Offline – verified as of .*\d\d:\d\d$/)).toBeVisible();
	await expect(page.getByText(/^Offline code/)).toBeVisible();
	expect(await verifyToken(organisation, await readQrCode(page))).toBe("valid");
});

test("acceptance check 9: the card is hidden 61 minutes into a one-hour window", async ({
	organisation,
	openPhone,
}) => {
	await executeSql("update organisations set offline_hours = 1 where id = $1", [organisation.id]);
	const page = await openLiveCard(openPhone, organisation);
	await setAirplaneMode(page, true);
	await shiftDeviceClock(page, 61 * MINUTE_MS);

	await page.reload();

	await expect(page.getByText("Connect to refresh your card")).toBeVisible();
	await expect(page.getByText("Amara Okafor")).toBeHidden();
	expect(decodeQrCode(await page.screenshot())).toBeNull();
});

test("the window's end wipes the card while it is open", async ({ organisation, openPhone }) => {
	const page = await openLiveCard(openPhone, organisation);
	await setAirplaneMode(page, true);

	await shiftDeviceClock(page, 72 * HOUR_MS);

	await expect(page.getByText("Connect to refresh your card")).toBeVisible();
	await expect.poll(() => listCardFiles(page)).toEqual([]);
});

test("the cached card appears while the server never answers", async ({
	organisation,
	openPhone,
}) => {
	const page = await openLiveCard(openPhone, organisation);
	await page.route(`${process.env.TEST_API_URL}/**`, () => {});

	await page.reload();

	await expect(getQrCode(page, "Offline")).toBeVisible();
});

test("the live code returns with the connection", async ({ organisation, openPhone }) => {
	const page = await openLiveCard(openPhone, organisation);
	await restartOffline(page);
	await expect(getQrCode(page, "Offline")).toBeVisible();

	await setAirplaneMode(page, false);

	await expect(getQrCode(page, "Live")).toBeVisible();
});

for (const offsetMinutes of [5, -5]) {
	test(`a clock that is off by ${offsetMinutes} minutes gives valid codes`, async ({
		organisation,
		openPhone,
	}) => {
		const beforeLoad = (page) => shiftDeviceClock(page, offsetMinutes * MINUTE_MS);
		const page = await openLiveCard(openPhone, organisation, { beforeLoad });
		expect(await verifyToken(organisation, await readQrCode(page))).toBe("valid");

		await restartOffline(page);

		expect(await verifyToken(organisation, await readQrCode(page))).toBe("valid");
	});
}

test("a clock that is set back hides the card", async ({ organisation, openPhone }) => {
	const page = await openLiveCard(openPhone, organisation);
	await setAirplaneMode(page, true);

	await shiftDeviceClock(page, -10 * MINUTE_MS);

	await expect(page.getByText(/clock was set back/)).toBeVisible();
});

test("a Berlin card is active at 23:59 and expired at 00:01 offline", async ({
	organisation,
	openPhone,
}) => {
	await executeSql("update organisations set time_zone = 'Europe/Berlin' where id = $1", [
		organisation.id,
	]);
	const [{ midnight }] = await executeSql(
		`update identity_records set expires_on = get_local_date('Europe/Berlin', now()) + 1
			where id = $1 returning get_end_of_date('Europe/Berlin', expires_on) as midnight`,
		[organisation.people.holder.cardId],
	);
	const page = await openLiveCard(openPhone, organisation);
	await setAirplaneMode(page, true);
	await page.clock.setSystemTime(midnight.getTime() - MINUTE_MS);
	await page.reload();
	await expect(getQrCode(page, "Offline")).toBeVisible();

	await page.clock.setSystemTime(midnight.getTime() + MINUTE_MS);

	await expect(page.getByText("This card has expired")).toBeVisible();
});

const corruptions = {
	"its key is gone": ([, keyName]) => localStorage.removeItem(keyName),
	"its file is truncated": ([fileName]) =>
		localStorage.setItem(fileName, localStorage.getItem(fileName).slice(0, 400)),
};
for (const [fault, corruptCache] of Object.entries(corruptions)) {
	test(`the cache is discarded when ${fault}`, async ({ organisation, openPhone }) => {
		const page = await openLiveCard(openPhone, organisation);
		await setAirplaneMode(page, true);
		await page.evaluate(corruptCache, (await listCardFiles(page)).sort());

		await page.reload();

		await expect(page.getByText("Connect to refresh your card")).toBeVisible();
		expect(await listCardFiles(page)).toEqual([]);
	});
}
