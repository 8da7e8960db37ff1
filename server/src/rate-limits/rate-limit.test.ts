import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/test-server.ts";
import { consumeRateLimit } from "./rate-limit.ts";

const server = setUpTestServer();
const LIMIT = { name: "test", maxRequests: 3, windowMs: 60_000 };

async function countAllowedRequests(subject: string) {
	const results = await Promise.allSettled(
		Array.from({ length: 10 }, () => consumeRateLimit(server.dependencies, LIMIT, subject)),
	);
	return results.filter(({ status }) => status === "fulfilled").length;
}

describe("consumeRateLimit", () => {
	it("allows maxRequests of 10 concurrent requests", async () => {
		expect(await countAllowedRequests(randomUUID())).toBe(3);
	});

	it("counts each subject separately", async () => {
		await countAllowedRequests(randomUUID());

		expect(await countAllowedRequests(randomUUID())).toBe(3);
	});

	it("starts a new window after windowMs", async () => {
		const subject = randomUUID();
		await countAllowedRequests(subject);
		server.clock.advance(LIMIT.windowMs);

		expect(await countAllowedRequests(subject)).toBe(3);
	});
});
