import { createTransport } from "nodemailer";
import type { Config } from "../config.ts";
import type { Mailer } from "./mailer.ts";

// Below the app's 10 s request timeout, so that a sign-in code request gets the server's error.
const SMTP_TIMEOUT_MS = 7000;
export const MAX_SMTP_CONNECTIONS = 8;

export function createSmtpMailer({
	smtpUrl,
	mailFrom,
}: Pick<Config, "smtpUrl" | "mailFrom">): Mailer {
	const transport = createTransport({
		url: smtpUrl,
		pool: true,
		maxConnections: MAX_SMTP_CONNECTIONS,
		// The outbox retries; a sign-in code request needs the error at once.
		maxRequeues: 0,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});
	return {
		async send(message) {
			await transport.sendMail({ ...message, from: mailFrom });
		},
	};
}
