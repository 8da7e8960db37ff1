import assert from "node:assert/strict";
import sql from "sql-template-tag";
import { executeStatement } from "../../src/database/query.ts";
import { createRoster, sendRequest } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { waitUntil } from "../support/timing.ts";

const IMPORT_ROW_COUNT = 5000;

/** Kills the server while an import has written rows that it has not committed. */
export async function killServer({
	database,
	instance,
	data,
	load,
}: ScenarioContext): Promise<string> {
	const emails = Array.from(
		{ length: IMPORT_ROW_COUNT },
		(_, index) => `killed${index}@example.com`,
	);
	const roster = createRoster(emails, data.organisation.expiresOn);
	const importReply = sendRequest(data.admin, "/imports", roster, "text/csv");
	const findWriter = sql`
		select from pg_locks where relation = 'outbox_messages'::regclass and mode = 'RowExclusiveLock'`;
	await waitUntil(
		"the import writes",
		async () => (await executeStatement(database, findWriter)) > 0,
	);

	await instance.stop("SIGKILL");
	assert.equal(
		(await importReply).status,
		null,
		"The import finished before the server was killed",
	);
	await instance.start();
	await load.waitForSuccesses(200);

	const storedRowCount = await executeStatement(
		database,
		sql`
			select from invitations where email = any (${emails})
			union all select from outbox_messages where recipient = any (${emails})`,
	);
	assert.equal(storedRowCount, 0, "The interrupted import is half applied");
	return `an interrupted import of ${IMPORT_ROW_COUNT} rows left none`;
}
