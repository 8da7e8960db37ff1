import type { SeededOrganisation } from "../../dev/seed/types";
import { executeSql } from "./database";

/** Logs a scan by the seeded verifier, one minute ago. `columns` overrides the defaults. */
export function insertScanEntry(organisation: SeededOrganisation, personKey: string, columns = {}) {
	const entry = {
		org_id: organisation.id,
		actor_id: organisation.people.verifier.membershipId,
		action: "verify.scan",
		target_type: "person",
		target_id: organisation.people[personKey].membershipId,
		site_id: organisation.siteIds["East Yard"],
		result: "valid",
		at: new Date(Date.now() - 60_000),
		...columns,
	};
	const names = Object.keys(entry);
	const placeholders = names.map((_name, index) => `$${index + 1}`);
	return executeSql(
		`insert into audit_entries (${names}) values (${placeholders})`,
		Object.values(entry),
	);
}
