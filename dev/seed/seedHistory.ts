import { randomUUID } from "node:crypto";
import { subMinutes } from "date-fns";
import type { Transaction } from "../../server/src/database/transaction.ts";
import { insertTableRow } from "../../server/test/insert-table-row.ts";
import type { SeededOrganisation, SeedOrganisation } from "./types";

const SCANNED_PERSON_COUNT = 12;
const MINUTES_PER_DAY = 24 * 60;

/** Writes the audit entries that explain the seeded cards: approvals, status changes and scans. */
export async function seedHistory(
	transaction: Transaction,
	seed: SeedOrganisation,
	{ id, people, siteIds }: SeededOrganisation,
): Promise<void> {
	for (const [index, { key, card, appRole = "holder" }] of seed.people.entries()) {
		if (!card) continue;
		const membershipId = people[key]?.membershipId;
		const insertEntry = (actorKey: string, ageMinutes: number, columns: object) =>
			insertTableRow(transaction, "audit_entries", {
				org_id: id,
				actor_id: people[actorKey]?.membershipId,
				target_type: "person",
				target_id: membershipId,
				at: subMinutes(new Date(), ageMinutes),
				...columns,
			});

		await insertEntry("admin", (80 - index * 2) * MINUTES_PER_DAY, {
			action: "membership.approve",
			details: { appRole },
		});
		const scanAgeMinutes = 3 + index * index * 11;
		if (card.status) {
			const action = card.status === "revoked" ? "card.revoke" : "card.suspend";
			const entry = await insertEntry("admin", scanAgeMinutes + 45, { action });
			await insertTableRow(transaction, "audit_reasons", {
				org_id: id,
				audit_entry_id: entry.id,
				membership_id: membershipId,
				reason: card.statusReason,
			});
		}
		if (index < SCANNED_PERSON_COUNT && appRole === "holder") {
			const scanReason = card.status ?? (card.daysLeft < 0 ? "card_expired" : undefined);
			await insertEntry("verifier", scanAgeMinutes, {
				action: "verify.scan",
				scan_id: randomUUID(),
				site_id: siteIds[card.site],
				result: scanReason ? "invalid" : "valid",
				details: { scanReason },
			});
		}
	}
}
