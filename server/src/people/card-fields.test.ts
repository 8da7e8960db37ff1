import { describe, expect, it } from "vitest";
import { getExpiryError, listCardFieldErrors } from "./card-fields.ts";

describe("getExpiryError", () => {
	it.each([
		["2027-03-09", "expiry_in_past"],
		["2027-03-10", undefined],
		["2037-03-10", undefined],
		["2037-03-11", "expiry_too_far"],
	])("on 2027-03-10, returns for %s the code %s", (expiresOn, expectedCode) => {
		expect(getExpiryError(expiresOn, "2027-03-10")?.code).toBe(expectedCode);
	});

	it("ends the range on 28 February when today is a leap day", () => {
		expect(getExpiryError("2038-03-01", "2028-02-29")?.code).toBe("expiry_too_far");
	});
});

describe("listCardFieldErrors", () => {
	const context = { today: "2027-03-10", activeRoleIds: ["role"], activeSiteIds: ["site"] };
	const outdatedFields = { roleId: "archived", siteId: "archived", expiresOn: "2020-01-01" };

	it("reports each invalid field of a new card", () => {
		expect(listCardFieldErrors(context, outdatedFields)).toMatchObject([
			{ field: "roleId", code: "choice_unavailable" },
			{ field: "siteId", code: "choice_unavailable" },
			{ field: "expiresOn", code: "expiry_in_past" },
		]);
	});

	it("accepts values that are already stored", () => {
		expect(listCardFieldErrors(context, outdatedFields, outdatedFields)).toEqual([]);
	});
});
