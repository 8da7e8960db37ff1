import { removePerson } from "@/api/generated/sdk.gen";
import {
	createSeededOrganisation,
	createSignedInClient,
	fetchCardToken,
} from "../dev/testing/testApi";
import { executeSql } from "./support/database";
import { expect, test } from "./support/fixtures";
import { changeHolderStatus } from "./support/holder";
import {
	holdRequests,
	openTab,
	pressButton,
	readQrCode,
	scanCode,
	setAirplaneMode,
} from "./support/phone";
import {
	expectVerdict,
	getResultSheet,
	listLoggedScans,
	openScanTab,
	selectSite,
} from "./support/scan";
import { MINUTE_MS } from "./support/time";

async function openOfflineVerifier(openPhone, { verifier }, beforeLoad?) {
	const page = await openPhone({ email: verifier.email, beforeLoad });
	await openScanTab(page);
	await setAirplaneMode(page, true);
	return page;
}

async function readOfflineCode(openPhone, { holder }) {
	const page = await openPhone({ email: holder.email });
	await readQrCode(page);
	await setAirplaneMode(page, true);
	await expect(page.getByLabel("Offline QR code")).toBeVisible();
	return readQrCode(page);
}

test("an offline holder's code is labelled when the server checks it", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);

	await scanCode(verifier, await readOfflineCode(openPhone, people));

	await expect(getResultSheet(verifier)).toContainText(/Live check.*Offline credential – status/);
});

test("an offline code captured 2 minutes ago is expired offline", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openOfflineVerifier(openPhone, people, (page) => page.clock.install());
	const capturedCode = await readOfflineCode(openPhone, people);
	await verifier.clock.fastForward(2 * MINUTE_MS);

	await scanCode(verifier, capturedCode);

	await expect(getResultSheet(verifier).getByText("Token expired")).toBeVisible();
});

test("an offline holder's code is Valid and labelled after an offline cold start", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openOfflineVerifier(openPhone, people);
	await selectSite(verifier, "North Depot");
	await verifier.reload();
	await openTab(verifier, "Scan");

	await scanCode(verifier, await readOfflineCode(openPhone, people));

	await expectVerdict(verifier, "Valid");
	await expect(getResultSheet(verifier)).toContainText(
		/Checked on this phone.*Offline credential – status as of \d\d:\d\d.*Amara Okafor.*Photo not checked.*Site requirements not checked.*North Depot.*1 scan waiting/,
	);
});

for (const errorMinutes of [5, -5]) {
	test(`a card is Valid offline on a phone whose clock is off by ${errorMinutes} minutes`, async ({
		organisation: { people },
		openPhone,
	}) => {
		const verifier = await openOfflineVerifier(openPhone, people, (page) =>
			page.clock.install({ time: Date.now() + errorMinutes * MINUTE_MS }),
		);

		await scanCode(verifier, await fetchCardToken(people.holder.cardId));

		await expectVerdict(verifier, "Valid");
	});
}

test("a phone that is offline past the window says Can’t verify", async ({
	organisation: { id, people },
	openPhone,
}) => {
	await executeSql("update organisations set offline_hours = 1 where id = $1", [id]);
	const verifier = await openOfflineVerifier(openPhone, people, (page) => page.clock.install());
	await verifier.clock.fastForward(61 * MINUTE_MS);

	await scanCode(verifier, await fetchCardToken(people.holder.cardId));

	await expectVerdict(verifier, "Can’t verify");
});

test("another organisation's card is unknown offline", async ({ organisation, openPhone }) => {
	const otherOrganisation = await createSeededOrganisation("northgate");
	const verifier = await openOfflineVerifier(openPhone, organisation.people);

	await scanCode(verifier, await fetchCardToken(otherOrganisation.people.ronan.cardId));

	await expect(getResultSheet(verifier).getByText("Unknown code")).toBeVisible();
});

const WITHDRAWALS = {
	removed: async ({ admin, holder }) =>
		removePerson({
			client: await createSignedInClient(admin.email),
			path: { id: holder.membershipId },
			body: { reason: "Left the company" },
		}),
	deleted: ({ holder }) =>
		executeSql("delete from memberships where id = $1", [holder.membershipId]),
};

for (const [name, withdrawPerson] of Object.entries(WITHDRAWALS)) {
	test(`a ${name} person's card is revoked offline`, async ({
		organisation: { people },
		openPhone,
	}) => {
		const token = await fetchCardToken(people.holder.cardId);
		await withdrawPerson(people);
		const verifier = await openOfflineVerifier(openPhone, people);

		await scanCode(verifier, token);

		await expect(getResultSheet(verifier).getByText("Card revoked")).toBeVisible();
	});
}

test("a revoked card that was accepted offline reaches the log flagged, after a restart", async ({
	organisation: { id, people },
	openPhone,
}) => {
	const verifier = await openOfflineVerifier(openPhone, people);
	const token = await fetchCardToken(people.holder.cardId);
	await changeHolderStatus({ people }, "revoked");
	await selectSite(verifier, "North Depot");
	await scanCode(verifier, token);
	await expectVerdict(verifier, "Valid");
	await verifier.reload();
	await openTab(verifier, "Scan");
	await expect(verifier.getByText(/^Offline · .* · 1 scan waiting$/)).toBeVisible();

	await setAirplaneMode(verifier, false);

	await expect(verifier.getByText("1 scan waiting")).toBeHidden();
	expect(await listLoggedScans(id)).toEqual([
		{ action: "verify.scan_offline", result: "valid", is_flagged: true },
	]);
});

test("a server that does not answer gives a local result, and its late Invalid an alert", async ({
	organisation: { people },
	openPhone,
}) => {
	const verifier = await openPhone({ email: people.verifier.email });
	await openScanTab(verifier);
	const token = await fetchCardToken(people.holder.cardId);
	await changeHolderStatus({ people }, "revoked");
	const releaseRequests = await holdRequests(verifier, "/{verify,scans/offline}");
	await scanCode(verifier, token);
	await expect(verifier.getByText("Checked on this phone")).toBeVisible();
	await pressButton(verifier, "Scan next");

	releaseRequests();

	await expect(
		verifier.getByRole("dialog", { name: "Amara Okafor’s card is not valid" }),
	).toContainText("Card revoked");
});
