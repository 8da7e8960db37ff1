import { randomBytes } from "node:crypto";
import supertest from "supertest";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";
import { createApp } from "../src/app.ts";
import { readConfig } from "../src/config.ts";
import { createDependencies, type Dependencies, type Environment } from "../src/dependencies.ts";
import { createLogger } from "../src/logger.ts";
import type { MailMessage } from "../src/mail/mailer.ts";
import { generateSigningKey } from "../src/qr-token/signing-keys.ts";
import { startServer } from "../src/server.ts";
import {
	createUniqueName,
	dropDatabase,
	executeMaintenanceStatement,
	replaceDatabaseName,
} from "./databases.ts";

const START_TIME = "2027-03-10T09:00:00.000Z";

function createTestClock() {
	let nowMs = Date.parse(START_TIME);
	return {
		now: () => new Date(nowMs),
		set(instant: string) {
			nowMs = Date.parse(instant);
		},
		advance(durationMs: number) {
			nowMs += durationMs;
		},
	};
}

/** Starts a server without jobs on a free port. */
export async function startInstance(environment: Environment) {
	const dependencies = createDependencies(environment);
	const { port, metricsPort, stop } = await startServer(dependencies, createApp(dependencies), []);
	return { dependencies, url: `http://127.0.0.1:${port}`, metricsPort, stop };
}

export function createClient(url: string, accessToken?: string) {
	const client = supertest.agent(url);
	return accessToken ? client.auth(accessToken, { type: "bearer" }) : client;
}

export interface TestServer {
	url: string;
	dependencies: Dependencies;
	/** Reset to START_TIME before each test. */
	clock: ReturnType<typeof createTestClock>;
	/** Emptied before each test. */
	sentMail: MailMessage[];
	/** Emptied before each test. */
	logLines: string[];
	/** A client without an access token. */
	client: ReturnType<typeof createClient>;
}

/** Gives the calling test file a server on a database of its own. Its tests share both. */
export function setUpTestServer(variables: NodeJS.ProcessEnv = {}): TestServer {
	const databaseName = createUniqueName("crewmark_test");
	const server = { clock: createTestClock(), sentMail: [], logLines: [] } as unknown as TestServer;
	let stopInstance: (() => Promise<void>) | undefined;

	beforeAll(async () => {
		const templateUrl = inject("templateDatabaseUrl");
		const owner = new URL(templateUrl).username;
		await executeMaintenanceStatement(
			`create database ${databaseName} template ${owner} owner ${owner}`,
		);
		const { dependencies, url, stop } = await startInstance({
			config: readConfig({
				DATABASE_URL: replaceDatabaseName(templateUrl, databaseName),
				DATABASE_POOL_SIZE: "5",
				PORT: "0",
				AUTH_SECRET: randomBytes(32).toString("hex"),
				QR_SIGNING_KEYS: generateSigningKey(1),
				SMTP_URL: "smtp://127.0.0.1",
				MAIL_FROM: "crewmark@example.com",
				...variables,
			}),
			clock: server.clock,
			logger: createLogger("info", { write: (line) => server.logLines.push(line) }),
			mailer: { send: async (message) => void server.sentMail.push(message) },
		});
		Object.assign(server, { dependencies, url, client: createClient(url) });
		stopInstance = stop;
	});

	beforeEach(({ onTestFailed }) => {
		server.clock.set(START_TIME);
		server.sentMail.length = 0;
		server.logLines.length = 0;
		onTestFailed(() => {
			for (const line of server.logLines) if (line.includes('"err"')) console.error(line);
		});
	});

	afterAll(async () => {
		await stopInstance?.();
		await dropDatabase(databaseName);
	});

	return server;
}
