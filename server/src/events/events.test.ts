import { on, once } from "node:events";
import { createServer } from "node:http";
import sql from "sql-template-tag";
import { describe, expect, it, onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { createTestOrganisation, queryAsOwner } from "../../test/fixtures.ts";
import { setUpTestServer, startInstance } from "../../test/test-server.ts";
import { startEventServer } from "./event-server.ts";

const server = setUpTestServer();

async function openSocket(url = server.url, options = {}) {
	const socket = new WebSocket(`${url.replace("http", "ws")}/events`, options);
	onTestFinished(() => socket.terminate());
	const messages = on(socket, "message");
	const closeCode = new Promise((resolve) => socket.on("close", resolve));
	await once(socket, "open");
	const readEvent = async () => JSON.parse((await messages.next()).value[0]);
	const authenticate = (accessToken) =>
		socket.send(JSON.stringify({ type: "authenticate", accessToken }));
	return { socket, closeCode, readEvent, authenticate };
}

/** A subscription's first read makes the listener receive the notifications of earlier commits. */
async function flushNotifications(accessToken, url) {
	const { socket, authenticate, readEvent, closeCode } = await openSocket(url);
	authenticate(accessToken);
	await readEvent();
	socket.close();
	await closeCode;
}

async function subscribe({ accessToken }, url = server.url, options = {}) {
	// A late notification of the fixtures' own inserts would cause an additional card.changed.
	await flushNotifications(accessToken, url);
	const connection = await openSocket(url, options);
	connection.authenticate(accessToken);
	expect(await connection.readEvent()).toEqual({ type: "ready" });
	return connection;
}

async function createHolder() {
	const organisation = await createTestOrganisation(server);
	const { siteId, roleId } = organisation;
	return { ...(await organisation.createHolder()), siteId, roleId, organisation };
}

function updateStatus({ cardId }, status) {
	return queryAsOwner(
		server,
		sql`update identity_records set status = ${status} where id = ${cardId}`,
	);
}

async function startTimedEventServer(timing) {
	const httpServer = createServer().listen(0, "127.0.0.1");
	await once(httpServer, "listening");
	const defaults = { authenticationTimeoutMs: 60_000, heartbeatIntervalMs: 60_000 };
	const events = await startEventServer(httpServer, server.dependencies, {
		...defaults,
		...timing,
	});
	onTestFinished(async () => {
		httpServer.close();
		await events.stop();
	});
	return { ...events, url: `http://127.0.0.1:${httpServer.address().port}` };
}

const SUSPENSION_EVENT = { type: "card.changed", version: 2, status: "suspended" };

describe("/events delivery", () => {
	it("sends a suspension with the new version", async () => {
		const holder = await createHolder();
		const { readEvent } = await subscribe(holder);

		await updateStatus(holder, "suspended");

		expect(await readEvent()).toEqual(SUSPENSION_EVENT);
	});

	it("sends a change made through one instance to a socket on another", async () => {
		const otherInstance = await startInstance(server.dependencies);
		onTestFinished(otherInstance.stop);
		const holder = await createHolder();
		const { readEvent } = await subscribe(holder, otherInstance.url);

		await updateStatus(holder, "suspended");

		expect(await readEvent()).toEqual(SUSPENSION_EVENT);
	});

	it("sends nothing about a colleague's card", async () => {
		const holder = await createHolder();
		const colleague = await holder.organisation.createHolder();
		const { readEvent } = await subscribe(holder);

		await updateStatus(colleague, "revoked");
		await updateStatus(holder, "suspended");

		expect(await readEvent()).toEqual(SUSPENSION_EVENT);
	});

	it.each([
		[
			"a renewal",
			(h) => sql`update identity_records set expires_on = '2029-01-01' where id = ${h.cardId}`,
		],
		[
			"a new accreditation",
			(h) => sql`
				insert into accreditations (org_id, identity_id, name)
				values (${h.organisationId}, ${h.cardId}, 'First aid')`,
		],
		[
			"a new site requirement",
			(h) => sql`
				insert into site_requirements (org_id, site_id, name)
				values (${h.organisationId}, ${h.siteId}, 'First aid')`,
		],
		["a site rename", (h) => sql`update sites set name = 'Renamed' where id = ${h.siteId}`],
		["a role rename", (h) => sql`update roles set name = 'Renamed' where id = ${h.roleId}`],
		[
			"an organisation rename",
			(h) => sql`update organisations set name = 'Renamed' where id = ${h.organisationId}`,
		],
	])("sends %s, which keeps the version", async (_change, createStatement) => {
		const holder = await createHolder();
		const { readEvent } = await subscribe(holder);

		await queryAsOwner(server, createStatement(holder));

		expect(await readEvent()).toEqual({ type: "card.changed", version: 1, status: "active" });
	});

	it.each([
		["an appRole change", "approved", sql`app_role = 'verifier'`],
		["an approval", "pending", sql`state = 'approved'`],
	])("sends %s as membership.changed", async (_change, state, assignment) => {
		const member = await (await createTestOrganisation(server)).createMember({ state });
		const { readEvent } = await subscribe(member);

		await queryAsOwner(
			server,
			sql`update memberships set ${assignment} where id = ${member.membershipId}`,
		);

		expect(await readEvent()).toEqual({ type: "membership.changed" });
	});

	it("sends a change that was committed while the listener was disconnected", async () => {
		const holder = await createHolder();
		const { readEvent } = await subscribe(holder);
		await queryAsOwner(
			server,
			sql`
				select pg_terminate_backend(pid) from pg_stat_activity
				where datname = current_database() and application_name = 'crewmark_listener'`,
		);

		await updateStatus(holder, "suspended");

		expect(await readEvent()).toEqual(SUSPENSION_EVENT);
	});

	it("sends heartbeats", async () => {
		const { url } = await startTimedEventServer({ heartbeatIntervalMs: 300 });
		const { readEvent } = await subscribe(await createHolder(), url);

		expect(await readEvent()).toEqual({ type: "heartbeat" });
	});

	it("counts the open sockets", async () => {
		const { url, getSocketCount } = await startTimedEventServer({});

		await subscribe(await createHolder(), url);

		expect(getSocketCount()).toBe(1);
	});
});

describe("/events closing", () => {
	it.each([
		[
			4401,
			"the session is revoked",
			(h) => sql`update sessions set revoked_at = get_current_time() where id = ${h.sessionId}`,
		],
		[
			4403,
			"the membership is removed",
			(h) => sql`update memberships set state = 'removed' where id = ${h.membershipId}`,
		],
		[
			4403,
			"the membership is deleted",
			(h) => sql`delete from memberships where id = ${h.membershipId}`,
		],
	])("closes with %i when %s", async (expectedCode, _cause, createStatement) => {
		const holder = await createHolder();
		const { closeCode } = await subscribe(holder);

		await queryAsOwner(server, createStatement(holder));

		expect(await closeCode).toBe(expectedCode);
	});

	it.each([
		[4401, "an invalid access token", '{"type":"authenticate","accessToken":"invalid"}'],
		[4401, "malformed JSON", "{"],
		[1009, "an oversized message", "x".repeat(2000)],
	])("closes with %i after %s", async (expectedCode, _cause, message) => {
		const { socket, closeCode } = await openSocket();

		socket.send(message);

		expect(await closeCode).toBe(expectedCode);
	});

	it("closes a socket that never authenticates", async () => {
		const { url } = await startTimedEventServer({ authenticationTimeoutMs: 10 });

		const { closeCode } = await openSocket(url);

		expect(await closeCode).toBe(4408);
	});

	it("terminates a socket that answers no ping", async () => {
		const { url } = await startTimedEventServer({ heartbeatIntervalMs: 300 });

		const { closeCode } = await subscribe(await createHolder(), url, { autoPong: false });

		expect(await closeCode).toBe(1006);
	});

	it("closes with 1001 when the server stops", async () => {
		const instance = await startInstance(server.dependencies);
		const { closeCode } = await subscribe(await createHolder(), instance.url);

		await instance.stop();

		expect(await closeCode).toBe(1001);
	});
});
