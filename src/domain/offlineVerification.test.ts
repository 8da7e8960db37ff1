import { vectors } from "@/test/qrTokenVectors";
import { synchroniseClock } from "./clock";
import { verifyOffline } from "./offlineVerification";

const MINUTE_MS = 60_000;
const { token } = vectors.deviceProof;
const { cardId, version, displayName, cardNumber } = vectors.payloads.offline;
const presentedAtMs = vectors.deviceProof.presentedAt * 1000;

/** A verifier that synchronised `ageMs` before `nowMs`, with a device clock off by `clockErrorMs`. */
function createContext({
	nowMs = presentedAtMs,
	ageMs = 0,
	clockErrorMs = 0,
	revocationList = [],
} = {}) {
	const synchronisedAtMs = nowMs - ageMs;
	const { organisationId, publicKeys } = vectors;
	return {
		snapshot: { organisationId, publicKeys, offlineHours: 1, revocationList, synchronisedAtMs },
		clock: synchroniseClock(synchronisedAtMs, {
			wallMs: synchronisedAtMs + clockErrorMs,
			monotonicMs: 0,
		}),
		now: { wallMs: nowMs + clockErrorMs, monotonicMs: ageMs },
	};
}

describe("verifyOffline", () => {
	it("returns valid with the holder's name and card number", () => {
		expect(verifyOffline(token, createContext())).toMatchObject({
			result: "valid",
			payload: { displayName, cardNumber },
		});
	});

	it.each([5, -5])("returns valid on a device whose clock is off by %d minutes", (minutes) => {
		const context = createContext({ ageMs: 10 * MINUTE_MS, clockErrorMs: minutes * MINUTE_MS });

		expect(verifyOffline(token, context).result).toBe("valid");
	});

	it.each(vectors.verifications.filter((vector) => vector.expectedReason))(
		"returns invalid with $expectedReason for $name",
		(vector) => {
			const result = verifyOffline(vector.token, createContext({ nowMs: Date.parse(vector.now) }));

			expect(result).toMatchObject({ result: "invalid", reason: vector.expectedReason });
		},
	);

	describe("with a revocation list", () => {
		it.each([
			["revoked", "revoked"],
			["suspended", "suspended"],
			["card_changed", "active"],
		])("returns %s for a later version with status %s", (reason, status) => {
			const revocationList = [{ cardId, version: version + 1, status }];

			expect(verifyOffline(token, createContext({ revocationList }))).toMatchObject({
				result: "invalid",
				reason,
				payload: { displayName },
			});
		});

		it.each([
			["the listed version of an active card", { cardId, version, status: "active" }],
			[
				"a card reactivated since the synchronisation",
				{ cardId, version: version - 1, status: "suspended" },
			],
			[
				"a card that is not listed",
				{ cardId: vectors.organisationId, version: 9, status: "revoked" },
			],
		])("returns valid for %s", (_name, entry) => {
			expect(verifyOffline(token, createContext({ revocationList: [entry] })).result).toBe("valid");
		});

		it("reports token_expired before revoked", () => {
			const revocationList = [{ cardId, version: version + 1, status: "revoked" }];
			const context = createContext({ nowMs: presentedAtMs + 2 * MINUTE_MS, revocationList });

			expect(verifyOffline(token, context).reason).toBe("token_expired");
		});
	});

	describe("at the verifier's limits", () => {
		it("returns valid 1 ms before offlineHours have passed", () => {
			expect(verifyOffline(token, createContext({ ageMs: 60 * MINUTE_MS - 1 })).result).toBe(
				"valid",
			);
		});

		it.each([
			["a valid token", token],
			["a foreign QR code", "https://example.com"],
		])("returns unverifiable for %s once offlineHours have passed", (_name, text) => {
			expect(verifyOffline(text, createContext({ ageMs: 60 * MINUTE_MS }))).toEqual({
				result: "unverifiable",
				reason: "snapshot_expired",
			});
		});

		it("returns unverifiable when the clock is set back to the time of a captured code", () => {
			const context = createContext({ nowMs: presentedAtMs + 10 * MINUTE_MS });
			const now = { ...context.now, wallMs: presentedAtMs };

			expect(verifyOffline(token, { ...context, now })).toEqual({
				result: "unverifiable",
				reason: "clock_set_back",
			});
		});

		it.each(["snapshot", "clock"])("returns unverifiable without a stored %s", (field) => {
			expect(verifyOffline(token, { ...createContext(), [field]: null })).toEqual({
				result: "unverifiable",
				reason: "not_synchronised",
			});
		});
	});
});
