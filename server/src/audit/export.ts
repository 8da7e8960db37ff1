import type { Transaction } from "../database/transaction.ts";
import type { CsvExport } from "../exports/stream-csv.ts";
import { getOrganisationSummary } from "../organisation/summary.ts";
import { getAuditSortKey, listAuditEntries } from "./queries.ts";
import { type AuditActor, recordAuditEntry } from "./record.ts";
import type { AuditEntry, AuditFilter } from "./schemas.ts";

const DELETED_USER = "Deleted user";

function getTargetName({ target }: AuditEntry): string | null {
	return target?.name ?? (target?.type === "person" ? DELETED_USER : null);
}

function formatDetails({ details }: AuditEntry): string {
	return Object.entries(details)
		.map(([key, value]) => `${key}: ${[value].flat().join(", ")}`)
		.join("; ");
}

const COLUMNS: CsvExport<AuditEntry>["columns"] = {
	id: (entry) => entry.id,
	local_time: (entry) => `${entry.localDate} ${entry.localTime}`,
	utc_time: (entry) => entry.at,
	action: (entry) => entry.action,
	actor: ({ actor }) => (actor ? (actor.name ?? DELETED_USER) : "System"),
	target: getTargetName,
	site: (entry) => entry.site?.name ?? null,
	result: (entry) => entry.result,
	flagged: (entry) => (entry.isFlagged ? "yes" : "no"),
	reason: (entry) => entry.reason,
	details: formatDetails,
	actor_id: (entry) => entry.actor?.id ?? null,
	target_id: (entry) => entry.target?.id ?? null,
};

/** Audits the export before any row is sent, so that an interrupted download is logged too. */
export async function beginAuditExport(
	transaction: Transaction,
	actor: AuditActor,
	filter: AuditFilter,
): Promise<CsvExport<AuditEntry>> {
	await recordAuditEntry(transaction, actor, { action: "export.audit" });
	const organisation = await getOrganisationSummary(transaction, actor.organisationId);
	return {
		fileName: `audit-log-${organisation.today}.csv`,
		columns: COLUMNS,
		listBatch: (batchTransaction, lastEntry, limit) =>
			listAuditEntries(batchTransaction, organisation, filter, {
				after: lastEntry && getAuditSortKey(lastEntry),
				limit,
			}),
	};
}
