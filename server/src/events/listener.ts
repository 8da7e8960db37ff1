import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Dependencies } from "../dependencies.ts";

const RECONNECT_DELAY_MS = 500;
const DATABASE_TIMEOUT_MS = 5000;

interface ListenerCallbacks {
	onTopic(topic: string): void;
	/** Topics published while there was no connection are lost. */
	onConnect(): void;
}

export interface Listener {
	/** The listening connection, or null while it is down. */
	getClient(): pg.Client | null;
	stop(): Promise<void>;
}

/** Keeps one connection listening for topics. Resolves after the first attempt to connect. */
export async function startListener(
	{ config, logger }: Dependencies,
	{ onTopic, onConnect }: ListenerCallbacks,
): Promise<Listener> {
	const controller = new AbortController();
	const { signal } = controller;
	let listeningClient: pg.Client | null = null;

	function logError(error: unknown): void {
		if (!signal.aborted) logger.warn({ err: error }, "event listener connection lost");
	}

	async function connect(): Promise<void> {
		const client = new pg.Client({
			connectionString: config.databaseUrl,
			application_name: "crewmark_listener",
			connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
			query_timeout: DATABASE_TIMEOUT_MS,
			keepAlive: true,
		});
		client.on("error", logError);
		client.on("notification", ({ payload }) => payload && onTopic(payload));
		try {
			await client.connect();
			await client.query("set role crewmark_request; set jit = off; listen crewmark_topics");
			listeningClient = client;
			onConnect();
		} catch (error) {
			logError(error);
			await client.end();
		}
	}

	async function reconnectUntilStopped(): Promise<void> {
		while (!signal.aborted) {
			// Rejects on the client's "error" and on abort, each of which also ends the connection.
			if (listeningClient) await once(listeningClient, "end", { signal }).catch(() => {});
			await disconnect();
			await sleep(RECONNECT_DELAY_MS, undefined, { signal }).then(connect, () => {});
		}
		await disconnect();
	}

	async function disconnect(): Promise<void> {
		const client = listeningClient;
		listeningClient = null;
		await client?.end();
	}

	await connect();
	const loop = reconnectUntilStopped();
	return {
		getClient: () => listeningClient,
		stop() {
			controller.abort();
			return loop;
		},
	};
}
