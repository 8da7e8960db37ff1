import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

/**
 * Starts the dev API on a temporary database, and publishes TEST_API_URL and TEST_DATABASE_URL to
 * the test workers. Returns a function that stops it and drops the database.
 */
export async function startTestApi(): Promise<() => Promise<void>> {
	const child = fork(path.join(__dirname, "../api/testServer.ts"), {
		execArgv: ["--import", "tsx"],
	});
	const exited = once(child, "exit");
	const [addresses] = await Promise.race([
		once(child, "message"),
		exited.then(([exitCode]) =>
			Promise.reject(new Error(`The test API exited with code ${exitCode}`)),
		),
	]);
	process.env.TEST_API_URL = addresses.apiUrl;
	process.env.TEST_DATABASE_URL = addresses.databaseUrl;
	return async () => {
		child.disconnect();
		await exited;
	};
}
