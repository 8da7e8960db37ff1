import { mergeFilter } from "./auditFilter";

it("replaces the group when an action is chosen", () => {
	const filter = mergeFilter({ group: "scans", from: "2027-03-01" }, { action: "card.revoke" });

	expect(filter).toEqual({ action: "card.revoke", from: "2027-03-01" });
});

it("clears the action when All is chosen", () => {
	expect(mergeFilter({ action: "card.revoke" }, { group: undefined })).toEqual({});
});

it("keeps the group when another criterion changes", () => {
	expect(mergeFilter({ group: "scans" }, { isFlagged: true }).group).toBe("scans");
});
