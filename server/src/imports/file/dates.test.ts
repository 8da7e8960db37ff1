import { describe, expect, it } from "vitest";
import { parseDate } from "./dates.ts";

describe("parseDate", () => {
	it.each([
		"2028-03-01",
		"2028/3/1",
		"2028.03.01",
		"20280301",
		"2028-03-01T00:00:00Z",
		"2028-03-01 23:30",
		"1 March 2028",
		"1st of March 2028",
		"01-Mar-28",
		"01MAR2028",
		"March 1, 2028",
		"Wednesday, March 1st, 2028",
		"1er mars 2028",
		"mercredi 1 mars 2028",
		"46813",
	])("reads %s as 2028-03-01 in either order", (cell) => {
		expect(parseDate(cell)).toEqual({ dayFirst: "2028-03-01", monthFirst: "2028-03-01" });
	});

	it.each(["01/02/2028", "1-2-28", "01.02.2028", "1/2/2028 12:00 AM"])(
		"gives both readings of %s",
		(cell) => {
			expect(parseDate(cell)).toEqual({ dayFirst: "2028-02-01", monthFirst: "2028-01-02" });
		},
	);

	it.each(["2027-02-29", "31/31/2028", "March 2028", "2028", "soon", "1/2/028", "1/2"])(
		"gives no reading of %s",
		(cell) => {
			expect(parseDate(cell)).toEqual({ dayFirst: null, monthFirst: null });
		},
	);
});
