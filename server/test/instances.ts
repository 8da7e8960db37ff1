import { once } from "node:events";
import { createServer } from "node:net";
import { onTestFinished } from "vitest";
import type { Config } from "../src/config.ts";
import { closeDependencies, createDependencies } from "../src/dependencies.ts";
import type { TestServer } from "./test-server.ts";

/** Dependencies like `server`'s but for `changes`, which last for the current test. */
export function createTestDependencies(server: TestServer, changes: Partial<Config>) {
	const config = { ...server.dependencies.config, ...changes };
	const dependencies = createDependencies({ ...server.dependencies, config });
	onTestFinished(() => closeDependencies(dependencies));
	return dependencies;
}

/** Dependencies whose database closes each connection at once. */
export async function createDependenciesWithoutDatabase(server: TestServer) {
	const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
	await once(listener, "listening");
	onTestFinished(() => void listener.close());
	const databaseUrl = `postgres://crewmark@127.0.0.1:${listener.address().port}/crewmark`;
	return createTestDependencies(server, { databaseUrl });
}

export function createDeferred() {
	let resolve = () => {};
	const promise = new Promise<void>((resolvePromise) => {
		resolve = resolvePromise;
	});
	return { promise, resolve };
}

/** A mailer whose send() calls `started.resolve`, then waits for `finished.resolve`. */
export function createBlockingMailer() {
	const started = createDeferred();
	const finished = createDeferred();
	function send() {
		started.resolve();
		return finished.promise;
	}
	return { send, started, finished };
}
