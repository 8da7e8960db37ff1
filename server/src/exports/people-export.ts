import sql from "sql-template-tag";
import { queryRows } from "../database/query.ts";
import { selectFilteredPeople } from "../people/list.ts";
import type { PeopleFilter } from "../people/schemas.ts";
import type { CsvExport } from "./stream-csv.ts";

interface ExportedPerson {
	id: string;
	sortName: string;
	email: string;
	fullName: string;
	appRole: string;
	employmentType: string | null;
	role: string | null;
	site: string | null;
	expiresOn: string | null;
	cardNumber: string | null;
	displayStatus: string | null;
}

/** The import reads the first seven columns and ignores the others. */
export function createPeopleExport(filter: PeopleFilter): CsvExport<ExportedPerson> {
	return {
		fileName: "people.csv",
		columns: {
			email: (person) => person.email,
			full_name: (person) => person.fullName,
			employment_type: (person) => person.employmentType,
			role: (person) => person.role,
			site: (person) => person.site,
			expires_on: (person) => person.expiresOn,
			card_number: (person) => person.cardNumber,
			card_status: (person) => person.displayStatus,
			app_role: (person) => person.appRole,
		},
		listBatch: (transaction, lastRow, limit) =>
			queryRows(
				transaction,
				sql`
					select m.id, p.sort_name, m.email, m.full_name, m.app_role, c.employment_type,
						r.name as role, s.name as site, c.expires_on, c.card_number,
						get_display_status(
							c.status, c.expires_on, get_local_date(o.time_zone, get_current_time())
						) as display_status
					from ${selectFilteredPeople(filter, { after: lastRow && [lastRow.sortName, lastRow.id], limit })}
						with ordinality as p
					join memberships m on m.id = p.membership_id
					join organisations o on o.id = m.org_id
					left join identity_records c on c.membership_id = m.id and c.is_current
					left join roles r on r.id = c.role_id
					left join sites s on s.id = c.site_id
					order by p.ordinality`,
			),
	};
}
