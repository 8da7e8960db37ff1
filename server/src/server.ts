import type { Express } from "express";
import { assertMigrated } from "./database/migrate.ts";
import { assertRowSecurityActive } from "./database/pools.ts";
import { closeDependencies, type Dependencies } from "./dependencies.ts";
import { startEventServer } from "./events/event-server.ts";
import { createHttpServer, drainHttpServer, listen } from "./http/http-server.ts";
import { jobs as allJobs } from "./jobs/jobs.ts";
import { type Job, startJobs } from "./jobs/runner.ts";
import { startMetricsServer } from "./metrics/metrics-server.ts";

/** The app's request timeout: no phone waits for a response after it. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
	port: number;
	/** Null unless METRICS_PORT is set. */
	metricsPort: number | null;
	/** Finishes the requests and jobs in progress, then closes the dependencies. */
	stop(): Promise<void>;
}

export async function startServer(
	dependencies: Dependencies,
	app: Express,
	jobs: Job[] = allJobs,
): Promise<RunningServer> {
	const { config, logger, ownerPool, requestPool } = dependencies;
	await assertMigrated(ownerPool);
	await assertRowSecurityActive(requestPool);

	const httpServer = createHttpServer(app);
	const eventServer = await startEventServer(httpServer, dependencies);
	const metricsServer = await startMetricsServer(dependencies, eventServer.getSocketCount);
	const port = await listen(httpServer, config.port, config.host);
	const stopJobs = startJobs(dependencies, jobs);
	logger.info({ host: config.host, port }, "server listening");

	async function stop(): Promise<void> {
		logger.info("server stopping");
		await Promise.all([drainHttpServer(httpServer), eventServer.stop(), stopJobs()]);
		metricsServer?.stop();
		await closeDependencies(dependencies);
	}
	return { port, metricsPort: metricsServer?.port ?? null, stop };
}

/** Exits with 0 once the server has stopped, or with 1 after SHUTDOWN_TIMEOUT_MS. */
export function stopOnSignal(server: RunningServer): void {
	// The listeners stay, so that a repeated signal does not end the process before it has drained.
	const firstSignal = new Promise((resolve) =>
		process.on("SIGINT", resolve).on("SIGTERM", resolve),
	);
	void firstSignal.then(async () => {
		setTimeout(() => {
			console.error(`Requests or jobs were still in progress after ${SHUTDOWN_TIMEOUT_MS} ms`);
			process.exit(1);
		}, SHUTDOWN_TIMEOUT_MS);
		await server.stop();
		process.exit(0);
	});
}
