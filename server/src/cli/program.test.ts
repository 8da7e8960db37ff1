import { randomUUID } from "node:crypto";
import { parseEnv } from "node:util";
import { describe, expect, it } from "vitest";
import { createEmail, signInWithCode } from "../../test/accounts.ts";
import { createTestOrganisation, listAuditEntries } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { readConfig } from "../config.ts";
import { createProgram } from "./program.ts";

const server = setUpTestServer();

async function runCommand(name: string, options: Record<string, string> = {}) {
	const lines: string[] = [];
	const variables = { DATABASE_URL: server.dependencies.config.databaseUrl };
	const program = createProgram(variables, (line) => lines.push(line));
	for (const command of program.commands) {
		command.exitOverride().configureOutput({ writeErr() {} });
	}
	await program.parseAsync([name, ...Object.entries(options).flat()], { from: "user" });
	return lines.join("\n");
}

function createOrganisation(options = {}) {
	return runCommand("create-organisation", {
		"--name": `Rail ${randomUUID()}`,
		"--time-zone": "Europe/London",
		"--admin-email": createEmail(),
		...options,
	});
}

describe("create-organisation", () => {
	it("lets the administrator sign in with a code", async () => {
		const email = createEmail();
		await createOrganisation({ "--admin-email": email.toUpperCase() });

		const { client } = await signInWithCode(server, email);

		const { memberships } = (await client.get("/me")).body;
		expect(memberships).toMatchObject([{ appRole: "admin", state: "approved" }]);
	});

	it("prints an invite code that a worker can apply with", async () => {
		const inviteCode = (await createOrganisation()).match(/Invite code: (\w+)/)[1];
		const { client } = await signInWithCode(server);

		const response = await client.post("/memberships").send({ inviteCode, fullName: "Mei Lin" });

		expect(response.status).toBe(201);
	});

	it.each([
		["--time-zone", "Atlantis", "IANA name"],
		["--admin-email", "priya", "Invalid email address"],
		["--name", " ", "Too small"],
	])("rejects %s %j", async (option, value, expectedMessage) => {
		await expect(createOrganisation({ [option]: value })).rejects.toThrow(expectedMessage);
	});

	it("rejects the name of an existing organisation", async () => {
		await createOrganisation({ "--name": "Société Rail" });

		await expect(createOrganisation({ "--name": "societe rail" })).rejects.toThrow("exists");
	});
});

describe("add-admin", () => {
	it("approves a removed member as admin under their existing name", async () => {
		const organisation = await createTestOrganisation(server, { name: "Quay Works" });
		const { client, email } = await organisation.createMember({ state: "removed" });

		await runCommand("add-admin", { "--organisation": "quay works", "--admin-email": email });

		expect((await client.get("/me")).body.memberships).toMatchObject([
			{ appRole: "admin", state: "approved", fullName: "Amara Okafor" },
		]);
	});

	it("writes an audit entry without an actor", async () => {
		const { id } = await createTestOrganisation(server);

		await runCommand("add-admin", { "--organisation": id, "--admin-email": createEmail() });

		expect(await listAuditEntries(server, id)).toMatchObject([
			{ action: "membership.approve", actorId: null, details: { appRole: "admin" } },
		]);
	});

	it("lists the ids of organisations that share the name", async () => {
		const { id } = await createTestOrganisation(server, { name: "Twin Rail" });
		await createTestOrganisation(server, { name: "Twin Rail" });

		const options = { "--organisation": "Twin Rail", "--admin-email": createEmail() };

		await expect(runCommand("add-admin", options)).rejects.toThrow(id);
	});
});

describe("generate-keys", () => {
	it("prints settings that the server accepts", async () => {
		const keys = parseEnv(await runCommand("generate-keys", { "--key-id": "2" }));

		const config = readConfig({
			DATABASE_URL: "postgres://localhost/crewmark",
			SMTP_URL: "smtp://localhost",
			MAIL_FROM: "crewmark@example.com",
			...keys,
		});

		expect(config.signingKeys.activeKey.keyId).toBe(2);
	});
});
