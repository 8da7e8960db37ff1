import cors from "cors";
import express from "express";
import { createApp } from "../../server/src/app.ts";
import { systemClock } from "../../server/src/clock.ts";
import { readConfig } from "../../server/src/config.ts";
import { migrateDatabase } from "../../server/src/database/migrate.ts";
import { runOwnerTransaction, type Transaction } from "../../server/src/database/transaction.ts";
import { createDependencies } from "../../server/src/dependencies.ts";
import { createLogger } from "../../server/src/logger.ts";
import type { MailMessage } from "../../server/src/mail/mailer.ts";
import { type RunningServer, startServer } from "../../server/src/server.ts";
import { createDatabaseIfAbsent } from "../../server/test/databases.ts";
import { HARBOUR_LINE_DOMAIN, NORTHGATE_DOMAIN } from "../logins";
import { harbourLine } from "../seed/harbourLine";
import { northgate } from "../seed/northgate";
import { seedOpenRequests } from "../seed/seedOpenRequests";
import { seedOrganisation } from "../seed/seedOrganisation";
import { createDevRoutes } from "./devRoutes";

/** Public values. The mail settings satisfy readConfig; the in-memory mailer never uses them. */
const DEV_VARIABLES = {
	AUTH_SECRET: "crewmark-development-only-auth-secret",
	QR_SIGNING_KEYS: "0:Lcfep1NGdd06EsTrPWTtmVVTcpQGkTi8aYFoEJMWxbg",
	SMTP_URL: "smtp://127.0.0.1",
	MAIL_FROM: "crewmark@crewmark.example",
	LOG_LEVEL: "warn",
};

interface DevApiOptions {
	databaseUrl: string;
	host?: string;
	port?: string;
	onMail?(message: MailMessage): void;
}

async function seedIfEmpty(transaction: Transaction): Promise<void> {
	const { rowCount } = await transaction.query("select from organisations limit 1");
	if (rowCount) return;
	const organisation = await seedOrganisation(transaction, harbourLine, HARBOUR_LINE_DOMAIN);
	await seedOpenRequests(transaction, organisation);
	await seedOrganisation(transaction, northgate, NORTHGATE_DOMAIN);
}

/** Starts the real Express app with the test key, an in-memory mailer and the seed. */
export async function startDevApi(options: DevApiOptions): Promise<RunningServer> {
	const { databaseUrl, host, port, onMail } = options;
	const config = readConfig({
		...DEV_VARIABLES,
		DATABASE_URL: databaseUrl,
		HOST: host,
		PORT: port,
	});
	await createDatabaseIfAbsent(databaseUrl);
	await migrateDatabase(databaseUrl);

	const mailbox: MailMessage[] = [];
	const dependencies = createDependencies({
		config,
		clock: systemClock,
		logger: createLogger(config.logLevel),
		mailer: {
			async send(message) {
				mailbox.push(message);
				onMail?.(message);
			},
		},
	});
	await runOwnerTransaction(dependencies, seedIfEmpty);

	const app = express()
		.disable("etag")
		// Only the browser preview needs CORS.
		.use(cors({ exposedHeaders: ["Retry-After", "Content-Disposition"], maxAge: 3600 }))
		.use("/dev", createDevRoutes(dependencies, mailbox))
		.use(createApp(dependencies));
	return startServer(dependencies, app);
}
