import { stopOnSignal } from "../server/src/server.ts";
import { getDevelopmentDatabaseUrl } from "../server/test/databases.ts";
import { startDevApi } from "./api/startDevApi";
import { TEST_LOGINS, TEST_PASSWORD } from "./logins";

async function main(): Promise<void> {
	const { HOST: host = "127.0.0.1", PORT: port } = process.env;
	const server = await startDevApi({
		databaseUrl: getDevelopmentDatabaseUrl(),
		host,
		port,
		// The subject of a sign-in mail contains its code.
		onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
	});
	stopOnSignal(server);
	console.log(`Crewmark API: http://${host}:${server.port}`);
	console.log(`Test logins, password ${TEST_PASSWORD}:\n  ${TEST_LOGINS.join("\n  ")}`);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
