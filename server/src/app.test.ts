import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { gzipSync } from "node:zlib";
import supertest from "supertest";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createEmail, createUserWithPassword, receiveCode } from "../test/accounts.ts";
import { createTestOrganisation } from "../test/fixtures.ts";
import {
	createBlockingMailer,
	createDependenciesWithoutDatabase,
	createTestDependencies,
} from "../test/instances.ts";
import { createClient, setUpTestServer, startInstance } from "../test/test-server.ts";
import { createApp } from "./app.ts";

const server = setUpTestServer();

describe("an error", () => {
	it("is problem details with a stable code, and may not be cached", async () => {
		const response = await server.client.get("/no-such-route");

		expect(response.type).toBe("application/problem+json");
		expect(response.headers["cache-control"]).toBe("no-store");
		expect(response.body).toMatchObject({ title: "Not Found", status: 404, code: "not_found" });
	});

	it("lists each invalid field", async () => {
		const { body } = await server.client.post("/auth/login").send({ email: "priya" }).expect(400);

		expect(body.errors.map(({ field }) => field)).toEqual(["email", "password"]);
	});

	it("does not quote a malformed body", async () => {
		const response = await server.client.post("/auth/login").type("json").send("{secret-value");

		expect(response.body.code).toBe("validation_failed");
		expect(response.text).not.toContain("secret-value");
	});

	it("is payload_too_large for a JSON body over 64 KiB", async () => {
		const { body } = await server.client.post("/auth/login").send({ email: "a".repeat(65_536) });

		expect(body).toMatchObject({ status: 413, code: "payload_too_large" });
	});

	it("is sent before an oversized body has arrived", async () => {
		const headers = { "Content-Type": "application/json", "Content-Length": 10 ** 9 };
		const request = sendHttpRequest(`${server.url}/auth/login`, { method: "POST", headers });

		request.flushHeaders();
		const [response] = await once(request, "response");
		request.destroy();

		expect(response.statusCode).toBe(413);
	});

	it("is payload_too_large for a small body that decompresses past the limit", async () => {
		const response = await fetch(`${server.url}/auth/login`, {
			method: "POST",
			headers: { "Content-Type": "application/json", "Content-Encoding": "gzip" },
			body: gzipSync(Buffer.alloc(10_000_000)),
		});

		expect((await response.json()).code).toBe("payload_too_large");
	});

	it("hides the cause of a 500 from the client and logs it", async () => {
		const dependencies = createTestDependencies(server, {});
		vi.spyOn(dependencies.requestPool, "query").mockRejectedValue(new Error("internal cause"));

		const response = await supertest(createApp(dependencies)).get("/health/ready").expect(500);

		expect(response.text).not.toContain("internal cause");
		expect(server.logLines.join()).toContain("internal cause");
	});
});

describe("the log", () => {
	it("holds no password, code, token or address of a sign-in", async () => {
		const { email, password } = await createUserWithPassword(server);
		const code = await receiveCode(server, email);
		await server.client.post("/auth/code/verify").send({ email, code });
		const { body } = await server.client.post("/auth/login").send({ email, password });
		await createClient(server.url, body.accessToken).get("/me").expect(200);

		const log = server.logLines.join();
		expect(log).toContain('"route":"/auth/login"');
		for (const secret of [email, password, `"${code}`, body.accessToken, body.refreshToken]) {
			expect(log).not.toContain(secret);
		}
	});

	it("holds the route pattern instead of ids and search text", async () => {
		const admin = await (await createTestOrganisation(server)).createAdmin();

		await admin.client.get(`/people/${admin.membershipId}?search=Okafor`).expect(200);

		const log = server.logLines.join();
		expect(log).toContain('"route":"/people/:id"');
		expect(log).not.toMatch(new RegExp(`${admin.membershipId}|Okafor`));
	});
});

describe("without a database", () => {
	async function createDisconnectedClient() {
		return supertest(createApp(await createDependenciesWithoutDatabase(server)));
	}

	it("is live", async () => {
		await (await createDisconnectedClient()).get("/health/live").expect(200, { status: "ok" });
	});

	it("is not ready, and says when to retry", async () => {
		const response = await (await createDisconnectedClient()).get("/health/ready");

		expect(response.body).toMatchObject({ status: 503, code: "service_unavailable" });
		expect(response.headers["retry-after"]).toBe("2");
	});
});

describe("a route at its concurrency limit", () => {
	async function startLimitedInstance() {
		const mailer = createBlockingMailer();
		const config = { ...server.dependencies.config, routeConcurrencyLimit: 1 };
		const { url, stop } = await startInstance({ ...server.dependencies, config, mailer });
		onTestFinished(() => {
			mailer.finished.resolve();
			return stop();
		});
		const client = createClient(url);
		const requestCode = async () =>
			await client.post("/auth/code/request").send({ email: createEmail() });
		return { url, client, mailer, requestCode };
	}

	it("sheds a request with 503 and Retry-After", async () => {
		const { mailer, requestCode } = await startLimitedInstance();
		void requestCode();
		await mailer.started.promise;

		const response = await requestCode();

		expect(response.body).toMatchObject({ status: 503, code: "service_unavailable" });
		expect(response.headers["retry-after"]).toBe("1");
	});

	it("does not affect another route", async () => {
		const { client, mailer, requestCode } = await startLimitedInstance();
		void requestCode();
		await mailer.started.promise;

		await client.get("/health/ready").expect(200);
	});

	it("accepts a request again after a failed one", async () => {
		const { client } = await startLimitedInstance();
		await client.post("/auth/logout").send({}).expect(400);

		await client.post("/auth/logout").send({ refreshToken: "unknown" }).expect(200);
	});

	it("does not count a client that is still sending its body", async () => {
		const { url, client } = await startLimitedInstance();
		const headers = { "Content-Type": "application/json", Expect: "100-continue" };
		const slowRequest = sendHttpRequest(`${url}/auth/logout`, { method: "POST", headers });
		await once(slowRequest, "continue");

		const response = await client.post("/auth/logout").send({ refreshToken: "unknown" });
		await once(slowRequest.end("{}"), "response");

		expect(response.status).toBe(200);
	});
});
