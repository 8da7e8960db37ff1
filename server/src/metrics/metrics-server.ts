import { createServer } from "node:http";
import express from "express";
import { collectDefaultMetrics, Gauge } from "prom-client";
import type { Dependencies } from "../dependencies.ts";
import { listen } from "../http/http-server.ts";
import { getOutboxDepth } from "../mail/outbox.ts";

export interface MetricsServer {
	port: number;
	stop(): void;
}

/** Registers the metrics that are read at each scrape. */
function registerGauges(
	{ metrics: { registry }, ownerPool, requestPool }: Dependencies,
	getSocketCount: () => number,
): void {
	function registerGauge(name: string, help: string, read: () => number | Promise<number>): void {
		new Gauge({
			name,
			help,
			registers: [registry],
			async collect() {
				this.set(await read());
			},
		});
	}

	registerGauge("crewmark_open_sockets", "Open WebSockets on this instance.", getSocketCount);
	registerGauge(
		"crewmark_database_waiting_requests",
		"Requests that wait for a database connection.",
		() => requestPool.waitingCount,
	);
	registerGauge(
		"crewmark_outbox_messages",
		"Undelivered messages of all instances; NaN while the database is unavailable.",
		() => getOutboxDepth(ownerPool).catch(() => Number.NaN),
	);
	collectDefaultMetrics({ register: registry });
}

/** Serves GET /metrics on a port of its own, so that the public proxy cannot reach it. */
export async function startMetricsServer(
	dependencies: Dependencies,
	getSocketCount: () => number,
): Promise<MetricsServer | null> {
	const { config, logger, metrics } = dependencies;
	if (config.metricsPort === null) return null;
	registerGauges(dependencies, getSocketCount);

	const app = express().get("/metrics", async (_request, response) => {
		response.type(metrics.registry.contentType).send(await metrics.registry.metrics());
	});
	const httpServer = createServer(app);
	const port = await listen(httpServer, config.metricsPort, config.metricsHost);
	logger.info({ host: config.metricsHost, port }, "metrics listening");
	return { port, stop: () => httpServer.close().closeAllConnections() };
}
