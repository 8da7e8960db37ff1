import sql, { join, type Sql } from "sql-template-tag";
import { queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { createPage, decodeCursor, nameSortKeySchema, type Page } from "../http/paging.ts";
import { getOrganisationSummary } from "../organisation/summary.ts";
import {
	COUNT_LIMIT,
	type PeopleCounts,
	type PeopleFilter,
	type PeopleQuery,
	type PersonState,
	type PersonSummary,
	personStateSchema,
} from "./schemas.ts";

type SortKey = [sortName: string, membershipId: string];

/**
 * A FROM item with the columns membership_id and sort_name: the approved members of the caller's
 * organisation who match `filter`, in name order, following `after`.
 */
export function selectFilteredPeople(
	{ search, state, siteId, employmentType }: PeopleFilter,
	{ after, limit }: { after?: SortKey; limit?: number } = {},
): Sql {
	return sql`filter_people(
		${search}, ${state}, ${siteId}, ${employmentType}, ${after?.[0]}, ${after?.[1]}, ${limit})`;
}

export async function listPeople(
	transaction: Transaction,
	organisationId: string,
	{ cursor, limit, ...filter }: PeopleQuery,
): Promise<Page<PersonSummary>> {
	const after = decodeCursor(cursor, nameSortKeySchema);
	const rows = await queryRows<PersonSummary & { sortName: string }>(
		transaction,
		sql`
			select m.id, m.full_name, m.email, m.app_role, p.sort_name, (
				select json_build_object(
					'cardNumber', c.card_number, 'photoId', c.photo_id, 'photoPath', c.photo_path,
					'status', c.status, 'employmentType', c.employment_type,
					'displayStatus', get_display_status(c.status, c.expires_on, today),
					'role', json_build_object('id', r.id, 'name', r.name),
					'site', json_build_object('id', s.id, 'name', s.name),
					'expiresOn', c.expires_on, 'daysLeft', c.expires_on - today,
					'expiryState', get_expiry_state(c.expires_on, today),
					'missingAccreditations', array(
						select name from list_site_requirements(c.site_id, c.id, today)
						where not is_met order by name),
					'expiringAccreditations', array(
						select e.name from list_accreditation_expiries(c.id) e
						where get_expiry_state(e.expires_on, today) = 'expiring' order by e.expires_on, e.name))
				from identity_records c
				join roles r on r.id = c.role_id
				join sites s on s.id = c.site_id
				where c.membership_id = m.id and c.is_current
			) as card
			from ${selectFilteredPeople(filter, { after, limit: limit + 1 })} with ordinality as p
			join memberships m on m.id = p.membership_id
			join organisations o on o.id = ${organisationId}
			cross join get_local_date(o.time_zone, get_current_time()) as today
			order by p.ordinality`,
	);
	return createPage(rows, limit, (row): SortKey => [row.sortName, row.id]);
}

/** A query with one row per person in `state`, which lacks only the condition on org_id. */
function selectPeopleInState(state: PersonState | null, today: string): Sql {
	switch (state) {
		case "expiring_accreditation":
			return sql`
				select distinct membership_id from accreditation_expiries
				where expires_on between ${today} and ${today}::date + 30`;
		case "missing_accreditation":
			return sql`
				select from site_clearances
				where is_in_state(${state}, null, null, cleared_until, ${today})`;
		default:
			return sql`
				select from person_summaries
				where is_in_state(${state}, status, expires_on, null, ${today})`;
	}
}

export async function countPeople(
	transaction: Transaction,
	organisationId: string,
): Promise<PeopleCounts> {
	const { today } = await getOrganisationSummary(transaction, organisationId);
	const selectCount = (state: PersonState | null): Sql => sql`(
		select count(*)::int from (
			${selectPeopleInState(state, today)} and org_id = ${organisationId} limit ${COUNT_LIMIT}
		) as matches)`;
	const entries = personStateSchema.options.map(
		(state) => sql`${state}::text, ${selectCount(state)}`,
	);
	return queryRow(
		transaction,
		sql`select ${selectCount(null)} as total, json_build_object(${join(entries)}) as by_state`,
	);
}
