import { AxiosError } from "axios";
import { createApiClient } from "@/api/client";
import { createConnectionStore } from "@/stores/connectionStore";
import { createServerClock } from "@/stores/serverClock";
import { vectors } from "@/test/qrTokenVectors";
import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { createScanChecker } from "./createScanChecker";

const { organisationId, publicKeys } = vectors;
const issuedAtMs = vectors.payloads.live.issuedAt * 1000;
const scan = { scanId: "scan-1", token: vectors.tokens.live, site: { id: "site-1" } };
const LOCAL_VALID = { verdict: "valid", card: null };

function createHttpError(status, code?) {
	return new AxiosError("Request failed", undefined, undefined, {}, { status, data: { code } });
}

/** Starts a check on a verifier that synchronised at issuedAt. `request` settles POST /verify. */
async function startCheck({ isServerReachable = true, changeClock = (_clock) => {} } = {}) {
	const services = createFakeServices();
	const serverClock = createServerClock(services);
	serverClock.synchronise(issuedAtMs);
	changeClock(services.clock);

	const request = {};
	const response = new Promise((resolve, reject) => Object.assign(request, { resolve, reject }));
	const connection = createConnectionStore(isServerReachable);
	const scanQueue = { add: jest.fn(async () => {}) };
	const checkScan = createScanChecker({
		client: createApiClient("http://localhost", () => response),
		connection,
		scanQueue,
		serverClock,
		organisationId,
		readSnapshot: async () => ({
			organisationId,
			publicKeys,
			offlineHours: 1,
			revocationList: [],
			synchronisedAtMs: issuedAtMs,
		}),
		onQueueFailure: jest.fn(),
	});
	const results = [];
	const completion = checkScan(scan, (result) => results.push(result));
	await jest.advanceTimersByTimeAsync(0);

	return {
		connection,
		scanQueue,
		results,
		answer(verification) {
			const checkedAt = "2026-06-30T08:00:00Z";
			request.resolve({ data: { checkedAt, missingAccreditations: [], ...verification } });
			return completion;
		},
		fail(error) {
			request.reject(error);
			return completion;
		},
	};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("reports only the server's answer when it arrives within 2 s", async () => {
	const { answer, results, scanQueue } = await startCheck();
	await jest.advanceTimersByTimeAsync(1999);

	await answer({ card: { fullName: "Zoë" } });
	await jest.runAllTimersAsync();

	expect(results).toMatchObject([{ verdict: "valid", card: { fullName: "Zoë" } }]);
	expect(scanQueue.add).not.toHaveBeenCalled();
});

it("reports a local result after 2 s when the server never answers", async () => {
	const { results, connection } = await startCheck();

	await jest.advanceTimersByTimeAsync(2000);

	expect(results).toMatchObject([LOCAL_VALID]);
	expect(connection.getState().isServerReachable).toBe(false);
});

it("reports a local result at once while the server is unreachable", async () => {
	const { results } = await startCheck({ isServerReachable: false });

	expect(results).toMatchObject([LOCAL_VALID]);
});

it.each([
	["no connection", new AxiosError("Network Error", AxiosError.ERR_NETWORK)],
	["a 503", createHttpError(503)],
])("reports a local result on %s", async (_description, error) => {
	const { fail, results } = await startCheck();

	await fail(error);

	expect(results).toMatchObject([LOCAL_VALID]);
});

it.each([
	[403, "forbidden", "refused"],
	[422, "scan_site_unknown", "site_unknown"],
])("does not check locally on a %d", async (status, code, reason) => {
	const { fail, results } = await startCheck();

	await fail(createHttpError(status, code));

	expect(results).toEqual([{ verdict: "unverifiable", reason }]);
});

it("reports the server's late answer after the local result", async () => {
	const { answer, results } = await startCheck({ isServerReachable: false });

	await answer({ card: null, reason: "revoked" });

	expect(results).toMatchObject([LOCAL_VALID, { verdict: "invalid", reason: "revoked" }]);
});

it("queues a local result once, with server time, when the request then times out", async () => {
	const { fail, scanQueue } = await startCheck();
	await jest.advanceTimersByTimeAsync(10_000);

	await fail(new AxiosError("No response", AxiosError.ETIMEDOUT));

	const { scanId, token } = scan;
	const scannedAt = "2026-06-30T08:00:02.000Z";
	expect(scanQueue.add.mock.calls).toEqual([
		[organisationId, { scanId, token, scannedAt, result: "valid", siteId: "site-1" }],
	]);
});

it.each([
	["snapshot_expired", (clock) => clock.advance(3_600_000)],
	["clock_set_back", (clock) => clock.setWallTimeMs(clock.getWallTimeMs() - 180_000)],
])("reports %s as unverifiable, and queues nothing", async (reason, changeClock) => {
	const { results, scanQueue } = await startCheck({ isServerReachable: false, changeClock });

	expect(results).toEqual([{ verdict: "unverifiable", reason }]);
	expect(scanQueue.add).not.toHaveBeenCalled();
});
