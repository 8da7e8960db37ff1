import { randomUUID } from "node:crypto";
import sql, { raw } from "sql-template-tag";
import type { EmploymentType } from "../cards/schemas.ts";
import { queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { getOrganisationSummary } from "../organisation/summary.ts";
import { getTakenCardNumbers } from "../people/card-numbers.ts";
import { generateBatches } from "./batches.ts";
import type { RosterRow } from "./file/read-roster.ts";
import type { ImportColumn, SkipReason } from "./schemas.ts";

/** What an organisation holds for one e-mail address. */
export interface StoredPerson {
	/** A membership's id, or an invitation's. */
	id: string;
	email: string;
	/** Where the card details are kept. */
	kind: "card" | "proposal" | "no_card" | "invitation" | "expired_invitation";
	skipReason: SkipReason | null;
	fullName: string;
	employmentType: EmploymentType | null;
	role: string | null;
	site: string | null;
	roleId: string | null;
	siteId: string | null;
	expiresOn: string | null;
	cardNumber: string | null;
}

/** A site or role: stored, or with the id under which the import would create it. */
export interface Label {
	id: string;
	name: string;
	state: "active" | "archived" | "new";
}

export interface StoredData {
	today: string;
	peopleByEmail: Map<string, StoredPerson>;
	/** By the cell's text. A placeholder such as "-" is absent, unless it is a stored name. */
	labels: Record<"role" | "site", Map<string, Label>>;
	takenCardNumbers: Set<string>;
}

// Each address is looked up by itself, so that the cost follows the file and not the organisation.
function listStoredPeople(
	transaction: Transaction,
	organisationId: string,
	emails: string[],
): Promise<StoredPerson[]> {
	return queryRows(
		transaction,
		sql`
			select person.*, (select name from roles where id = role_id) as role,
				(select name from sites where id = site_id) as site
			from unnest(${emails}::text[]) as file (email)
			cross join lateral (
				select m.id, m.email, m.full_name,
					case when c.id is not null then 'card'
						when m.state = 'pending' then 'proposal' else 'no_card' end as kind,
					case when m.state in ('removed', 'rejected') then m.state
						when c.status = 'revoked' then 'revoked' end as skip_reason,
					coalesce(c.employment_type, p.employment_type) as employment_type,
					coalesce(c.role_id, p.role_id) as role_id,
					coalesce(c.site_id, p.site_id) as site_id,
					coalesce(c.expires_on, p.expires_on) as expires_on,
					coalesce(c.card_number, p.card_number) as card_number,
					1 as precedence
				from memberships m
				left join identity_records c on c.membership_id = m.id and c.is_current
				left join card_proposals p on p.membership_id = m.id and m.state = 'pending'
				where m.org_id = ${organisationId} and m.email = file.email
				union all
				select id, email, full_name,
					case get_invitation_state(sent_at, is_declined)
						when 'expired' then 'expired_invitation' else 'invitation' end,
					case when is_declined then 'declined' end,
					employment_type, role_id, site_id, expires_on, card_number, 2
				from invitations where org_id = ${organisationId} and email = file.email
				order by precedence limit 1
			) as person`,
	);
}

async function getLabels(
	transaction: Transaction,
	organisationId: string,
	table: "roles" | "sites",
	cells: string[],
): Promise<Map<string, Label>> {
	const rows = await queryRows<{ cell: string; nameKey: string; label: Label | null }>(
		transaction,
		sql`
			select cell, key as name_key,
				(select json_build_object('id', id, 'name', name,
					'state', case when archived then 'archived' else 'active' end)
				from ${raw(table)} where org_id = ${organisationId} and name_key = key) as label
			from unnest(${cells}::text[]) with ordinality as file (cell, position)
			cross join get_name_key(cell) as key
			order by position`,
	);
	// The first spelling of a new name is the one that is created.
	const labelsByKey = new Map<string, Label>();
	const labelsByCell = new Map<string, Label>();
	for (const { cell, nameKey, label: storedLabel } of rows) {
		if (nameKey === "" && storedLabel === null) continue;
		const label = storedLabel ??
			labelsByKey.get(nameKey) ?? { id: randomUUID(), name: cell, state: "new" };
		labelsByKey.set(nameKey, label);
		labelsByCell.set(cell, label);
	}
	return labelsByCell;
}

/** Reads what the organisation holds about the addresses, names and numbers in `rows`. */
export async function loadStoredData(
	transaction: Transaction,
	organisationId: string,
	rows: RosterRow[],
): Promise<StoredData> {
	const listValues = (column: ImportColumn): string[] =>
		[...new Set(rows.map(({ cells }) => cells[column]))].filter(Boolean);

	const peopleByEmail = new Map<string, StoredPerson>();
	for await (const emails of generateBatches(listValues("email"))) {
		const people = await listStoredPeople(transaction, organisationId, emails);
		for (const person of people) peopleByEmail.set(person.email, person);
	}
	const { today } = await getOrganisationSummary(transaction, organisationId);
	const role = await getLabels(transaction, organisationId, "roles", listValues("role"));
	const site = await getLabels(transaction, organisationId, "sites", listValues("site"));
	const cardNumbers = listValues("card_number");
	const takenCardNumbers = await getTakenCardNumbers(transaction, organisationId, cardNumbers);
	return { today, peopleByEmail, labels: { role, site }, takenCardNumbers };
}
