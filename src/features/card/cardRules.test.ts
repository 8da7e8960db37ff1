import { createSnapshot } from "@/test/cardFixtures";
import { applyCardChange, getTimeState, isOutdated } from "./cardRules";

describe("getTimeState", () => {
	it.each([
		["2027-06-30T23:59:00+02:00", "current"],
		["2027-07-01T00:01:00+02:00", "cardExpired"],
		["2027-07-02T07:59:59Z", "cardExpired"],
		["2027-07-02T08:00:00Z", "windowEnded"],
	])("at %s returns %s", (instant, expectedState) => {
		expect(getTimeState(createSnapshot(), Date.parse(instant))).toBe(expectedState);
	});

	it("returns clockSetBack without a trusted time", () => {
		expect(getTimeState(createSnapshot(), null)).toBe("clockSetBack");
	});
});

describe("isOutdated", () => {
	const suspended = createSnapshot({ version: 3, status: "suspended" });

	it("is true for a late response with a lower version", () => {
		expect(isOutdated(createSnapshot({ version: 2 }), suspended)).toBe(true);
	});

	it("is false for the same version, which a renewal keeps", () => {
		expect(isOutdated(createSnapshot({ version: 3 }), suspended)).toBe(false);
	});

	it("is false for a new card, whose version restarts", () => {
		expect(isOutdated(createSnapshot({ id: "newCard", version: 1 }), suspended)).toBe(false);
	});
});

describe("applyCardChange", () => {
	it("shows a suspension and erases the offline token", () => {
		const snapshot = applyCardChange(createSnapshot(), { version: 3, status: "suspended" });

		expect(snapshot).toMatchObject({ card: { displayStatus: "suspended" }, offlineToken: null });
	});

	it("keeps the offline token when the version is unchanged", () => {
		const snapshot = createSnapshot();

		expect(applyCardChange(snapshot, { version: 2, status: "active" })).toBe(snapshot);
	});

	it("never reactivates a revoked card", () => {
		const snapshot = createSnapshot({ status: "revoked", displayStatus: "revoked" });

		expect(applyCardChange(snapshot, { version: 9, status: "active" })).toBe(snapshot);
	});

	it("keeps an expired card expired when it is reinstated", () => {
		const snapshot = createSnapshot({ status: "suspended", displayStatus: "expired" });

		const { card } = applyCardChange(snapshot, { version: 3, status: "active" });

		expect(card?.displayStatus).toBe("expired");
	});
});
