import DataLoader from "dataloader";
import { type Database, queryRows } from "./query.ts";

/** PostgreSQL runs a statement on one core, so a burst finishes sooner as several batches. */
const MAX_BATCH_SIZE = 8;

/**
 * Returns a function that queries at most one row for an input. The calls made in one turn of the
 * event loop share statements, and so round trips and commits; a lone call waits for no other.
 *
 * `text` receives the inputs as a JSON array in $1, each with its `index`, and selects that `index`.
 */
export function createBatchedQuery<Input extends object, Row>(
	name: string,
	text: string,
): (database: Database, input: Input) => Promise<Row | null> {
	const loaders = new WeakMap<Database, DataLoader<Input, Row | null>>();

	async function queryBatch(database: Database, inputs: readonly Input[]): Promise<(Row | null)[]> {
		const values = [JSON.stringify(inputs.map((input, index) => ({ ...input, index })))];
		const rows = await queryRows<Row & { index: number }>(database, { name, text, values });
		const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
		return inputs.map((_input, index) => rowsByIndex.get(index) ?? null);
	}

	return (database, input) => {
		const loader =
			loaders.get(database) ??
			new DataLoader((inputs) => queryBatch(database, inputs), {
				cache: false,
				maxBatchSize: MAX_BATCH_SIZE,
				batchScheduleFn: setImmediate,
			});
		loaders.set(database, loader);
		return loader.load(input);
	};
}
