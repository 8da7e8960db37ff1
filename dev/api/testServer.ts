import { once } from "node:events";
import {
	createUniqueName,
	dropDatabase,
	getDevelopmentDatabaseUrl,
	replaceDatabaseName,
} from "../../server/test/databases.ts";
import { startDevApi } from "./startDevApi";

/** Runs the dev API on a temporary database until the parent process disconnects. */
async function main(): Promise<void> {
	const databaseName = createUniqueName("crewmark_test");
	const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
	const disconnected = once(process, "disconnect");
	try {
		const server = await startDevApi({ databaseUrl, port: "0" });
		process.send?.({ apiUrl: `http://127.0.0.1:${server.port}`, databaseUrl });
		await disconnected;
		await server.stop();
	} finally {
		await dropDatabase(databaseName);
	}
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
