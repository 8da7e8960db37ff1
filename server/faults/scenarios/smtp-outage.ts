import assert from "node:assert/strict";
import sql from "sql-template-tag";
import { executeStatement } from "../../src/database/query.ts";
import { assertOnlyRetryableFailures, createRoster, sendRequest } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { waitUntil } from "../support/timing.ts";

const MESSAGE_COUNT = 200;

/** Queues invitations while the mail server is down, then brings it back. */
export async function interruptSmtp({ database, smtp, data }: ScenarioContext): Promise<string> {
	const { admin, organisation } = data;
	const emails = Array.from({ length: MESSAGE_COUNT }, (_, index) => `invitee${index}@example.com`);
	await smtp.stop();

	const roster = createRoster(emails, organisation.expiresOn);
	assert.equal((await sendRequest(admin, "/imports", roster, "text/csv")).status, 200);
	assertOnlyRetryableFailures([
		await sendRequest(admin, "/auth/code/request", { email: admin.email }),
	]);
	const findFailed = sql`select from outbox_messages where attempt_count > 0`;
	await waitUntil(
		"a delivery fails",
		async () => (await executeStatement(database, findFailed)) > 0,
	);

	await smtp.start();
	const deliveryMs = await waitUntil("every message arrives", () =>
		emails.every((email) => smtp.recipients.includes(email)),
	);

	assert.equal(smtp.recipients.length, MESSAGE_COUNT, "A message arrived twice");
	return `${MESSAGE_COUNT} queued messages arrived once each, ${deliveryMs} ms after the outage`;
}
