import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";
import { SMTPServer } from "smtp-server";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { createTestOrganisation, insertRow, queryAsOwner } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runOwnerTransaction } from "../database/transaction.ts";
import { runJob } from "../jobs/runner.ts";
import { deliverOutboxJob } from "./delivery-job.ts";
import { getOutboxDepth } from "./outbox.ts";
import { queueMail } from "./queue.ts";
import { createSmtpMailer, MAX_SMTP_CONNECTIONS } from "./smtp-mailer.ts";

const server = setUpTestServer();
const content = {
	en: { subject: "Welcome", paragraphs: ["Hello"] },
	fr: { subject: "Bienvenue", paragraphs: ["Bonjour"] },
};

beforeEach(() => queryAsOwner(server, sql`delete from outbox_messages`));

/** A real SMTP server on a free port. `replyCodes` maps a recipient to the code that rejects it. */
async function startSmtpServer() {
	const state = { received: [], replyCodes: new Map(), connectionCount: 0 };
	let smtpServer: SMTPServer;

	async function listen(port) {
		smtpServer = new SMTPServer({
			disabledCommands: ["AUTH", "STARTTLS"],
			disableReverseLookup: true,
			closeTimeout: 1,
			onConnect(_session, callback) {
				state.connectionCount++;
				callback();
			},
			onRcptTo({ address }, _session, callback) {
				const responseCode = state.replyCodes.get(address);
				callback(responseCode && Object.assign(new Error(`Rejected ${address}`), { responseCode }));
			},
			async onData(stream, { envelope }, callback) {
				state.received.push({ to: envelope.rcptTo[0].address, source: await readText(stream) });
				callback();
			},
		});
		const listener = smtpServer.listen(port, "127.0.0.1");
		await once(listener, "listening");
		return listener.address().port;
	}
	const stop = () => new Promise((resolve) => smtpServer.close(resolve));

	const port = await listen(0);
	onTestFinished(stop);
	const mailer = createSmtpMailer({
		smtpUrl: `smtp://127.0.0.1:${port}`,
		mailFrom: "crewmark@example.com",
	});
	return Object.assign(state, {
		stop,
		restart: () => listen(port),
		deliver: () => runJob({ ...server.dependencies, mailer }, deliverOutboxJob),
		listRecipients: () => state.received.map(({ to }) => to).sort(),
	});
}

async function queueMessages(recipients, fields = {}) {
	const { id } = await createTestOrganisation(server);
	const messages = recipients.map((recipient) => ({ recipient, content, ...fields }));
	await runOwnerTransaction(server.dependencies, (transaction) =>
		queueMail(transaction, id, messages),
	);
}

const createRecipients = (count) =>
	Array.from({ length: count }, (_, index) => `worker${index}@example.com`).sort();
const getDepth = () => getOutboxDepth(server.dependencies.ownerPool);

describe("deliverOutboxJob", () => {
	it("delivers each message once with two runners at once", async () => {
		const smtp = await startSmtpServer();
		await queueMessages(createRecipients(250));

		await Promise.all([smtp.deliver(), smtp.deliver()]);

		expect(smtp.listRecipients()).toEqual(createRecipients(250));
		expect(await getDepth()).toBe(0);
	});

	it("reuses its SMTP connections", async () => {
		const smtp = await startSmtpServer();
		await queueMessages(createRecipients(50));

		await smtp.deliver();

		expect(smtp.connectionCount).toBeLessThanOrEqual(MAX_SMTP_CONNECTIONS);
	});

	it("keeps a line break in a subject from starting a header", async () => {
		const smtp = await startSmtpServer();
		const en = { ...content.en, subject: "Welcome\r\nBcc: other@example.com" };
		await queueMessages(["zoe@example.com"], { content: { ...content, en } });

		await smtp.deliver();

		expect(smtp.received[0].source).not.toMatch(/^Bcc:/m);
	});

	it("uses the language of the recipient's profile", async () => {
		const smtp = await startSmtpServer();
		await queueMessages(["chloe@example.com"]);
		await insertRow(server, "profiles", { email: "chloe@example.com", language: "fr" });

		await smtp.deliver();

		expect(smtp.received[0].source).toContain("Subject: Bienvenue");
	});

	it("uses fallbackLanguage for a recipient without a profile", async () => {
		const smtp = await startSmtpServer();
		await queueMessages(["new@example.com"], { fallbackLanguage: "fr" });

		await smtp.deliver();

		expect(smtp.received[0].source).toContain("Subject: Bienvenue");
	});

	it("delivers every message after an outage of a month", async () => {
		const smtp = await startSmtpServer();
		await queueMessages(createRecipients(20));
		await smtp.stop();
		for (let day = 0; day < 30; day++) {
			await smtp.deliver();
			server.clock.advance(hoursToMilliseconds(24));
		}

		await smtp.restart();
		await smtp.deliver();

		expect(smtp.listRecipients()).toEqual(createRecipients(20));
	});

	it("waits before it retries a deferred message", async () => {
		const smtp = await startSmtpServer();
		await queueMessages(["full@example.com"]);
		smtp.replyCodes.set("full@example.com", 452);
		await smtp.deliver();
		smtp.replyCodes.clear();

		await smtp.deliver();
		const earlyCount = smtp.received.length;
		server.clock.advance(minutesToMilliseconds(1));
		await smtp.deliver();

		expect([earlyCount, smtp.received.length]).toEqual([0, 1]);
	});

	describe("with a refused address", () => {
		async function attemptRefusedDelivery(otherRecipients = []) {
			const smtp = await startSmtpServer();
			smtp.replyCodes.set("gone@example.com", 550);
			await queueMessages(["gone@example.com", ...otherRecipients]);
			await smtp.deliver();
			return smtp;
		}

		it("delivers the messages queued after it", async () => {
			const smtp = await attemptRefusedDelivery(createRecipients(20));

			expect(smtp.listRecipients()).toEqual(createRecipients(20));
		});

		it("delivers it if the server accepts it within a day", async () => {
			const smtp = await attemptRefusedDelivery();
			smtp.replyCodes.clear();
			server.clock.advance(hoursToMilliseconds(6));

			await smtp.deliver();

			expect(smtp.listRecipients()).toEqual(["gone@example.com"]);
		});

		it("discards it after a day", async () => {
			const smtp = await attemptRefusedDelivery();
			server.clock.advance(hoursToMilliseconds(24));

			await smtp.deliver();

			expect(await getDepth()).toBe(0);
		});

		it("logs the reply code without the address", async () => {
			await attemptRefusedDelivery();

			expect(server.logLines.join()).toContain('"responseCode":550');
			expect(server.logLines.join()).not.toContain("gone@example.com");
		});
	});
});
