import { openEventSocket } from "./eventSocket";

const originalWebSocket = globalThis.WebSocket;
let sockets = [];

beforeEach(() => {
	jest.useFakeTimers();
	jest.spyOn(Math, "random").mockReturnValue(1);
	sockets = [];
	globalThis.WebSocket = jest.fn((url) => {
		const socket = { url, send: jest.fn(), close: jest.fn() };
		sockets.push(socket);
		return socket;
	});
});

afterEach(() => {
	globalThis.WebSocket = originalWebSocket;
	jest.mocked(Math.random).mockRestore();
	jest.useRealTimers();
});

async function openSocket() {
	const options = {
		apiUrl: "https://api.example",
		getAccessToken: jest.fn(async () => "accessToken"),
		onEvent: jest.fn(),
		onDisconnect: jest.fn(),
	};
	const closeSocket = openEventSocket(options);
	await jest.advanceTimersByTimeAsync(0);
	return { ...options, closeSocket };
}

function receiveEvent(event) {
	sockets.at(-1).onmessage({ data: JSON.stringify(event) });
}

async function measureReconnectDelayMs(code = 1006) {
	const startMs = Date.now();
	sockets.at(-1).onclose({ code });
	await jest.advanceTimersToNextTimerAsync();
	return Date.now() - startMs;
}

describe("openEventSocket", () => {
	it("sends the access token in the first message and not in the URL", async () => {
		await openSocket();

		sockets[0].onopen();

		expect(sockets[0].url).toBe("wss://api.example/events");
		expect(sockets[0].send).toHaveBeenCalledWith(
			'{"type":"authenticate","accessToken":"accessToken"}',
		);
	});

	it("doubles the reconnection delay up to 30 s", async () => {
		await openSocket();

		const delaysMs = [];
		while (delaysMs.length < 7) delaysMs.push(await measureReconnectDelayMs());

		expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
	});

	it("resets the delay once the server answers", async () => {
		await openSocket();
		await measureReconnectDelayMs();

		receiveEvent({ type: "ready" });

		expect(await measureReconnectDelayMs()).toBe(1000);
	});

	it("disconnects after 45 s without a heartbeat", async () => {
		const { onDisconnect } = await openSocket();
		receiveEvent({ type: "ready" });

		await jest.advanceTimersByTimeAsync(45_000);

		expect(onDisconnect).toHaveBeenCalledTimes(1);
	});

	it("asks for a newer access token after 4401", async () => {
		const { getAccessToken } = await openSocket();

		await measureReconnectDelayMs(4401);

		expect(getAccessToken).toHaveBeenLastCalledWith("accessToken");
	});

	it("reports 4403 as membership.changed", async () => {
		const { onEvent } = await openSocket();

		sockets[0].onclose({ code: 4403 });

		expect(onEvent).toHaveBeenCalledWith({ type: "membership.changed" });
	});

	it("ignores an unknown event", async () => {
		const { onEvent } = await openSocket();

		receiveEvent({ type: "future.event" });

		expect(onEvent).not.toHaveBeenCalled();
	});

	it("stops reconnecting once closed", async () => {
		const { closeSocket } = await openSocket();
		sockets[0].onclose({ code: 1006 });

		closeSocket();
		await jest.advanceTimersByTimeAsync(60_000);

		expect(sockets).toHaveLength(1);
	});
});
