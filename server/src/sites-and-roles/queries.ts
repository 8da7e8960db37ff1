import sql from "sql-template-tag";
import { queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import type { CatalogueEntry, Site } from "./schemas.ts";

const SELECT_SITES = sql`
	select s.id, s.name, s.archived,
		array(
			select json_build_object('id', r.id, 'name', r.name)
			from site_requirements r where r.site_id = s.id order by r.name_key
		) as requirements
	from sites s`;

export function listSites(transaction: Transaction, organisationId: string): Promise<Site[]> {
	return queryRows(
		transaction,
		sql`${SELECT_SITES} where s.org_id = ${organisationId} order by s.name_key`,
	);
}

export function getSite(transaction: Transaction, siteId: string): Promise<Site> {
	return queryRow(transaction, sql`${SELECT_SITES} where s.id = ${siteId}`);
}

export function listRoles(
	transaction: Transaction,
	organisationId: string,
): Promise<CatalogueEntry[]> {
	return queryRows(
		transaction,
		sql`select id, name, archived from roles where org_id = ${organisationId} order by name_key`,
	);
}
