import sql, { raw } from "sql-template-tag";
import { type AuditActor, type NewAuditEntry, recordAuditEntries } from "../audit/record.ts";
import {
	executeStatement,
	isConstraintViolation,
	queryOptionalRow,
	queryRow,
} from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import type { CatalogueChanges, CatalogueEntry } from "./schemas.ts";

/** Sites and roles are two catalogues with the same rules. */
type CatalogueType = "site" | "role";

const TABLES = { site: raw("sites"), role: raw("roles") };

function rethrowNameConflict(error: unknown, type: CatalogueType, name: string): never {
	if (!isConstraintViolation(error, `${type}s_org_id_name_key_key`)) throw error;
	const message = `Another ${type}, possibly archived, is named ${name}`;
	throw new ApiError("name_taken", message, {
		errors: [{ field: "name", code: "name_taken", message }],
	});
}

/** Locks the entry until the transaction ends. Throws not_found if it is absent. */
export async function lockCatalogueEntry(
	transaction: Transaction,
	organisationId: string,
	type: CatalogueType,
	id: string,
): Promise<CatalogueEntry> {
	const entry = await queryOptionalRow<CatalogueEntry>(
		transaction,
		sql`
			select id, name, archived from ${TABLES[type]}
			where org_id = ${organisationId} and id = ${id} for no key update`,
	);
	if (!entry) throw new ApiError("not_found", `No ${type} has id ${id}`);
	return entry;
}

export async function createCatalogueEntry(
	transaction: Transaction,
	actor: AuditActor,
	type: CatalogueType,
	name: string,
): Promise<CatalogueEntry> {
	const entry = await queryRow<CatalogueEntry>(
		transaction,
		sql`
			insert into ${TABLES[type]} (org_id, name) values (${actor.organisationId}, ${name})
			returning id, name, archived`,
	).catch((error: unknown) => rethrowNameConflict(error, type, name));
	await recordAuditEntries(transaction, actor, [
		{ action: `${type}.create`, target: { type, id: entry.id } },
	]);
	return entry;
}

export async function updateCatalogueEntry(
	transaction: Transaction,
	actor: AuditActor,
	target: { type: CatalogueType; id: string },
	changes: CatalogueChanges,
): Promise<CatalogueEntry> {
	const { type, id } = target;
	const stored = await lockCatalogueEntry(transaction, actor.organisationId, type, id);
	const { name = stored.name, archived = stored.archived } = changes;

	const auditEntries: NewAuditEntry[] = [];
	if (name !== stored.name) {
		auditEntries.push({ action: `${type}.update`, target, details: { changedFields: ["name"] } });
	}
	if (archived !== stored.archived) {
		auditEntries.push({ action: archived ? `${type}.archive` : `${type}.restore`, target });
	}
	if (auditEntries.length === 0) return stored;

	await executeStatement(
		transaction,
		sql`update ${TABLES[type]} set name = ${name}, archived = ${archived} where id = ${id}`,
	).catch((error: unknown) => rethrowNameConflict(error, type, name));
	await recordAuditEntries(transaction, actor, auditEntries);
	return { id, name, archived };
}
