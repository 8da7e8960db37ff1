import { expect, test } from "./support/fixtures";
import { leaveAppFor, openLiveCard } from "./support/holder";
import { getDeviceState, openTab, pressButton } from "./support/phone";
import { MINUTE_MS } from "./support/time";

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
