import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { HOST, PORTS } from "./settings.ts";

export interface SmtpSink {
	/** The recipient of each accepted message. */
	recipients: string[];
	/** Starts listening unless it is. */
	start(): Promise<void>;
	stop(): Promise<void>;
}

export function createSmtpSink(): SmtpSink {
	const recipients: string[] = [];
	let server: SMTPServer | undefined;
	return {
		recipients,
		async start() {
			if (server) return;
			server = new SMTPServer({
				disabledCommands: ["AUTH", "STARTTLS"],
				disableReverseLookup: true,
				closeTimeout: 1,
				onData(stream, { envelope }, callback) {
					stream.resume().on("end", () => {
						recipients.push(...envelope.rcptTo.map(({ address }) => address));
						callback();
					});
				},
			});
			// A killed instance resets its connections.
			server.on("error", () => {});
			await once(server.listen(PORTS.smtp, HOST), "listening");
		},
		async stop() {
			await new Promise<void>((resolve) => (server ? server.close(resolve) : resolve()));
			server = undefined;
		},
	};
}
