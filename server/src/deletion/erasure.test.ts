import sql, { raw } from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { receiveCode, signInWithCode } from "../../test/accounts.ts";
import {
	createJpeg,
	createTestOrganisation,
	insertRow,
	queryAsOwner,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { queueExpiryRemindersJob } from "../reminders/expiry-job.ts";

const server = setUpTestServer();

/** Every row of every table as text, in which bytea is hexadecimal. */
async function dumpDatabase() {
	const tables = await queryAsOwner(
		server,
		sql`select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
	);
	const lines = [];
	for (const { name } of tables) {
		const rows = await queryAsOwner(server, sql`select t::text as line from ${raw(name)} t`);
		lines.push(...rows.map(({ line }) => ({ table: name, line: line.toLowerCase() })));
	}
	return lines;
}

async function listTablesContaining(...texts) {
	const patterns = texts.flatMap((text) => [text.toLowerCase(), Buffer.from(text).toString("hex")]);
	const lines = await dumpDatabase();
	const matches = lines.filter(({ line }) => patterns.some((pattern) => line.includes(pattern)));
	return [...new Set(matches.map(({ table }) => table))];
}

function invite(organisation, admin, person) {
	return admin.client
		.post("/invitations")
		.send({
			...person,
			employmentType: "employee",
			roleId: organisation.roleId,
			siteId: organisation.siteId,
			expiresOn: "2027-03-30",
		})
		.expect(201);
}

describe("a dump of the database", () => {
	it("holds no name, e-mail address or photo after an admin completes the deletion", async () => {
		const person = { email: "zenobia@example.com", fullName: "Zenobia Quillfeather" };
		const organisation = await createTestOrganisation(server);
		const admin = await organisation.createAdmin();
		await invite(organisation, admin, person);
		const holder = await organisation.createHolder(
			{ expires_on: "2027-03-30", compliance_notes: "Quillfeather needs an escort" },
			{ email: person.email, full_name: person.fullName, app_role: "admin" },
		);
		await invite(organisation, holder, { email: "colleague@example.com", fullName: "Owen Pryce" });
		await insertRow(server, "accreditations", {
			org_id: organisation.id,
			identity_id: holder.cardId,
			name: "First aid",
			notes: "Certificate of Z. Quillfeather",
		});
		await signInWithCode(server, person.email, { deviceName: "Zenobia's phone" });
		await server.client.post("/auth/login").send({ email: person.email, password: "incorrect" });
		await receiveCode(server, person.email);
		await runJob(server.dependencies, queueExpiryRemindersJob);
		await admin.client
			.post(`/people/${holder.membershipId}/status`)
			.send({ status: "suspended", reason: "Zenobia's medical is overdue" })
			.expect(200);
		await holder.client.post("/deletion-requests");
		const personalData = ["Zenobia", "Quillfeather", (await createJpeg()).toString("hex")];
		expect(await listTablesContaining(...personalData)).toEqual(
			expect.arrayContaining(["audit_reasons", "invitations", "outbox_messages", "photos"]),
		);

		const { body } = await admin.client.get("/deletion-requests");
		await admin.client.post(`/deletion-requests/${body.items[0].id}/complete`).expect(200);

		expect(await listTablesContaining(...personalData)).toEqual([]);
	});

	it("holds nothing about an invited user without a membership who requested deletion", async () => {
		const person = { email: "ignatius@example.com", fullName: "Ignatius Thornbury" };
		const organisation = await createTestOrganisation(server);
		await invite(organisation, await organisation.createAdmin(), person);
		const { client } = await signInWithCode(server, person.email);

		await client.post("/deletion-requests").expect(201);

		expect(await listTablesContaining("Ignatius", "Thornbury")).toEqual([]);
	});
});
