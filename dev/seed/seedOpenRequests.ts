import { addDays, lightFormat, subDays } from "date-fns";
import type { Transaction } from "../../server/src/database/transaction.ts";
import { insertTableRow } from "../../server/test/insert-table-row.ts";
import { HARBOUR_LINE_DOMAIN } from "../logins";
import type { SeededOrganisation } from "./types";

const INVITATIONS = [
	{ key: "noor", fullName: "Noor Rahman", ageInDays: 1, isDeclined: false },
	{ key: "stefan", fullName: "Stefan Ionescu", ageInDays: 34, isDeclined: false },
	{ key: "lucy", fullName: "Lucy Hart", ageInDays: 6, isDeclined: true },
];

/** Gives Harbour Line Rail a waiting, an expired and a declined invitation, and a deletion request. */
export async function seedOpenRequests(
	transaction: Transaction,
	{ id, roleIds, siteIds, people }: SeededOrganisation,
): Promise<void> {
	for (const { key, fullName, ageInDays, isDeclined } of INVITATIONS) {
		await insertTableRow(transaction, "invitations", {
			org_id: id,
			email: `${key}@${HARBOUR_LINE_DOMAIN}`,
			full_name: fullName,
			employment_type: "contractor",
			role_id: roleIds["Track operative"],
			site_id: siteIds["North Depot"],
			expires_on: lightFormat(addDays(new Date(), 365), "yyyy-MM-dd"),
			sent_at: subDays(new Date(), ageInDays),
			is_declined: isDeclined,
		});
	}
	await transaction.query(
		`insert into deletion_requests (org_id, user_id, membership_id, created_at, due_on)
		select org_id, user_id, id, now() - interval '4 days', current_date + 25
		from memberships where id = $1`,
		[people.callum?.membershipId],
	);
}
