import assert from "node:assert/strict";
import { once } from "node:events";
import { WebSocket } from "ws";
import { API_URL, REQUEST_TIMEOUT_MS } from "./settings.ts";
import { waitUntil } from "./timing.ts";

export interface Reply {
	/** Null if the connection failed or the request timed out. */
	status: number | null;
	retryAfter: string | null;
	text: string;
	durationMs: number;
}

interface Caller {
	accessToken: string;
}

/** GET without a body and POST with one. A Buffer is sent as `contentType`, an object as JSON. */
export async function sendRequest(
	{ accessToken }: Caller,
	path: string,
	body?: object,
	contentType = "application/json",
): Promise<Reply> {
	const startedAtMs = Date.now();
	try {
		const response = await fetch(`${API_URL}${path}`, {
			method: body ? "POST" : "GET",
			headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": contentType },
			body: Buffer.isBuffer(body) ? Buffer.from(body) : JSON.stringify(body),
			signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
		});
		const text = await response.text();
		const retryAfter = response.headers.get("Retry-After");
		return { status: response.status, retryAfter, text, durationMs: Date.now() - startedAtMs };
	} catch (error) {
		const text = String((error as Error).cause ?? error);
		return { status: null, retryAfter: null, text, durationMs: Date.now() - startedAtMs };
	}
}

/** Returns the 503 replies. Throws if there is none, or if another reply is not a 200. */
export function assertOnlyRetryableFailures(replies: Reply[]): Reply[] {
	const failures = replies.filter(({ status }) => status !== 200);
	assert.ok(failures.length > 0, "Expected at least one 503");
	for (const { status, retryAfter, text } of failures) {
		assert.ok(status === 503 && retryAfter, `Expected 503 with Retry-After, got ${status} ${text}`);
	}
	return failures;
}

export interface EventSocket {
	socket: WebSocket;
	eventTypes: string[];
	/** Resolves to the close code. */
	waitUntilClosed(): Promise<number>;
}

export async function openSocket(): Promise<EventSocket> {
	const socket = new WebSocket(`${API_URL}/events`);
	const eventTypes: string[] = [];
	let closeCode = 0;
	socket.on("message", (data) => eventTypes.push(JSON.parse(String(data)).type));
	socket.on("close", (code) => {
		closeCode = code;
	});
	// "close" follows every error.
	socket.on("error", () => {});
	await once(socket, "open");

	async function waitUntilClosed(): Promise<number> {
		await waitUntil("the socket closes", () => closeCode !== 0);
		return closeCode;
	}
	return { socket, eventTypes, waitUntilClosed };
}

export async function subscribe({ accessToken }: Caller): Promise<EventSocket> {
	const eventSocket = await openSocket();
	eventSocket.socket.send(JSON.stringify({ type: "authenticate", accessToken }));
	await waitUntil("the socket is ready", () => eventSocket.eventTypes.includes("ready"));
	return eventSocket;
}

export function createRoster(emails: string[], expiresOn: string): Buffer {
	const lines = emails.map(
		(email) => `${email},Zoë Müller,employee,Engineer,North Depot,${expiresOn}`,
	);
	return Buffer.from(["email,full_name,employment_type,role,site,expires_on", ...lines].join("\n"));
}
