import { utf8 } from "@scure/base";
import { AxiosError } from "axios";
import { createFakeNetwork } from "../../dev/fakes/deviceState";
import { getProblem, isServerUnreachable } from "./problem";
import { createTransport } from "./transport";

function createTestTransport() {
	const listener = { onReachabilityChange: jest.fn(), onServerTime: jest.fn() };
	const network = createFakeNetwork();
	return { sendRequest: createTransport(listener, network), network, ...listener };
}

function rejectOnAbort({ signal }) {
	return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

function createFailingAdapter(response) {
	return (config) =>
		Promise.reject(new AxiosError("Failed", undefined, config, undefined, response));
}

afterEach(() => jest.useRealTimers());

it("fails a request that has no response after 10 s", async () => {
	jest.useFakeTimers();
	const { sendRequest } = createTestTransport();
	const onError = jest.fn();
	sendRequest({ adapter: rejectOnAbort }).catch(onError);

	await jest.advanceTimersByTimeAsync(9_999);
	expect(onError).not.toHaveBeenCalled();

	await jest.advanceTimersByTimeAsync(1);
	expect(isServerUnreachable(onError.mock.calls[0][0])).toBe(true);
});

it("does not report reachability for a request that the caller cancelled", async () => {
	const { sendRequest, onReachabilityChange } = createTestTransport();
	const controller = new AbortController();
	const request = sendRequest({ adapter: rejectOnAbort, signal: controller.signal });

	controller.abort();

	await expect(request).rejects.toMatchObject({ code: AxiosError.ERR_CANCELED });
	expect(onReachabilityChange).not.toHaveBeenCalled();
});

it.each([
	[404, true],
	[503, false],
])("reports a %i response as isReachable %s", async (status, expectedIsReachable) => {
	const { sendRequest, onReachabilityChange } = createTestTransport();

	await sendRequest({ adapter: createFailingAdapter({ status }) }).catch(() => {});

	expect(onReachabilityChange).toHaveBeenCalledWith(expectedIsReachable);
});

it("reports the server as unreachable after a disconnection during the request", async () => {
	const { sendRequest, network, onReachabilityChange } = createTestTransport();
	const request = sendRequest({ adapter: async () => ({ data: {} }) });

	network.setConnected(false);
	await request;

	expect(onReachabilityChange).toHaveBeenCalledWith(false);
});

it("reports a response's serverTime", async () => {
	const { sendRequest, onServerTime } = createTestTransport();

	await sendRequest({ adapter: async () => ({ data: { serverTime: "1970-01-01T00:00:05Z" } }) });

	expect(onServerTime).toHaveBeenCalledWith(5000);
});

it("decodes the problem details of a failed download", async () => {
	const { sendRequest } = createTestTransport();
	const adapter = createFailingAdapter({
		status: 401,
		headers: { "content-type": "application/problem+json" },
		data: utf8.decode('{"code":"unauthenticated"}').buffer,
	});

	const error = await sendRequest({ adapter, responseType: "blob" }).catch((reason) => reason);

	expect(getProblem(error)).toEqual({ code: "unauthenticated" });
});

it("ignores the serverTime of a response that waited while the app was suspended", async () => {
	jest.useFakeTimers();
	const { sendRequest, onServerTime } = createTestTransport();

	await sendRequest({
		async adapter() {
			jest.setSystemTime(Date.now() + 3_600_000);
			return { data: { serverTime: "1970-01-01T00:00:05Z" } };
		},
	});

	expect(onServerTime).not.toHaveBeenCalled();
});
