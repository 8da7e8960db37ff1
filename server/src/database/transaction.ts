import type pg from "pg";
import sql from "sql-template-tag";
import type { Dependencies } from "../dependencies.ts";
import { isDatabaseUnavailable } from "./availability.ts";
import { executeStatement } from "./query.ts";

export type Transaction = pg.ClientBase;
export type TransactionBody<Result> = (transaction: Transaction) => Promise<Result>;

/** Resolves to false if the connection could not roll back. */
function rollBack(client: pg.PoolClient): Promise<boolean> {
	return client.query("rollback").then(
		() => true,
		() => false,
	);
}

/** Commits if `body` resolves and rolls back if it throws. */
export async function runInTransaction<Result>(
	pool: pg.Pool,
	body: TransactionBody<Result>,
): Promise<Result> {
	const client = await pool.connect();
	try {
		await client.query("begin");
		const result = await body(client);
		await client.query("commit");
		client.release();
		return result;
	} catch (error) {
		// A rollback would wait for a second timeout. Discarding the connection rolls back too.
		const isReusable = !isDatabaseUnavailable(error) && (await rollBack(client));
		client.release(!isReusable);
		throw error;
	}
}

/** A transaction that bypasses row-level security, in which get_current_time() is `clock`'s time. */
export function runOwnerTransaction<Result>(
	{ ownerPool, clock }: Pick<Dependencies, "ownerPool" | "clock">,
	body: TransactionBody<Result>,
): Promise<Result> {
	return runInTransaction(ownerPool, async (transaction) => {
		const now = clock.now().toISOString();
		await executeStatement(transaction, sql`select set_config('app.now', ${now}, true)`);
		return body(transaction);
	});
}
