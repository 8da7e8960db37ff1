import { vectors } from "@/test/qrTokenVectors";
import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { createScanSession } from "./createScanSession";

const VALID = { verdict: "valid", checkedAtMs: 0, card: null };
const INVALID = { verdict: "invalid", checkedAtMs: 0, reason: "revoked", isLocal: false };
const NOT_CLEARED = { verdict: "notCleared", checkedAtMs: 0, missingAccreditations: ["First aid"] };
const UNVERIFIABLE = { verdict: "unverifiable", reason: "snapshot_expired" };

const token = vectors.tokens.live;
/** Another code of the same card. */
const otherToken = vectors.deviceProof.token;

/** A session that has read `token`. `reportResult[index]` answers the check with that index. */
function createStartedSession(result?) {
	const { clock, random } = createFakeServices();
	const reportResult = [];
	const session = createScanSession({
		clock,
		random,
		checkScan: async (_scan, onResult) => void reportResult.push(onResult),
	});
	const readCode = (text) => session.getState().readCode(text, null);
	readCode(token);
	if (result) reportResult[0](result);
	return { clock, readCode, reportResult, getState: session.getState };
}

describe("readCode", () => {
	it("starts one check when the camera reports one code 30 times", () => {
		const { readCode, reportResult } = createStartedSession();

		for (let count = 0; count < 30; count++) readCode(token);

		expect(reportResult).toHaveLength(1);
	});

	it("replaces a Valid with the next code", () => {
		const { readCode, getState } = createStartedSession(VALID);

		readCode("another code");

		expect(getState().scan).toMatchObject({ token: "another code", result: null });
	});

	it("replaces a Valid with another code that names the same card", () => {
		const { readCode, getState } = createStartedSession(VALID);

		readCode(otherToken);

		expect(getState().scan).toMatchObject({ token: otherToken, result: null });
	});

	it("checks each of two valid codes once while both are in view", () => {
		const { readCode, reportResult } = createStartedSession(VALID);

		for (let count = 0; count < 10; count++) {
			readCode(count % 2 === 0 ? otherToken : token);
			reportResult.at(-1)(VALID);
		}

		expect(reportResult).toHaveLength(2);
	});

	it("checks a refused code again when it follows the next person's Valid", () => {
		const { readCode, reportResult, getState } = createStartedSession(INVALID);
		getState().dismissScan();
		readCode(otherToken);
		reportResult[1](VALID);

		readCode(token);

		expect(getState().scan).toMatchObject({ token, result: null });
	});

	it("checks an earlier code again when it returns during the next person's check", () => {
		const { clock, readCode, reportResult, getState } = createStartedSession(VALID);
		clock.advance(120_000);
		readCode(otherToken);
		readCode(token);
		reportResult[1](VALID);

		readCode(token);

		expect(getState().scan).toMatchObject({ token, result: null });
	});

	it("keeps a Valid while its code stays in view", () => {
		const { clock, readCode, reportResult } = createStartedSession(VALID);

		for (let count = 0; count < 20; count++) {
			clock.advance(1000);
			readCode(token);
		}

		expect(reportResult).toHaveLength(1);
	});

	it("keeps a Valid when its code returns after 3 s out of view", () => {
		const { clock, readCode, reportResult } = createStartedSession(VALID);
		clock.advance(3000);

		readCode(token);

		expect(reportResult).toHaveLength(1);
	});

	it("checks a Valid's code again when it returns after 5 s out of view", () => {
		const { clock, readCode, getState } = createStartedSession(VALID);
		clock.advance(5000);

		readCode(token);

		expect(getState().scan).toMatchObject({ token, result: null });
	});

	it.each([INVALID, NOT_CLEARED, UNVERIFIABLE])(
		"keeps $verdict until it is dismissed",
		(result) => {
			const { readCode, getState } = createStartedSession(result);

			readCode("another code");

			expect(getState().scan.result).toBe(result);
		},
	);

	it("ignores a code that is still in view just after its dismissal", () => {
		const { clock, readCode, getState } = createStartedSession(INVALID);
		clock.advance(10_000);
		readCode(token);
		getState().dismissScan();

		readCode(token);

		expect(getState().scan).toBeNull();
	});

	it("checks a dismissed code again 1.5 s later", () => {
		const { clock, readCode, reportResult, getState } = createStartedSession(INVALID);
		getState().dismissScan();
		clock.advance(1500);

		readCode(token);

		expect(reportResult).toHaveLength(2);
	});

	it("cuts a long text to a length that no token has", () => {
		const { readCode, getState } = createStartedSession(VALID);

		readCode(token.padEnd(7089, "A"));

		expect(getState().scan).toMatchObject({ token: token.padEnd(512, "A"), payload: null });
	});
});

describe("a late answer", () => {
	it("replaces the result with its own scanId", () => {
		const { reportResult, getState } = createStartedSession(VALID);

		reportResult[0](INVALID);

		expect(getState()).toMatchObject({ scan: { result: INVALID }, lateRefusals: [] });
	});

	it("leaves the next person's result alone", () => {
		const { readCode, reportResult, getState } = createStartedSession(VALID);
		readCode("another code");
		reportResult[1](INVALID);

		reportResult[0](VALID);

		expect(getState()).toMatchObject({ scan: { result: INVALID }, lateRefusals: [] });
	});

	it.each([INVALID, NOT_CLEARED])("raises an alert for $verdict once a Valid is gone", (result) => {
		const { reportResult, getState } = createStartedSession(VALID);
		getState().dismissScan();

		reportResult[0](result);

		expect(getState().lateRefusals).toMatchObject([
			{ result, payload: { displayName: vectors.payloads.live.displayName } },
		]);
	});

	it("raises no alert when the verifier has already seen an Invalid", () => {
		const { reportResult, getState } = createStartedSession(INVALID);
		getState().dismissScan();

		reportResult[0](INVALID);

		expect(getState().lateRefusals).toEqual([]);
	});
});
