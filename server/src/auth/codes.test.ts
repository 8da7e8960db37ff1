import { once } from "node:events";
import { text } from "node:stream/consumers";
import { minutesToMilliseconds } from "date-fns";
import { SMTPServer } from "smtp-server";
import sql from "sql-template-tag";
import { describe, expect, it, onTestFinished } from "vitest";
import { createEmail, receiveCode, signInWithCode } from "../../test/accounts.ts";
import { createTestUser, queryAsOwner } from "../../test/fixtures.ts";
import { createClient, setUpTestServer, startInstance } from "../../test/test-server.ts";
import { createSmtpMailer } from "../mail/smtp-mailer.ts";

const server = setUpTestServer();

function requestCode(body, client = server.client) {
	return client.post("/auth/code/request").send(body);
}

function verifyCode(email: string, code: string) {
	return server.client.post("/auth/code/verify").send({ email, code });
}

/** Starts an SMTP server and an API instance that sends through it. */
async function startSmtpInstance() {
	const messages: string[] = [];
	const smtpServer = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		async onData(stream, _session, accept) {
			messages.push(await text(stream));
			accept();
		},
	});
	const listener = smtpServer.listen(0, "127.0.0.1");
	await once(listener, "listening");
	const stopSmtpServer = () => new Promise<void>((resolve) => smtpServer.close(resolve));
	const mailer = createSmtpMailer({
		smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
		mailFrom: "crewmark@example.com",
	});
	const { url, stop } = await startInstance({ ...server.dependencies, mailer });
	onTestFinished(stop);
	onTestFinished(stopSmtpServer);
	return { client: createClient(url), messages, stopSmtpServer };
}

describe("POST /auth/code/request", () => {
	it("delivers a working code through an SMTP server", async () => {
		const { client, messages } = await startSmtpInstance();
		const email = createEmail();

		await requestCode({ email }, client);

		const [, code] = messages[0].match(/^Subject: (\d{6})/m);
		expect((await verifyCode(email, code)).status).toBe(200);
	});

	it("returns a retryable error while the SMTP server is down", async () => {
		const { client, stopSmtpServer } = await startSmtpInstance();
		await stopSmtpServer();

		const { body } = await requestCode({ email: createEmail() }, client);

		expect(body).toMatchObject({ status: 503, code: "mail_unavailable", retryAfterSeconds: 10 });
	});

	it("does not count failed deliveries against the limit", async () => {
		const { client, stopSmtpServer } = await startSmtpInstance();
		await stopSmtpServer();
		const email = createEmail();
		for (let index = 0; index < 5; index++) await requestCode({ email }, client);

		expect((await requestCode({ email })).status).toBe(200);
	});

	it("answers alike with and without an account", async () => {
		const known = await requestCode({ email: (await createTestUser(server)).email });

		const unknown = await requestCode({ email: createEmail() });

		expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
	});

	it("writes in the profile's language", async () => {
		const { email } = await signInWithCode(server, createEmail(), { language: "fr" });

		await requestCode({ email });

		expect(server.sentMail.at(-1).subject).toContain("est votre code");
	});

	it("writes to a new address in the language of the request", async () => {
		await requestCode({ email: createEmail(), language: "fr" });

		expect(server.sentMail[0].html).toContain("Saisissez ce code");
	});

	it("refuses a sixth request within 15 minutes", async () => {
		const email = createEmail();
		for (let index = 0; index < 5; index++) await requestCode({ email });

		const { body } = await requestCode({ email });

		expect(body).toMatchObject({ code: "rate_limited", retryAfterSeconds: 900 });
	});

	it("creates no profile", async () => {
		const email = createEmail();

		await requestCode({ email });

		expect(await queryAsOwner(server, sql`select from profiles where email = ${email}`)).toEqual(
			[],
		);
	});
});

describe("POST /auth/code/verify", () => {
	it("creates a profile without a password or a membership for a new address", async () => {
		const { client, email } = await signInWithCode(server);

		const { body } = await client.get("/me");

		expect(body).toMatchObject({ email, hasPassword: false, memberships: [] });
	});

	it("accepts a code with a space between its digits", async () => {
		const email = createEmail();
		const code = await receiveCode(server, email);

		expect((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
	});

	it("accepts a code once, also under concurrent requests", async () => {
		const email = createEmail();
		const code = await receiveCode(server, email);

		const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
	});

	it("rejects a code after 10 minutes", async () => {
		const email = createEmail();
		const code = await receiveCode(server, email);
		server.clock.advance(minutesToMilliseconds(10));

		expect((await verifyCode(email, code)).body.code).toBe("invalid_credentials");
	});

	it("rejects another address's code", async () => {
		const code = await receiveCode(server, createEmail());

		expect((await verifyCode(createEmail(), code)).body.code).toBe("invalid_credentials");
	});

	it("refuses the right code after 20 wrong ones in a day", async () => {
		const email = createEmail();
		for (let index = 0; index < 20; index++) {
			await verifyCode(email, "000000");
			server.clock.advance(minutesToMilliseconds(15));
		}

		const response = await verifyCode(email, await receiveCode(server, email));

		expect(response.body.code).toBe("rate_limited");
	});
});
