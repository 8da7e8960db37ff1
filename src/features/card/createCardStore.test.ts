import { utf8 } from "@scure/base";
import { createSignedInStores, createTestServices } from "@/test/renderApp";
import type { SeededOrganisation } from "../../../dev/seed/types";
import { createSeededOrganisation } from "../../../dev/testing/testApi";
import { createCardStore } from "./createCardStore";

const HOUR_MS = 3_600_000;
let organisation: SeededOrganisation;

beforeAll(async () => {
	organisation = await createSeededOrganisation();
});

function waitForPhoto({ store }) {
	return new Promise((resolve) => store.subscribe(({ photo }) => photo && resolve(photo)));
}

async function loadCard(personKey = "holder", serviceOptions = {}) {
	const { email, membershipId } = organisation.people[personKey];
	const services = createTestServices(serviceOptions);
	const stores = await createSignedInStores(services, email);
	const client = stores.api.createClient(organisation.id);
	const fileName = `membership.${membershipId}.card`;

	/** A new store reads the cache after every earlier write, as a cold start does. */
	async function restart() {
		const cardStore = createCardStore({ services, stores, client, membershipId });
		await cardStore.restore();
		return cardStore;
	}
	async function readCache() {
		return (await restart()).store.getState();
	}
	async function isCacheStored() {
		await restart();
		await restart();
		const hasKey = services.keychain.listKeys().includes(`fileKey.${fileName}`);
		return hasKey || (await services.files.read(fileName)) !== null;
	}

	const cardStore = await restart();
	await Promise.all([waitForPhoto(cardStore), cardStore.load()]);
	await restart();
	return { services, stores, cardStore, fileName, readCache, isCacheStored };
}

describe("the offline cache", () => {
	it("restores the card, its photo and its offline token", async () => {
		const { readCache } = await loadCard();

		expect(await readCache()).toMatchObject({
			snapshot: { card: { fullName: "Amara Okafor" }, offlineToken: { token: expect.any(String) } },
			photo: { uri: expect.stringMatching(/^data:image\/jpeg/) },
		});
	});

	it("holds no plain text", async () => {
		const { services, fileName } = await loadCard();

		const bytes = Buffer.from(await services.files.read(fileName));

		expect(bytes.includes(Buffer.from(utf8.decode("Amara")))).toBe(false);
	});

	it("is discarded when its key is gone", async () => {
		const { services, fileName, readCache } = await loadCard();

		await services.keychain.removeItem(`fileKey.${fileName}`);

		expect(await readCache()).toMatchObject({ isRestored: true, snapshot: null });
	});

	it("is discarded when its file is truncated", async () => {
		const { services, fileName, readCache } = await loadCard();

		await services.files.write(fileName, (await services.files.read(fileName)).slice(0, 200));

		expect(await readCache()).toMatchObject({ isRestored: true, snapshot: null });
	});

	it("loses its offline token on a suspension", async () => {
		const { cardStore, readCache } = await loadCard();

		cardStore.applyChange({ version: 99, status: "suspended" });

		expect((await readCache()).snapshot).toMatchObject({
			card: { displayStatus: "suspended" },
			offlineToken: null,
		});
	});

	it.each([
		["a revocation", ({ cardStore }) => cardStore.applyChange({ version: 99, status: "revoked" })],
		["the end of the window", ({ services }) => services.clock.advance(72 * HOUR_MS)],
		["a sign-out", ({ stores }) => stores.session.signOut()],
		[
			"the removal of the passcode",
			({ services }) => Object.assign(services.localAuthentication, { isPasscodeSet: false }),
		],
		[
			"a sign-out that an event follows",
			async ({ stores, cardStore }) => {
				await stores.session.signOut();
				cardStore.applyChange({ version: 99, status: "suspended" });
			},
		],
	])("is wiped with its key after %s", async (_cause, act) => {
		const context = await loadCard();

		await act(context);

		expect(await context.isCacheStored()).toBe(false);
	});

	it("is never written on a device without a passcode", async () => {
		const { services, fileName } = await loadCard("holder", { isPasscodeSet: false });

		expect(await services.files.read(fileName)).toBeNull();
	});
});

describe("the card store", () => {
	it("keeps a suspension when a response has a lower version", async () => {
		const { cardStore } = await loadCard();
		cardStore.applyChange({ version: 99, status: "suspended" });

		await cardStore.load();

		expect(cardStore.store.getState().snapshot.card.displayStatus).toBe("suspended");
	});

	it("disables the card when the clock is set back", async () => {
		const { services, readCache } = await loadCard();

		services.clock.setWallTimeMs(Date.now() - HOUR_MS);

		expect((await readCache()).isClockSetBack).toBe(true);
	});

	it("enables the card again once the server answers", async () => {
		const { services, cardStore } = await loadCard();
		services.clock.setWallTimeMs(Date.now() - HOUR_MS);
		cardStore.applyTime();

		await cardStore.load();
		cardStore.applyTime();

		expect(cardStore.store.getState().isClockSetBack).toBe(false);
	});
});
