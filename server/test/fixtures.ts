import { randomInt, randomUUID } from "node:crypto";
import { addDays } from "date-fns";
import sharp from "sharp";
import sql from "sql-template-tag";
import { signAccessToken } from "../src/auth/access-token.ts";
import { queryRows, type Statement } from "../src/database/query.ts";
import { runOwnerTransaction } from "../src/database/transaction.ts";
import { insertTableRow } from "./insert-table-row.ts";
import { createClient, type TestServer } from "./test-server.ts";

type Columns = Record<string, unknown>;
type Row = Record<string, string>;

/** Runs `statement` without row-level security, at the test clock's time. */
export function queryAsOwner<Result = Row>(server: TestServer, statement: Statement) {
	return runOwnerTransaction(server.dependencies, (transaction) =>
		queryRows<Result>(transaction, statement),
	);
}

export function insertRow(server: TestServer, table: string, columns: Columns) {
	return runOwnerTransaction(server.dependencies, (transaction) =>
		insertTableRow<Row>(transaction, table, columns),
	);
}

export function createJpeg({ width = 600, height = 600, background = "#7799bb" } = {}) {
	return sharp({ create: { width, height, channels: 3, background } })
		.jpeg()
		.toBuffer();
}

/** Creates a profile and a session. `client` sends an access token that never expires. */
export async function createTestUser(server: TestServer, email = `${randomUUID()}@example.com`) {
	const { userId } = await insertRow(server, "profiles", { email });
	return { email, ...(await createTestSession(server, userId, null)) };
}

export async function createTestSession(
	server: TestServer,
	userId: string,
	organisationId: string | null,
) {
	const { id: sessionId } = await insertRow(server, "sessions", {
		user_id: userId,
		org_id: organisationId,
		expires_at: addDays(server.clock.now(), 30),
	});
	const claims = { userId, sessionId, organisationId };
	// Signed in the future, so that advancing the clock does not expire it.
	const clock = { now: () => new Date("2100-01-01") };
	const accessToken = signAccessToken(claims, { authKey: server.dependencies.authKey, clock });
	return { ...claims, accessToken, client: createClient(server.url, accessToken) };
}

/** Creates an organisation with one site and one role, and factories for its members. */
export async function createTestOrganisation(server: TestServer, columns: Columns = {}) {
	const { id, inviteCode } = await insertRow(server, "organisations", {
		name: "Test Rail",
		time_zone: "Europe/London",
		invite_code: String(randomInt(1e7, 1e8)).replace(/[01]/g, "X"),
		...columns,
	});
	const site = await insertRow(server, "sites", { org_id: id, name: "North Depot" });
	const role = await insertRow(server, "roles", { org_id: id, name: "Engineer" });

	/** An approved holder without a card, unless `memberColumns` says otherwise. */
	async function createMember(memberColumns: Columns = {}) {
		const email = String(memberColumns.email ?? `${randomUUID()}@example.com`);
		const userId = String(
			memberColumns.user_id ?? (await insertRow(server, "profiles", { email })).userId,
		);
		const membership = await insertRow(server, "memberships", {
			org_id: id,
			user_id: userId,
			email,
			full_name: "Amara Okafor",
			state: "approved",
			...memberColumns,
		});
		const session = await createTestSession(server, userId, id);
		return { ...session, email, membershipId: membership.id };
	}

	/** A member with an active card that expires on 2028-03-31. */
	async function createHolder(cardColumns: Columns = {}, memberColumns: Columns = {}) {
		const member = await createMember(memberColumns);
		const owner = { org_id: id, membership_id: member.membershipId };
		const jpeg = await createJpeg();
		const photo = await insertRow(server, "photos", { ...owner, jpeg, thumbnail_jpeg: jpeg });
		const card = await insertRow(server, "identity_records", {
			...owner,
			employment_type: "employee",
			role_id: role.id,
			site_id: site.id,
			photo_id: photo.id,
			card_number: `T${randomInt(1e9)}`,
			expires_on: "2028-03-31",
			...cardColumns,
		});
		return { ...member, cardId: card.id, cardNumber: card.cardNumber, photoId: photo.id };
	}

	return {
		id,
		inviteCode,
		siteId: site.id,
		roleId: role.id,
		createMember,
		createHolder,
		createVerifier: () => createMember({ app_role: "verifier", full_name: "Grace Mensah" }),
		createAdmin: () => createMember({ app_role: "admin", full_name: "Priya Nair" }),
	};
}

/** Oldest first, each with its free-text `reason`. */
export function listAuditEntries(server: TestServer, organisationId: string) {
	return queryAsOwner(
		server,
		sql`
			select e.*, r.reason
			from audit_entries e left join audit_reasons r on r.audit_entry_id = e.id
			where e.org_id = ${organisationId} order by e.id`,
	);
}

export type TestOrganisation = Awaited<ReturnType<typeof createTestOrganisation>>;
export type TestMember = Awaited<ReturnType<TestOrganisation["createMember"]>>;
