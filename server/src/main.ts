import { createApp } from "./app.ts";
import { systemClock } from "./clock.ts";
import { readConfig } from "./config.ts";
import { createDependencies } from "./dependencies.ts";
import { createLogger } from "./logger.ts";
import { createSmtpMailer } from "./mail/smtp-mailer.ts";
import { startServer, stopOnSignal } from "./server.ts";

try {
	const config = readConfig(process.env);
	const dependencies = createDependencies({
		config,
		clock: systemClock,
		logger: createLogger(config.logLevel),
		mailer: createSmtpMailer(config),
	});
	stopOnSignal(await startServer(dependencies, createApp(dependencies)));
} catch (error) {
	console.error((error as Error).message);
	process.exit(1);
}
