import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { assertRowSecurityActive } from "./database/pools.ts";
import { closeDependencies, type Dependencies } from "./dependencies.ts";
import { startEventServer } from "./events/event-server.ts";
import { jobs as allJobs } from "./jobs/jobs.ts";
import { type Job, startJobs } from "./jobs/runner.ts";

export interface RunningServer {
	port: number;
	getSocketCount(): number;
	/** Finishes the requests and jobs in progress, then closes the dependencies. */
	stop(): Promise<void>;
}

export async function startServer(
	dependencies: Dependencies,
	app: RequestListener,
	jobs: Job[] = allJobs,
): Promise<RunningServer> {
	const { config, logger, requestPool } = dependencies;
	await assertRowSecurityActive(requestPool);

	const httpServer = createServer(app);
	const eventServer = await startEventServer(httpServer, dependencies);
	httpServer.listen(config.port, config.host);
	await once(httpServer, "listening");
	const { port } = httpServer.address() as AddressInfo;
	const stopJobs = startJobs(dependencies, jobs);
	logger.info({ host: config.host, port }, "server listening");

	async function stop(): Promise<void> {
		httpServer.close();
		await Promise.all([once(httpServer, "close"), eventServer.stop(), stopJobs()]);
		await closeDependencies(dependencies);
	}
	return { port, getSocketCount: eventServer.getSocketCount, stop };
}

export function stopOnSignal(server: RunningServer): void {
	// The listeners stay, so that a repeated signal does not end the process before it has drained.
	const firstSignal = new Promise((resolve) =>
		process.on("SIGINT", resolve).on("SIGTERM", resolve),
	);
	void firstSignal.then(server.stop).then(() => process.exit(0));
}
