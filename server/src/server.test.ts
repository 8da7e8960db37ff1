import sql from "sql-template-tag";
import { describe, expect, it, onTestFinished } from "vitest";
import { createEmail } from "../test/accounts.ts";
import { replaceDatabaseName } from "../test/databases.ts";
import { queryAsOwner } from "../test/fixtures.ts";
import {
	createBlockingMailer,
	createDependenciesWithoutDatabase,
	createTestDependencies,
} from "../test/instances.ts";
import { setUpTestServer, startInstance } from "../test/test-server.ts";
import { createApp } from "./app.ts";
import { runInTransaction } from "./database/transaction.ts";
import { startServer } from "./server.ts";

const server = setUpTestServer();

function start(dependencies) {
	return startServer(dependencies, createApp(dependencies), []);
}

async function renameMigration(name, newName) {
	const rename = (from, to) =>
		queryAsOwner(
			server,
			sql`update migrations.applied_migrations set name = ${to} where name = ${from}`,
		);
	await rename(name, newName);
	onTestFinished(() => rename(newName, name));
}

describe("start-up", () => {
	it("refuses a pending migration and names it", async () => {
		await renameMigration("004_audit", "another_migration");

		await expect(start(createTestDependencies(server, {}))).rejects.toThrow(
			"Pending migrations 004_audit: run `npm run migrate` first",
		);
	});

	it("accepts a database that a newer release has migrated", async () => {
		await queryAsOwner(
			server,
			sql`insert into migrations.applied_migrations (name, run_on) values ('999_newer', now())`,
		);

		const { url, stop } = await startInstance(server.dependencies);
		onTestFinished(stop);

		expect((await fetch(`${url}/health/ready`)).status).toBe(200);
	});

	it("refuses a database without a schema", async () => {
		const databaseUrl = replaceDatabaseName(server.dependencies.config.databaseUrl, "postgres");

		await expect(start(createTestDependencies(server, { databaseUrl }))).rejects.toThrow(
			"has no schema",
		);
	});

	it("names DATABASE_URL when the database is unreachable", async () => {
		await expect(start(await createDependenciesWithoutDatabase(server))).rejects.toThrow(
			"Cannot reach PostgreSQL at DATABASE_URL",
		);
	});
});

describe("connections", () => {
	it("stay open for longer than a load balancer's 60 seconds", async () => {
		const { headers } = await fetch(`${server.url}/health/live`);

		expect(headers.get("Keep-Alive")).toBe("timeout=75");
	});

	it.each(["requestPool", "ownerPool"])("of %s time out before the app does", async (poolName) => {
		const { rows } = await server.dependencies[poolName].query("show statement_timeout");

		expect(rows).toEqual([{ statement_timeout: "8s" }]);
	});

	it("are not reused after a statement timeout in a transaction", async () => {
		const { requestPool } = createTestDependencies(server, {});

		const transaction = runInTransaction(requestPool, (client) =>
			client.query("set local statement_timeout = 1; select pg_sleep(5)"),
		);

		await expect(transaction).rejects.toThrow("statement timeout");
		expect(requestPool.totalCount).toBe(0);
	});
});

describe("stop", () => {
	it("answers a request in progress and closes its keep-alive connection", async () => {
		const mailer = createBlockingMailer();
		const { url, stop } = await startInstance({ ...server.dependencies, mailer });
		const response = fetch(`${url}/auth/code/request`, {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ email: createEmail() }),
		});
		await mailer.started.promise;

		const stopped = stop();
		mailer.finished.resolve();

		expect((await response).status).toBe(200);
		await stopped;
	});
});
