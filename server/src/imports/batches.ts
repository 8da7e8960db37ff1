import { setImmediate as yieldToEventLoop } from "node:timers/promises";

const BATCH_SIZE = 500;

/** Lets the event loop run before each batch, so that other requests are answered meanwhile. */
export async function* generateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
	for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
		await yieldToEventLoop();
		yield items.slice(offset, offset + BATCH_SIZE);
	}
}

export async function mapInBatches<Item, Result>(
	items: Item[],
	transform: (item: Item) => Result,
): Promise<Result[]> {
	const results: Result[] = [];
	for await (const batch of generateBatches(items)) results.push(...batch.map(transform));
	return results;
}
