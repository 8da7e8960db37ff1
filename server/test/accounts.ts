import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { hashPassword } from "../src/auth/passwords.ts";
import { insertRow, queryAsOwner } from "./fixtures.ts";
import { createClient, type TestServer } from "./test-server.ts";

export function createEmail() {
	return `${randomUUID()}@example.com`;
}

/** Requests a code for `email` and reads it from the mail. */
export async function receiveCode(server: TestServer, email: string) {
	await server.client.post("/auth/code/request").send({ email }).expect(200);
	return String(server.sentMail.at(-1)?.text.match(/\d{6}/));
}

export async function signInWithCode(server: TestServer, email = createEmail(), fields = {}) {
	const code = await receiveCode(server, email);
	const { body } = await server.client
		.post("/auth/code/verify")
		.send({ email, code, ...fields })
		.expect(200);
	return { ...body, email, client: createClient(server.url, body.accessToken) };
}

export async function createUserWithPassword(server: TestServer, password: string = randomUUID()) {
	const email = createEmail();
	await insertRow(server, "profiles", { email, password_hash: await hashPassword(password) });
	return { email, password };
}

export async function getCardVersion(server: TestServer, cardId: string) {
	const [card] = await queryAsOwner(
		server,
		sql`select version from identity_records where id = ${cardId}`,
	);
	return card?.version;
}
