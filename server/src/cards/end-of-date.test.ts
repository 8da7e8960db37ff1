import sql from "sql-template-tag";
import { expect, it } from "vitest";
import { queryAsOwner } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

it.each([
	["Europe/Berlin", "2027-06-30", "2027-06-30T22:00:00.000Z"],
	// Midnight occurs twice.
	["America/Havana", "2023-11-04", "2023-11-05T04:00:00.000Z"],
	// 23:00 occurs twice.
	["America/Santiago", "2023-04-01", "2023-04-02T04:00:00.000Z"],
])("ends a date in %s when the next date first begins", async (timeZone, date, expectedEnd) => {
	const rows = await queryAsOwner(
		server,
		sql`select get_end_of_date(${timeZone}, ${date}) as ends_at`,
	);

	expect(rows).toEqual([{ endsAt: expectedEnd }]);
});
