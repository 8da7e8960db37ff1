import { randomUUID } from "node:crypto";
import type pg from "pg";
import { systemClock } from "../../src/clock.ts";
import { readConfig } from "../../src/config.ts";
import { closeDependencies, createDependencies } from "../../src/dependencies.ts";
import { createLogger } from "../../src/logger.ts";
import { createSmtpMailer } from "../../src/mail/smtp-mailer.ts";
import { generateSigningKey } from "../../src/qr-token/signing-keys.ts";
import { insertSampleData, type SampleData } from "../../test/sample-data.ts";
import type { Cluster } from "./cluster.ts";
import { createInstance, type Instance } from "./instance.ts";
import { type Load, startLoad } from "./load.ts";
import { HOST, PORTS } from "./settings.ts";
import { createSmtpSink, type SmtpSink } from "./smtp-sink.ts";

const WARM_UP_SCAN_COUNT = 200;

export interface ScenarioContext {
	cluster: Cluster;
	/** The owner's connections, for checks. */
	database: pg.Pool;
	instance: Instance;
	smtp: SmtpSink;
	data: SampleData;
	load: Load;
}

/** Throws if the server misbehaves, and otherwise resolves to what it observed. */
export type Scenario = (context: ScenarioContext) => Promise<string>;

/** Runs `scenario` on a new organisation and a new instance with default settings, under load. */
export async function runScenario(cluster: Cluster, scenario: Scenario): Promise<string> {
	const variables = {
		DATABASE_URL: cluster.databaseUrl,
		HOST,
		PORT: String(PORTS.api),
		AUTH_SECRET: randomUUID(),
		QR_SIGNING_KEYS: generateSigningKey(1),
		SMTP_URL: `smtp://${HOST}:${PORTS.smtp}`,
		MAIL_FROM: "crewmark@example.com",
	};
	const config = readConfig(variables);
	const dependencies = createDependencies({
		config,
		clock: systemClock,
		logger: createLogger("silent"),
		mailer: createSmtpMailer(config),
	});
	const database = dependencies.ownerPool;
	const instance = createInstance(variables);
	const smtp = createSmtpSink();
	let load: Load | undefined;

	try {
		await Promise.all([cluster.start(), smtp.start()]);
		await instance.start();
		const data = await insertSampleData(dependencies);
		load = await startLoad(database, data);
		await load.waitForSuccesses(WARM_UP_SCAN_COUNT);
		const observation = await scenario({ cluster, database, instance, smtp, data, load });
		return `${observation}; ${await load.assertDurable()}`;
	} finally {
		await instance.stop("SIGKILL");
		await Promise.all([load?.stop(), smtp.stop(), closeDependencies(dependencies)]);
	}
}
