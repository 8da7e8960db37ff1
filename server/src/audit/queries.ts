import sql, { join, type Sql } from "sql-template-tag";
import { queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { createPage, decodeCursor, type PageQuery } from "../http/paging.ts";
import { getOrganisationSummary, type OrganisationSummary } from "../organisation/summary.ts";
import { listMatchingActions } from "./groups.ts";
import {
	type AuditEntry,
	type AuditFilter,
	type AuditPage,
	type AuditSortKey,
	auditSortKeySchema,
} from "./schemas.ts";

interface AuditRange {
	after: AuditSortKey | undefined;
	limit: number;
}

export function getAuditSortKey({ at, id }: AuditEntry): AuditSortKey {
	return [at, id];
}

function buildConditions(
	organisation: OrganisationSummary,
	filter: AuditFilter,
	{ after }: AuditRange,
): Sql[] {
	const { id: organisationId, timeZone } = organisation;
	const { siteId, from, to, flagged } = filter;
	const conditions = [sql`org_id = ${organisationId}`];
	if (siteId) conditions.push(sql`site_id = ${siteId}`);
	if (flagged) conditions.push(sql`is_flagged`);
	if (from) conditions.push(sql`at >= get_end_of_date(${timeZone}, ${from}::date - 1)`);
	// The cursor already lies within `to`. Given both, an index scan may start at the looser bound.
	if (after) conditions.push(sql`(at, id) < (${after[0]}, ${after[1]})`);
	else if (to) conditions.push(sql`at < get_end_of_date(${timeZone}, ${to})`);
	return conditions;
}

/**
 * Selects the keys of the newest matching entries. Every index ends in (action, at, id), so each
 * action costs one index range of at most `limit` rows, however rare or common the match is.
 */
function selectEntryKeys(
	organisation: OrganisationSummary,
	filter: AuditFilter,
	range: AuditRange,
): Sql {
	const { personId } = filter;
	const conditions = buildConditions(organisation, filter, range);
	const personConditions = personId
		? [sql`actor_id = ${personId}`, sql`target_id = ${personId}`]
		: [sql`true`];
	const branches = personConditions.map(
		(personCondition) => sql`
			select newest.at, newest.id
			from unnest(${listMatchingActions(filter)}::text[]) as matching (action)
			cross join lateral (
				select at, id from audit_entries
				where action = matching.action and ${join([...conditions, personCondition], " and ")}
				order by at desc, id desc limit ${range.limit}
			) newest`,
	);
	return sql`${join(branches, " union ")} order by at desc, id desc limit ${range.limit}`;
}

/** Newest first. Names are joined here, because an entry holds only ids. */
export function listAuditEntries(
	transaction: Transaction,
	organisation: OrganisationSummary,
	filter: AuditFilter,
	range: AuditRange,
): Promise<AuditEntry[]> {
	return queryRows(
		transaction,
		sql`
			select e.id, e.at, local_at::date as local_date, to_char(local_at, 'HH24:MI:SS') as local_time,
				e.action, e.result, e.is_flagged, coalesce(e.details, '{}') as details,
				case when e.actor_id is not null then json_build_object(
					'id', e.actor_id, 'name', (select full_name from memberships where id = e.actor_id))
				end as actor,
				case when e.target_id is not null then json_build_object(
					'type', e.target_type, 'id', e.target_id,
					'name', case e.target_type
						when 'person' then (select full_name from memberships where id = e.target_id)
						when 'invitation' then coalesce(
							(select full_name from invitations where id = e.target_id),
							(select full_name from memberships where invitation_id = e.target_id))
						when 'site' then (select name from sites where id = e.target_id)
						when 'role' then (select name from roles where id = e.target_id)
					end)
				end as target,
				(select json_build_object('id', id, 'name', name) from sites where id = e.site_id) as site,
				(select reason from audit_reasons where org_id = e.org_id and audit_entry_id = e.id) as reason
			from audit_entries e
			cross join timezone(${organisation.timeZone}::text, e.at) as local_at
			where e.org_id = ${organisation.id}
				and e.id = any (array(select id from (${selectEntryKeys(organisation, filter, range)}) keys))
			order by e.at desc, e.id desc`,
	);
}

export async function getAuditPage(
	transaction: Transaction,
	organisationId: string,
	query: AuditFilter & PageQuery,
): Promise<AuditPage> {
	const range = { after: decodeCursor(query.cursor, auditSortKeySchema), limit: query.limit + 1 };
	const organisation = await getOrganisationSummary(transaction, organisationId);
	const entries = await listAuditEntries(transaction, organisation, query, range);
	const { timeZone, today } = organisation;
	return { ...createPage(entries, query.limit, getAuditSortKey), timeZone, today };
}
