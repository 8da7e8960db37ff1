import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/test-server.ts";
import { createBatchedQuery } from "./batch.ts";

const server = setUpTestServer();

const divideSixty = createBatchedQuery(
	"divide_sixty",
	`
		select index, 60 / divisor as quotient, txid_current() as transaction_id
		from json_to_recordset($1) as input (index int, divisor int)
		where divisor >= 0 order by divisor`,
);

function divideConcurrently(...divisors) {
	return divisors.map((divisor) => divideSixty(server.dependencies.requestPool, { divisor }));
}

describe("createBatchedQuery", () => {
	it("gives each call its own row, or null, in whatever order the rows arrive", async () => {
		const rows = await Promise.all(divideConcurrently(6, -1, 2));

		expect(rows).toMatchObject([{ quotient: 10 }, null, { quotient: 30 }]);
	});

	it("runs concurrent calls in one transaction", async () => {
		const [first, second] = await Promise.all(divideConcurrently(1, 2));

		expect(first.transactionId).toBe(second.transactionId);
	});

	it("queries the database again for an input that it has seen", async () => {
		const input = { divisor: 1 };
		const first = await divideSixty(server.dependencies.requestPool, input);

		const second = await divideSixty(server.dependencies.requestPool, input);

		expect(second.transactionId).not.toBe(first.transactionId);
	});

	it("rejects every call of a statement that fails", async () => {
		const results = await Promise.allSettled(divideConcurrently(1, 0));

		expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
	});
});
