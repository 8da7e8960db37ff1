import sql from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement, queryRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import { assertCallerIsAdmin } from "../people/admins.ts";
import { lockCardNumbers } from "../people/card-numbers.ts";
import { lockPeople } from "../people/queries.ts";
import { generateBatches } from "./batches.ts";
import type { Roster } from "./file/read-roster.ts";
import { listNewLabels, planImport } from "./plan.ts";
import type { ApplyQuery, ImportPreview, ImportProgress } from "./schemas.ts";
import { createLabels, writeRows } from "./write-rows.ts";

/** Keeps the roster's people as planned until the commit. Locks in the same order as an approval. */
async function lockRoster(
	transaction: Transaction,
	caller: MemberCaller,
	{ rows }: Roster,
): Promise<void> {
	const emails = rows.map(({ cells }) => cells.email);
	const isInRoster = sql`org_id = ${caller.organisationId} and email = any (${emails})`;
	const { membershipIds } = await queryRow<{ membershipIds: string[] }>(
		transaction,
		sql`select array(select id from memberships where ${isInRoster}) as membership_ids`,
	);
	await lockPeople(transaction, caller, membershipIds);
	await lockCardNumbers(transaction, caller.organisationId);
	await executeStatement(transaction, sql`select from invitations where ${isInRoster} for update`);
}

function assertApplicable(preview: ImportPreview, query: ApplyQuery): void {
	if (preview.dateOrderQuestion) {
		const detail = `The date ${preview.dateOrderQuestion.value} needs dateOrder=dayFirst or monthFirst`;
		throw new ApiError("import_date_order_required", detail);
	}
	if (query.previewHash !== undefined && query.previewHash !== preview.previewHash) {
		throw new ApiError("import_changed", "The import would no longer do what previewHash showed");
	}
	if (preview.counts.error > 0 && query.rowsWithErrors === "refuse") {
		const detail = `${preview.counts.error} rows have errors: correct them, or pass rowsWithErrors=skip`;
		throw new ApiError("import_has_errors", detail);
	}
}

/** Returns the number of rows written. A file is refused before the first `onProgress`. */
export async function applyImport(
	transaction: Transaction,
	caller: MemberCaller,
	roster: Roster,
	query: ApplyQuery,
	onProgress: (progress: ImportProgress) => void,
): Promise<number> {
	await lockRoster(transaction, caller, roster);
	const plan = await planImport(transaction, caller.organisationId, roster, query.dateOrder);
	assertApplicable(plan.preview, query);
	const totalCount = plan.rowsToWrite.length;
	if (totalCount === 0) return 0;

	await createLabels(transaction, caller, "role", listNewLabels(plan.labels.role));
	await createLabels(transaction, caller, "site", listNewLabels(plan.labels.site));
	let writtenCount = 0;
	for await (const rows of generateBatches(plan.rowsToWrite)) {
		await writeRows(transaction, caller, plan, rows);
		await assertCallerIsAdmin(transaction, caller);
		writtenCount += rows.length;
		onProgress({ writtenCount, totalCount, isCommitted: false });
	}
	await recordAuditEntry(transaction, caller, {
		action: "import.apply",
		details: { rowCount: totalCount },
	});
	return totalCount;
}
