import { listAuditEntries, removePerson } from "@/api/generated";
import { createSignedInClient } from "../dev/testing/testApi";
import { executeSql } from "./support/database";
import { expect, SMALL_VIEWPORT, test } from "./support/fixtures";
import {
	changeHolderStatus,
	getQrCode,
	LONGEST_NAME,
	listCardFiles,
	openLiveCard,
	verifyToken,
} from "./support/holder";
import { decodeQrCode, readQrCode, setAirplaneMode } from "./support/phone";

test.describe("real-time status", () => {
	test("acceptance check 5: a suspension replaces the badge and the QR within 2 s", async ({
		organisation,
		openPhone,
	}) => {
		const page = await openLiveCard(openPhone, organisation);

		const client = await changeHolderStatus(organisation, "suspended");

		await expect(page.getByText("Suspended", { exact: true })).toBeVisible({ timeout: 2000 });
		expect(decodeQrCode(await page.screenshot())).toBeNull();
		const query = { action: "card.suspend", personId: organisation.people.holder.membershipId };
		expect((await listAuditEntries({ client, query })).data.items).toHaveLength(1);
	});

	test("a reinstated card shows a code that verifies", async ({ organisation, openPhone }) => {
		const page = await openLiveCard(openPhone, organisation);
		await changeHolderStatus(organisation, "suspended");
		await expect(page.getByText("This card is suspended")).toBeVisible();

		await changeHolderStatus(organisation, "active");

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
		await changeHolderStatus(organisation, "suspended");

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
