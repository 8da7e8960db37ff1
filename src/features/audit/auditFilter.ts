import type { AuditAction, AuditGroup, ExportAuditEntriesData } from "@/api/generated";

export type NamedChoice = { id: string; name: string };

/** An absent field matches every entry. Dates are YYYY-MM-DD. */
export type AuditFilter = {
	group?: AuditGroup;
	action?: AuditAction;
	person?: NamedChoice;
	site?: NamedChoice;
	from?: string;
	to?: string;
	isFlagged?: boolean;
};

export type AuditQuery = NonNullable<ExportAuditEntriesData["query"]>;

export function getAuditQuery({ person, site, isFlagged, ...filter }: AuditFilter): AuditQuery {
	return {
		...filter,
		personId: person?.id,
		siteId: site?.id,
		flagged: isFlagged ? "true" : undefined,
	};
}

export function hasCriteria(filter: AuditFilter): boolean {
	return Object.values(filter).some(Boolean);
}

/** A group and an action could exclude each other, so the one in `changes` replaces the other. */
export function mergeFilter(filter: AuditFilter, changes: AuditFilter): AuditFilter {
	const replacesActions = "group" in changes || changes.action !== undefined;
	return { ...filter, ...(replacesActions && { group: undefined, action: undefined }), ...changes };
}
