import sql from "sql-template-tag";
import { queryRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";

/** What any member may read about their organisation. */
export interface OrganisationSummary {
	id: string;
	name: string;
	offlineHours: number;
	timeZone: string;
	/** The date in timeZone. */
	today: string;
}

export function getOrganisationSummary(
	transaction: Transaction,
	id: string,
): Promise<OrganisationSummary> {
	return queryRow(
		transaction,
		sql`
			select id, name, offline_hours, time_zone,
				get_local_date(time_zone, get_current_time()) as today
			from organisations where id = ${id}`,
	);
}
