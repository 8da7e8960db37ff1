import { createApiClient } from "@/api/client";
import { listAuditEntries, removePerson } from "@/api/generated/sdk.gen";
import { createSignedInStores, createTestServices } from "@/test/renderApp";
import { createSeededOrganisation, createSignedInClient } from "../../dev/testing/testApi";
import { createScanQueue } from "./scanQueue";

/** A signed-in verifier with `scanCount` queued scans. */
async function createQueuedScans(scanCount = 1) {
	const { id, people } = await createSeededOrganisation();
	const services = createTestServices();
	const stores = await createSignedInStores(services, people.verifier.email);
	const adminClient = await createSignedInClient(people.admin.email);

	function addScan(scanQueue = stores.scanQueue, organisationId = id) {
		return scanQueue.add(organisationId, {
			scanId: services.random.createUuid(),
			token: "scanned text",
			scannedAt: new Date().toISOString(),
			result: "invalid",
			reason: "unknown",
		});
	}
	for (let count = 0; count < scanCount; count++) await addScan();

	return {
		...stores,
		people,
		services,
		adminClient,
		addScan,
		async listQueueFiles() {
			return (await services.files.listNames()).filter((name) => name.startsWith("scanQueue."));
		},
		async listLoggedScans() {
			const query = { action: "verify.scan_offline", limit: 200 };
			return (await listAuditEntries({ client: adminClient, query })).data.items;
		},
		/** The queue of a restarted app, whose requests go to `sendRequest`. */
		createQueue: (sendRequest) =>
			createScanQueue(services, createApiClient("", sendRequest), stores.session.store),
	};
}

it("uploads more scans than one request holds, and then removes their files", async () => {
	const { scanQueue, listLoggedScans, listQueueFiles } = await createQueuedScans(101);

	expect(await scanQueue.upload()).toBe(0);

	expect(await listLoggedScans()).toHaveLength(101);
	expect(await listQueueFiles()).toEqual([]);
});

it("stores 100 scans in each file", async () => {
	const { listQueueFiles } = await createQueuedScans(101);

	expect(await listQueueFiles()).toHaveLength(2);
});

it("encrypts the queued scans", async () => {
	const { services, listQueueFiles } = await createQueuedScans();

	const [name] = await listQueueFiles();

	expect(Buffer.from(await services.files.read(name)).includes("scanned text")).toBe(false);
});

it("counts the scans of an earlier run while the upload fails", async () => {
	const { createQueue } = await createQueuedScans(2);

	const restartedQueue = createQueue(() => Promise.reject(new Error("No connection")));

	expect(await restartedQueue.upload()).toBe(2);
});

it("keeps a scan that is added during an upload", async () => {
	const { createQueue, addScan } = await createQueuedScans();
	const scanQueue = createQueue(async () => {
		await addScan(scanQueue);
		return { data: { rejectedIndexes: [] } };
	});

	expect(await scanQueue.upload()).toBe(1);
});

it.each(["expire", "signOut"])("uploads at the next sign-in after session.%s()", async (method) => {
	const { session, services, people, listLoggedScans } = await createQueuedScans();
	await session[method]();

	await (await createSignedInStores(services, people.verifier.email)).scanQueue.upload();

	expect(await listLoggedScans()).toHaveLength(1);
});

it("does not upload one user's scans in another user's session", async () => {
	const { session, services, people, listLoggedScans, listQueueFiles } = await createQueuedScans();
	await session.signOut();

	await (await createSignedInStores(services, people.admin.email)).scanQueue.upload();

	expect(await listLoggedScans()).toEqual([]);
	expect(await listQueueFiles()).toHaveLength(1);
});

it("uploads a removed verifier's scans, flagged", async () => {
	const { session, scanQueue, people, adminClient, listLoggedScans } = await createQueuedScans();
	const path = { id: people.verifier.membershipId };
	await removePerson({ client: adminClient, path, body: { reason: "Left" } });
	await session.reloadAccount();

	await scanQueue.upload();

	expect(await listLoggedScans()).toMatchObject([{ isFlagged: true }]);
});

it("discards the scans of a membership that no longer exists, and uploads the rest", async () => {
	const { scanQueue, services, addScan, listLoggedScans } = await createQueuedScans(0);
	await addScan(scanQueue, services.random.createUuid());
	await addScan();

	expect(await scanQueue.upload()).toBe(0);
	expect(await listLoggedScans()).toHaveLength(1);
});
