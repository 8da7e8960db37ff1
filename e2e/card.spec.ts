import { randomUUID } from "node:crypto";
import { changeCardStatus, listAuditEntries, removePerson, verifyScan } from "@/api/generated";
import { createSignedInClient } from "../dev/testing/testApi";
import { executeSql } from "./support/database";
import { expect, SMALL_VIEWPORT, test } from "./support/fixtures";
import {
	getQrCode,
	LONGEST_NAME,
	leaveAppFor,
	restartOffline,
	shiftDeviceClock,
	waitForLiveCard,
} from "./support/holder";
import {
	decodeQrCode,
	getDeviceState,
	openTab,
	pressButton,
	readQrCode,
	setAirplaneMode,
} from "./support/phone";

const MINUTE_MS = 60_000;

async function changeStatus({ people }, status) {
	const client = await createSignedInClient(people.admin.email);
	const path = { id: people.holder.membershipId };
	await changeCardStatus({ client, path, body: { status, reason: "Medical overdue" } });
	return client;
}

async function verifyToken({ people }, token) {
	const client = await createSignedInClient(people.verifier.email);
	return (await verifyScan({ client, body: { scanId: randomUUID(), token } })).data.result;
}

function listCardFiles(page) {
	return page.evaluate(() => Object.keys(localStorage).filter((key) => key.endsWith(".card")));
}

async function openLiveCard(openPhone, { people }, options = {}) {
	const page = await openPhone({ email: people.holder.email, ...options });
	await waitForLiveCard(page);
	return page;
}

test.describe("real-time status", () => {
	test("acceptance check 5: a suspension replaces the badge and the QR within 2 s", async ({
		organisation,
		openPhone,
	}) => {
		const page = await openLiveCard(openPhone, organisation);

		const client = await changeStatus(organisation, "suspended");

		await expect(page.getByText("Suspended", { exact: true })).toBeVisible({ timeout: 2000 });
		expect(decodeQrCode(await page.screenshot())).toBeNull();
		const query = { action: "card.suspend", personId: organisation.people.holder.membershipId };
		expect((await listAuditEntries({ client, query })).data.items).toHaveLength(1);
	});

	test("a reinstated card shows a code that verifies", async ({ organisation, openPhone }) => {
		const page = await openLiveCard(openPhone, organisation);
		await changeStatus(organisation, "suspended");
		await expect(page.getByText("This card is suspended")).toBeVisible();

		await changeStatus(organisation, "active");

		expect(await verifyToken(organisation, await readQrCode(page))).toBe("valid");
	});

	test("without a socket, the 15 s poll brings a suspension", async ({
		organisation,
		openPhone,
	}) => {
		const page = await openLiveCard(openPhone, organisation, {
			async beforeLoad(page) {
				await page.clock.install();
				await page.routeWebSocket("**/events", (socket) => socket.close());
			},
		});
		await changeStatus(organisation, "suspended");

		await page.clock.fastForward(15_000);

		await expect(page.getByText("This card is suspended")).toBeVisible({ timeout: 5000 });
	});

	test("a removal wipes the cache and leaves the card", async ({ organisation, openPhone }) => {
		const page = await openLiveCard(openPhone, organisation);
		const client = await createSignedInClient(organisation.people.admin.email);
		const path = { id: organisation.people.holder.membershipId };

		await removePerson({ client, path, body: { reason: "Contract ended" } });

		await expect(page.getByRole("tab", { name: "Card" })).toBeHidden();
		await expect.poll(() => listCardFiles(page)).toEqual([]);
	});

	test("the live code is replaced after 30 s", async ({ organisation, openPhone }) => {
		const beforeLoad = (page) => page.clock.install();
		const page = await openLiveCard(openPhone, organisation, { beforeLoad });
		const refresh = page.waitForResponse("**/card/qr");

		await page.clock.fastForward(30_000);

		const { token } = await (await refresh).json();
		await expect.poll(() => readQrCode(page)).toBe(token);
	});

	test("acceptance check 7: a card that expired yesterday shows Expired and no QR", async ({
		organisation,
		openPhone,
	}) => {
		const { email, cardId } = organisation.people.holder;
		await executeSql(
			"update identity_records set expires_on = get_local_date('Europe/London', now()) - 1 where id = $1",
			[cardId],
		);

		const page = await openPhone({ email });

		await expect(page.getByText("Expired", { exact: true })).toBeVisible();
		expect(decodeQrCode(await page.screenshot())).toBeNull();
	});
});

test.describe("offline card", () => {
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

		await shiftDeviceClock(page, 72 * 60 * MINUTE_MS);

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
});

test.describe("device protection", () => {
	test("acceptance check 10: capture is blocked before the card renders, and released after", async ({
		organisation,
		openPhone,
	}) => {
		const recordUnprotectedRenders = () => {
			window.unprotectedRenderCount = 0;
			new MutationObserver(() => {
				const isCardShown = document.body.textContent.includes("004 217");
				if (isCardShown && !window.crewmarkPreview.getState().isCaptureBlocked) {
					window.unprotectedRenderCount++;
				}
			}).observe(document, { childList: true, subtree: true });
		};
		const beforeLoad = (page) => page.addInitScript(recordUnprotectedRenders);
		const page = await openLiveCard(openPhone, organisation, { beforeLoad });
		expect(await page.evaluate(() => window.unprotectedRenderCount)).toBe(0);

		await openTab(page, "Settings");

		await expect.poll(async () => (await getDeviceState(page)).isCaptureBlocked).toBe(false);
	});

	test("capture is blocked on Card details", async ({ organisation, openPhone }) => {
		const page = await openLiveCard(openPhone, organisation);

		await pressButton(page, /Card details/);

		await expect(page.getByText("Compliance notes")).toBeVisible();
		expect((await getDeviceState(page)).isCaptureBlocked).toBe(true);
	});

	test("the lock hides an open sheet, which returns after unlocking", async ({
		organisation,
		openPhone,
	}) => {
		const page = await openLiveCard(openPhone, organisation);
		await pressButton(page, /switch organisation/);
		await page.evaluate(() => window.crewmarkPreview.setUnlockSuccessful(false));
		await leaveAppFor(page, 5 * MINUTE_MS);
		await expect(page.getByText("Crewmark is locked")).toBeVisible();
		expect(await page.locator("body").ariaSnapshot()).not.toMatch(/Harbour|Amara/);

		await page.evaluate(() => window.crewmarkPreview.setUnlockSuccessful(true));
		await pressButton(page, "Unlock");

		await expect(page.getByRole("radio", { name: /Harbour Line Rail/ })).toBeInViewport();
	});
});

test.describe("QR rendering", () => {
	test("the dark theme's code decodes from a screenshot", async ({ organisation, openPhone }) => {
		const page = await openLiveCard(openPhone, organisation, { colorScheme: "dark" });

		expect(await verifyToken(organisation, await readQrCode(page))).toBe("valid");
	});

	for (const kind of ["Live", "Offline"]) {
		test(`${kind}: the longest name fits 360 × 640 and decodes from a small blurred capture`, async ({
			organisation,
			openPhone,
		}) => {
			await executeSql("update memberships set full_name = $1 where id = $2", [
				LONGEST_NAME,
				organisation.people.holder.membershipId,
			]);
			const options = { viewport: SMALL_VIEWPORT, deviceScaleFactor: 1.25 };
			const page = await openLiveCard(openPhone, organisation, options);
			await setAirplaneMode(page, kind === "Offline");
			await expect(getQrCode(page, kind)).toBeInViewport({ ratio: 1 });

			await getQrCode(page, kind).evaluate(({ style }) => {
				Object.assign(style, { filter: "blur(0.5px)", rotate: "4deg" });
			});

			expect(await verifyToken(organisation, await readQrCode(page))).toBe("valid");
		});
	}
});
