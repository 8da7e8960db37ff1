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
		onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
	});
	stopOnSignal(server);
	console.log(`Crewmark API: http://${host}:${server.port}`);
	console.log(`Test logins, password ${TEST_PASSWORD}:\n  ${TEST_LOGINS.join("\n  ")}`);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
