import type { GetAccessToken } from "./client";
import type { ServerEvent } from "./generated/types.gen";
import { zServerEvent } from "./generated/zod.gen";

const READY_TIMEOUT_MS = 10_000;
/** Two missed heartbeats. Android has no read timeout, so a dead socket looks open. */
const SILENCE_TIMEOUT_MS = 45_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CLOSE_CODES = { unauthenticated: 4401, membershipEnded: 4403 };

interface EventSocketOptions {
	apiUrl: string;
	getAccessToken: GetAccessToken;
	/** Events may have been missed before each `ready`. */
	onEvent(event: ServerEvent): void;
	onDisconnect(): void;
}

/** Exponential, with jitter so that a restarted server is not met by every phone at once. */
function getReconnectDelayMs(failureCount: number): number {
	const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
	return delayMs * (0.5 + Math.random() / 2);
}

/** Returns null for an event that only a newer server knows. */
function parseEvent(data: string): ServerEvent | null {
	return zServerEvent.safeParse(JSON.parse(data)).data ?? null;
}

/** Keeps the WebSocket /events connected until the returned function is called. */
export function openEventSocket(options: EventSocketOptions): () => void {
	let socket: WebSocket | null = null;
	let timer: ReturnType<typeof setTimeout> | undefined;
	let failureCount = 0;
	let rejectedToken: string | undefined;
	let isClosed = false;

	function restartTimer(callback: () => void, delayMs: number): void {
		clearTimeout(timer);
		timer = setTimeout(callback, delayMs);
	}

	function releaseSocket(): void {
		if (!socket) return;
		socket.onmessage = null;
		socket.onclose = null;
		socket.close();
		socket = null;
	}

	function reconnect(): void {
		if (isClosed) return;
		releaseSocket();
		options.onDisconnect();
		restartTimer(connect, getReconnectDelayMs(failureCount++));
	}

	function createSocket(accessToken: string): void {
		if (isClosed) return;
		const newSocket = new WebSocket(`${options.apiUrl.replace(/^http/, "ws")}/events`);
		socket = newSocket;
		restartTimer(reconnect, READY_TIMEOUT_MS);
		newSocket.onopen = () => newSocket.send(JSON.stringify({ type: "authenticate", accessToken }));
		// A close event follows every error.
		newSocket.onerror = () => {};
		newSocket.onmessage = ({ data }) => {
			restartTimer(reconnect, SILENCE_TIMEOUT_MS);
			failureCount = 0;
			const event = parseEvent(data);
			if (event) options.onEvent(event);
		};
		newSocket.onclose = ({ code }) => {
			if (code === CLOSE_CODES.unauthenticated) rejectedToken = accessToken;
			if (code === CLOSE_CODES.membershipEnded) options.onEvent({ type: "membership.changed" });
			reconnect();
		};
	}

	function connect(): void {
		options.getAccessToken(rejectedToken).then(createSocket).catch(reconnect);
	}

	connect();
	return () => {
		isClosed = true;
		clearTimeout(timer);
		releaseSocket();
	};
}
