import assert from "node:assert/strict";
import { CLOSE_CODES } from "../../src/events/schemas.ts";
import { openSocket } from "../support/client.ts";
import { PROMPT_DURATION_MS } from "../support/settings.ts";

const MESSAGE_TOO_BIG_CODE = 1009;
const AUTHENTICATION_TIMEOUT_MS = 5000;
const SOCKET_COUNT = 100;

/** Opens sockets that each send `message`, if any, and returns the time until all are closed. */
async function measureRefusal(expectedCode: number, message?: string): Promise<number> {
	const sockets = await Promise.all(Array.from({ length: SOCKET_COUNT }, openSocket));
	const openedAtMs = Date.now();
	if (message) for (const { socket } of sockets) socket.send(message);
	for (const { waitUntilClosed } of sockets) assert.equal(await waitUntilClosed(), expectedCode);
	return Date.now() - openedAtMs;
}

export async function openInvalidSockets(): Promise<string> {
	const oversizedMs = await measureRefusal(MESSAGE_TOO_BIG_CODE, " ".repeat(100_000));
	assert.ok(
		oversizedMs < PROMPT_DURATION_MS,
		`Refusing an oversized message took ${oversizedMs} ms`,
	);

	const silentMs = await measureRefusal(CLOSE_CODES.authenticationTimeout);
	const maxSilentMs = AUTHENTICATION_TIMEOUT_MS + PROMPT_DURATION_MS;
	assert.ok(silentMs < maxSilentMs, `An unauthenticated socket stayed open for ${silentMs} ms`);

	return `closed oversized senders in ${oversizedMs} ms and unauthenticated sockets in ${silentMs} ms`;
}
