import { once } from "node:events";
import type { Server } from "node:http";
import { type RawData, type WebSocket, WebSocketServer } from "ws";
import { type AccessClaims, verifyAccessToken } from "../auth/access-token.ts";
import type { Dependencies } from "../dependencies.ts";
import { type Dispatcher, startDispatcher } from "./dispatcher.ts";
import { authenticateMessageSchema, CLOSE_CODES } from "./schemas.ts";
import type { Subscription } from "./subscription.ts";

const SOCKET_OPTIONS = { path: "/events", maxPayload: 1024, closeTimeout: 2000 };
const DEFAULT_TIMING = { authenticationTimeoutMs: 5000, heartbeatIntervalMs: 20_000 };

type Timing = typeof DEFAULT_TIMING;

export interface EventServer {
	getSocketCount(): number;
	stop(): Promise<void>;
}

function authenticateMessage(data: RawData, dependencies: Dependencies): AccessClaims | null {
	try {
		const { accessToken } = authenticateMessageSchema.parse(JSON.parse(data.toString()));
		return verifyAccessToken(accessToken, dependencies);
	} catch {
		return null;
	}
}

function subscribe(subscription: Subscription, dispatcher: Dispatcher, timing: Timing): void {
	const { socket } = subscription;
	let isPongPending = false;

	// A phone cannot observe pings, so it gets a heartbeat event as well.
	function sendHeartbeat(): void {
		if (isPongPending) {
			socket.terminate();
			return;
		}
		isPongPending = true;
		socket.ping();
		dispatcher.requestHeartbeat(subscription);
		timer = setTimeout(sendHeartbeat, timing.heartbeatIntervalMs);
	}
	// The random first delay spreads the heartbeats of sockets that connected together.
	let timer = setTimeout(sendHeartbeat, timing.heartbeatIntervalMs * (0.25 + 0.75 * Math.random()));

	socket.on("pong", () => {
		isPongPending = false;
	});
	socket.on("close", () => {
		clearTimeout(timer);
		dispatcher.remove(subscription);
	});
	dispatcher.add(subscription);
}

/** Serves the WebSocket /events on `httpServer`. */
export async function startEventServer(
	httpServer: Server,
	dependencies: Dependencies,
	timing: Timing = DEFAULT_TIMING,
): Promise<EventServer> {
	const dispatcher = await startDispatcher(dependencies);
	const socketServer = new WebSocketServer({ ...SOCKET_OPTIONS, noServer: true });

	function acceptSocket(socket: WebSocket): void {
		const timer = setTimeout(
			() => socket.close(CLOSE_CODES.authenticationTimeout),
			timing.authenticationTimeoutMs,
		);
		socket.on("close", () => clearTimeout(timer));
		// ws closes the socket itself after a protocol error, such as an oversized message.
		socket.on("error", (error) => dependencies.logger.debug({ err: error }, "socket failed"));
		socket.once("message", (data) => {
			clearTimeout(timer);
			const claims = authenticateMessage(data, dependencies);
			if (claims) subscribe({ socket, claims, state: null, topics: [] }, dispatcher, timing);
			else socket.close(CLOSE_CODES.unauthenticated);
		});
	}

	httpServer.on("upgrade", (request, connection, head) =>
		socketServer.handleUpgrade(request, connection, head, acceptSocket),
	);

	return {
		getSocketCount: () => socketServer.clients.size,
		async stop() {
			socketServer.close();
			for (const socket of socketServer.clients) socket.close(CLOSE_CODES.serverStopping);
			await once(socketServer, "close");
			await dispatcher.stop();
		},
	};
}
