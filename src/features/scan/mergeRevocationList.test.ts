import { mergeRevocationList } from "./mergeRevocationList";

const entry = { cardId: "a", version: 2, status: "suspended", keepUntil: "2027-01-08T00:00:00Z" };

function mergeIntoEntry(serverTime, entries) {
	const list = { serverTime, offlineHours: 72, publicKeys: [], entries };
	return mergeRevocationList("organisation", { revocationList: [entry] }, list).revocationList;
}

it("keeps an entry that the response omits", () => {
	expect(mergeIntoEntry("2027-01-02T00:00:00Z", [])).toEqual([entry]);
});

it("replaces an entry with the card's later change", () => {
	const laterEntry = { ...entry, version: 3, status: "active" };

	expect(mergeIntoEntry("2027-01-02T00:00:00Z", [laterEntry])).toEqual([laterEntry]);
});

it("drops an entry at keepUntil", () => {
	expect(mergeIntoEntry(entry.keepUntil, [])).toEqual([]);
});
