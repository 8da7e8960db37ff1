import { hoursToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { getCardVersion, signInWithCode } from "../../test/accounts.ts";
import { createTestOrganisation, queryAsOwner } from "../../test/fixtures.ts";
import { createClient, setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();
const DAY_MS = hoursToMilliseconds(24);

function refresh({ refreshToken }, organisationId?) {
	return server.client.post("/auth/refresh").send({ refreshToken, organisationId });
}

async function signInHolder() {
	const holder = await (await createTestOrganisation(server)).createHolder();
	return { holder, session: await signInWithCode(server, holder.email) };
}

async function joinAnotherOrganisation({ userId, email }, state = "approved") {
	const organisation = await createTestOrganisation(server);
	await organisation.createMember({ user_id: userId, email, state });
	return organisation;
}

describe("POST /auth/refresh", () => {
	it("returns a new refresh token and a working access token", async () => {
		const session = await signInWithCode(server);

		const { body } = await refresh(session);

		expect(body.refreshToken).not.toBe(session.refreshToken);
		expect((await createClient(server.url, body.accessToken).get("/me")).status).toBe(200);
	});

	it("accepts the previous token again after a lost reply", async () => {
		const session = await signInWithCode(server);
		await refresh(session);

		const retry = await refresh(session);

		expect((await refresh(retry.body)).status).toBe(200);
	});

	it("revokes the session when a superseded token is reused", async () => {
		const session = await signInWithCode(server);
		const latest = await refresh((await refresh(session)).body);

		const reuse = await refresh(session);

		expect([reuse.status, (await refresh(latest.body)).status]).toEqual([401, 401]);
	});

	it("revokes the session when a successor that a retry replaced is used", async () => {
		const session = await signInWithCode(server);
		const replaced = await refresh(session);
		await refresh(session);

		await refresh(replaced.body);

		expect((await session.client.get("/me")).status).toBe(401);
	});

	it("increments the card version when reuse revokes the session", async () => {
		const { holder, session } = await signInHolder();
		await refresh((await refresh(session)).body);

		await refresh(session);

		expect(await getCardVersion(server, holder.cardId)).toBe(2);
	});

	it("returns 401 for a token that it never issued", async () => {
		const response = await refresh({ refreshToken: "unknown" });

		expect(response.body).toMatchObject({ status: 401, code: "unauthenticated" });
	});

	it("extends the session by 30 days from each use", async () => {
		const session = await signInWithCode(server);
		server.clock.advance(29 * DAY_MS);
		const { body } = await refresh(session);
		server.clock.advance(29 * DAY_MS);

		expect((await refresh(body)).status).toBe(200);
	});

	it("returns 401 after 30 days without use", async () => {
		const session = await signInWithCode(server);
		server.clock.advance(30 * DAY_MS);

		expect((await refresh(session)).status).toBe(401);
	});
});

describe("the organisation of a session", () => {
	it("is that of an approved membership at sign-in, before an older pending one", async () => {
		const applicant = await (await createTestOrganisation(server)).createMember({
			state: "pending",
		});
		server.clock.advance(1000);
		const approving = await joinAnotherOrganisation(applicant);

		const session = await signInWithCode(server, applicant.email);

		expect(session.organisationId).toBe(approving.id);
	});

	it("stays switched on the next refresh", async () => {
		const { holder, session } = await signInHolder();
		const other = await joinAnotherOrganisation(holder, "pending");
		const switched = await refresh(session, other.id);

		expect((await refresh(switched.body)).body.organisationId).toBe(other.id);
	});

	it("is unchanged by a switch to an organisation without a membership", async () => {
		const { holder, session } = await signInHolder();
		const other = await createTestOrganisation(server);

		expect((await refresh(session, other.id)).body.organisationId).toBe(holder.organisationId);
	});

	it("becomes null when the only membership no longer exists", async () => {
		const { holder, session } = await signInHolder();
		await queryAsOwner(server, sql`delete from memberships where id = ${holder.membershipId}`);

		const response = await refresh(session, holder.organisationId);

		expect([response.status, response.body.organisationId]).toEqual([200, null]);
	});
});

describe("POST /auth/logout", () => {
	const signOut = ({ refreshToken }) => server.client.post("/auth/logout").send({ refreshToken });

	it("invalidates both tokens", async () => {
		const session = await signInWithCode(server);

		await signOut(session);

		const responses = [await session.client.get("/me"), await refresh(session)];
		expect(responses.map(({ status }) => status)).toEqual([401, 401]);
	});

	it("leaves the card version unchanged", async () => {
		const { holder, session } = await signInHolder();

		await signOut(session);

		expect(await getCardVersion(server, holder.cardId)).toBe(1);
	});

	it("succeeds when repeated", async () => {
		const session = await signInWithCode(server);
		await signOut(session);

		expect((await signOut(session)).status).toBe(200);
	});
});
