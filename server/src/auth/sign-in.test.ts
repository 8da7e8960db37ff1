import { generateKeyPairSync } from "node:crypto";
import { minutesToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { describe, expect, it, onTestFinished } from "vitest";
import { createEmail, createUserWithPassword, signInWithCode } from "../../test/accounts.ts";
import { createTestUser, queryAsOwner } from "../../test/fixtures.ts";
import { createClient, setUpTestServer, startInstance } from "../../test/test-server.ts";
import { exportPublicKey } from "../qr-token/ed25519.ts";

const server = setUpTestServer();

function signIn(body, client = server.client) {
	return client.post("/auth/login").send(body);
}

async function failSignIn(email: string, attemptCount: number) {
	const problems = [];
	for (let index = 0; index < attemptCount; index++) {
		problems.push((await signIn({ email, password: "wrong" })).body);
	}
	return problems;
}

describe("POST /auth/login", () => {
	it("returns an access token for the user", async () => {
		const user = await createUserWithPassword(server);

		const { body } = await signIn(user);

		const me = await createClient(server.url, body.accessToken).get("/me");
		expect(me.body.email).toBe(user.email);
	});

	it("ignores the case of the address and spaces around it", async () => {
		const { email, password } = await createUserWithPassword(server);

		expect((await signIn({ email: ` ${email.toUpperCase()} `, password })).status).toBe(200);
	});

	it("accepts the password in another Unicode normalisation form", async () => {
		const { email, password } = await createUserWithPassword(server, "crème brûlée à l’été");

		expect((await signIn({ email, password: password.normalize("NFD") })).status).toBe(200);
	});

	it("answers alike with a password, without one and without an account", async () => {
		const withPassword = await failSignIn((await createUserWithPassword(server)).email, 6);

		const withoutPassword = await failSignIn((await createTestUser(server)).email, 6);
		const withoutAccount = await failSignIn(createEmail(), 6);

		expect([withoutPassword, withoutAccount]).toEqual([withPassword, withPassword]);
	});

	it("stores the device's public key with the session", async () => {
		const devicePublicKey = exportPublicKey(generateKeyPairSync("ed25519").publicKey);

		await signIn({ ...(await createUserWithPassword(server)), devicePublicKey });

		const key = Buffer.from(devicePublicKey, "base64url");
		const statement = sql`select id from sessions where device_public_key = ${key}`;
		expect(await queryAsOwner(server, statement)).toHaveLength(1);
	});

	it("rejects a small-order device key", async () => {
		const devicePublicKey = Buffer.alloc(32).toString("base64url");

		const { body } = await signIn({ ...(await createUserWithPassword(server)), devicePublicKey });

		expect(body).toMatchObject({ status: 400, errors: [{ field: "devicePublicKey" }] });
	});
});

describe("the lockout", () => {
	it("refuses the right password after five failures, with Retry-After", async () => {
		const user = await createUserWithPassword(server);
		await failSignIn(user.email, 5);
		server.clock.advance(minutesToMilliseconds(5));

		const response = await signIn(user);

		expect([response.status, response.headers["retry-after"]]).toEqual([429, "600"]);
	});

	it("reports its duration with the fifth failure", async () => {
		const problems = await failSignIn(createEmail(), 5);

		expect(problems.slice(3).map((problem) => problem.retryAfterSeconds)).toEqual([undefined, 900]);
	});

	it("ends 15 minutes after the fifth failure, whatever is tried meanwhile", async () => {
		const user = await createUserWithPassword(server);
		await failSignIn(user.email, 5);
		server.clock.advance(minutesToMilliseconds(14));
		await failSignIn(user.email, 1);
		server.clock.advance(minutesToMilliseconds(1));

		expect((await signIn(user)).status).toBe(200);
	});

	it("counts only the failures of the last 15 minutes", async () => {
		const user = await createUserWithPassword(server);
		await failSignIn(user.email, 2);
		server.clock.advance(minutesToMilliseconds(10));
		await failSignIn(user.email, 2);
		server.clock.advance(minutesToMilliseconds(6));
		await failSignIn(user.email, 2);

		expect((await signIn(user)).status).toBe(200);
	});

	it("restarts its count after a success", async () => {
		const user = await createUserWithPassword(server);
		await failSignIn(user.email, 4);
		await signIn(user);
		await failSignIn(user.email, 4);

		expect((await signIn(user)).status).toBe(200);
	});

	it("counts wrong passwords and wrong codes together", async () => {
		const user = await createUserWithPassword(server);
		await failSignIn(user.email, 4);
		await server.client.post("/auth/code/verify").send({ email: user.email, code: "000000" });

		expect((await signIn(user)).body.code).toBe("sign_in_locked");
	});

	it("checks five of 30 concurrent wrong passwords across two instances", async () => {
		const { email } = await createUserWithPassword(server);
		const otherInstance = await startInstance(server.dependencies);
		onTestFinished(otherInstance.stop);
		const clients = [server.client, createClient(otherInstance.url)];

		const responses = await Promise.all(
			Array.from({ length: 30 }, (_, index) =>
				signIn({ email, password: `wrong-${index}` }, clients[index % 2]),
			),
		);

		const statuses = responses.map(({ status }) => status).sort();
		expect(statuses).toEqual([...Array(5).fill(401), ...Array(25).fill(429)]);
	});

	it("leaves an existing session usable", async () => {
		const { email, refreshToken } = await signInWithCode(server);
		await failSignIn(email, 5);

		expect((await server.client.post("/auth/refresh").send({ refreshToken })).status).toBe(200);
	});
});
