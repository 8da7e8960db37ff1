import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

const TIMEOUTS = {
	// Above the usual 60 s of a load balancer, which must be the one that closes an idle connection:
	// otherwise it can send a request on a connection that is closing.
	keepAliveTimeout: 75_000,
	headersTimeout: 80_000,
	requestTimeout: 120_000,
};
/** Ends a download that the client has stopped reading. */
const INACTIVITY_TIMEOUT_MS = 120_000;
const DRAIN_POLL_INTERVAL_MS = 100;

export function createHttpServer(app: RequestListener): Server {
	return createServer(TIMEOUTS, app).setTimeout(INACTIVITY_TIMEOUT_MS);
}

/** Returns the bound port, which differs from `port` when that is 0. */
export async function listen(httpServer: Server, port: number, host: string): Promise<number> {
	await once(httpServer.listen(port, host), "listening");
	return (httpServer.address() as AddressInfo).port;
}

/** Stops accepting connections, and closes each open one after its current response. */
export async function drainHttpServer(httpServer: Server): Promise<void> {
	// close() ends only the connections that are idle when it is called.
	httpServer.prependListener("request", (_request, response) =>
		response.setHeader("Connection", "close"),
	);
	const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
	await once(httpServer.close(), "close");
	clearInterval(timer);
}
