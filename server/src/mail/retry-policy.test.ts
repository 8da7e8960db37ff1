import { hoursToMilliseconds } from "date-fns";
import { describe, expect, it } from "vitest";
import { classifyFailure, getRetryDelayMs } from "./retry-policy.ts";

describe("classifyFailure", () => {
	it.each([
		[{ command: "CONN" }, "outage"],
		[{ command: "AUTH PLAIN", responseCode: 535 }, "outage"],
		[{ command: "MAIL FROM", responseCode: 550 }, "outage"],
		[{ command: "RCPT TO", responseCode: 530 }, "outage"],
		[{ command: "DATA", responseCode: 421 }, "outage"],
		[{ command: "RCPT TO", responseCode: 450 }, "deferred"],
		[{ command: "DATA", responseCode: 554 }, "refused"],
	])("classifies %j as %s", (error, expectedKind) => {
		expect(classifyFailure(error)).toBe(expectedKind);
	});
});

describe("getRetryDelayMs", () => {
	it("doubles the delay up to five minutes", () => {
		const delays = [0, 1, 2, 5000].map((count) => getRetryDelayMs("outage", count, 0));

		expect(delays).toEqual([5000, 10_000, 20_000, 300_000]);
	});

	it("discards a message that is still deferred after a week", () => {
		expect(getRetryDelayMs("deferred", 9, hoursToMilliseconds(7 * 24))).toBeNull();
	});
});
