import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import {
	createEmail,
	createUserWithPassword,
	getCardVersion,
	receiveCode,
	signInWithCode,
} from "../../test/accounts.ts";
import { createTestOrganisation, createTestUser } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runAuthorisedTransaction } from "../auth/authorisation.ts";
import { queryRow } from "../database/query.ts";

const server = setUpTestServer();
const newPassword = randomUUID();

async function setPasswordByCode({ client, email }) {
	return client.put("/me/password").send({ newPassword, code: await receiveCode(server, email) });
}

async function signInUserWithPassword() {
	const user = await createUserWithPassword(server);
	return { ...user, ...(await signInWithCode(server, user.email)) };
}

async function createContractor() {
	const organisation = await createTestOrganisation(server);
	const first = await organisation.createHolder();
	const user = { user_id: first.userId, email: first.email };
	const second = await (await createTestOrganisation(server)).createHolder({}, user);
	const getVersions = () =>
		Promise.all([first, second].map(({ cardId }) => getCardVersion(server, cardId)));
	return { organisation, first, second, getVersions };
}

describe("GET /me", () => {
	it("lists an admin's own membership and no other member's", async () => {
		const organisation = await createTestOrganisation(server);
		await organisation.createMember();
		const admin = await organisation.createAdmin();

		const { body } = await admin.client.get("/me");

		expect(body.memberships).toMatchObject([
			{ id: admin.membershipId, organisationName: "Test Rail", offlineHours: 72 },
		]);
	});

	it("returns the server's time and public keys", async () => {
		const { body } = await (await createTestUser(server)).client.get("/me");

		expect(body).toMatchObject({
			serverTime: server.clock.now().toISOString(),
			publicKeys: [{ keyId: 1, publicKey: expect.any(String) }],
		});
	});
});

describe("PATCH /me", () => {
	it("stores the language", async () => {
		const { client } = await createTestUser(server);

		await client.patch("/me").send({ language: "fr" });

		expect((await client.get("/me")).body.language).toBe("fr");
	});
});

describe("PUT /me/password", () => {
	it("sets a first password with a code", async () => {
		const user = await createTestUser(server);

		await setPasswordByCode(user);

		const credentials = { email: user.email, password: newPassword };
		expect((await server.client.post("/auth/login").send(credentials)).status).toBe(200);
	});

	it("replaces the password when the current one confirms it", async () => {
		const { client, email, password } = await signInUserWithPassword();

		await client.put("/me/password").send({ newPassword, currentPassword: password }).expect(200);

		expect((await server.client.post("/auth/login").send({ email, password })).status).toBe(401);
	});

	it.each([
		["no confirmation", {}, "validation_failed"],
		["a wrong password", { currentPassword: "wrong" }, "confirmation_failed"],
		["a wrong code", { code: "000000" }, "confirmation_failed"],
		["11 characters", { newPassword: "a".repeat(11), code: "000000" }, "validation_failed"],
		["129 characters", { newPassword: "a".repeat(129), code: "000000" }, "validation_failed"],
	])("rejects %s", async (_description, fields, expectedCode) => {
		const { client } = await signInUserWithPassword();

		const response = await client.put("/me/password").send({ newPassword, ...fields });

		expect(response.body.code).toBe(expectedCode);
	});

	it("locks after five wrong confirmations", async () => {
		const { client, password } = await signInUserWithPassword();
		const confirmWith = (currentPassword) =>
			client.put("/me/password").send({ newPassword, currentPassword });
		for (let index = 0; index < 5; index++) await confirmWith("wrong");

		expect((await confirmWith(password)).body.code).toBe("sign_in_locked");
	});

	it("revokes the other sessions and keeps the caller's", async () => {
		const { first, second } = await createContractor();

		await setPasswordByCode(first);

		const responses = [await first.client.get("/me"), await second.client.get("/me")];
		expect(responses.map(({ status }) => status)).toEqual([200, 401]);
	});

	it("increments the version of each of the user's cards", async () => {
		const { first, getVersions } = await createContractor();

		await setPasswordByCode(first);

		expect(await getVersions()).toEqual([2, 2]);
	});
});

describe("/me/sessions", () => {
	it("lists the caller's devices, the current one first", async () => {
		const email = createEmail();
		const { client } = await signInWithCode(server, email, { deviceName: "Pixel 9" });
		server.clock.advance(1000);
		await signInWithCode(server, email, { deviceName: "iPhone 17" });

		expect((await client.get("/me/sessions")).body.items).toMatchObject([
			{ deviceName: "Pixel 9", isCurrent: true },
			{ deviceName: "iPhone 17", isCurrent: false },
		]);
	});

	it("refuses a revoked session's access token at once", async () => {
		const { first, second } = await createContractor();

		await first.client.delete(`/me/sessions/${second.sessionId}`);

		expect((await second.client.get("/me")).status).toBe(401);
	});

	it("increments the version of each of the user's cards on revocation", async () => {
		const { first, second, getVersions } = await createContractor();

		await first.client.delete(`/me/sessions/${second.sessionId}`);

		expect(await getVersions()).toEqual([2, 2]);
	});

	it("leaves another user's session active", async () => {
		const [caller, other] = [await createTestUser(server), await createTestUser(server)];

		await caller.client.delete(`/me/sessions/${other.sessionId}`);

		expect((await other.client.get("/me")).status).toBe(200);
	});
});

describe("revoke_member_sessions()", () => {
	function revokeMemberSessions(caller, { membershipId }) {
		return runAuthorisedTransaction(server.dependencies, caller, "user", (transaction) =>
			queryRow(transaction, sql`select revoke_member_sessions(${membershipId})`),
		);
	}

	it("ends the member's session in another organisation too", async () => {
		const { organisation, first, second } = await createContractor();

		await revokeMemberSessions(await organisation.createAdmin(), first);

		expect((await second.client.get("/me")).status).toBe(401);
	});

	it.each([
		["a verifier", (organisation) => organisation.createVerifier()],
		[
			"another organisation's admin",
			async () => (await createTestOrganisation(server)).createAdmin(),
		],
	])("does nothing for %s", async (_description, createCaller) => {
		const { organisation, first } = await createContractor();

		await revokeMemberSessions(await createCaller(organisation), first);

		expect((await first.client.get("/me")).status).toBe(200);
	});
});
