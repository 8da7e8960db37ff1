import sql from "sql-template-tag";
import { type AuditActor, recordAuditEntry } from "../audit/record.ts";
import { executeStatement, queryOptionalRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { createValidationError } from "../http/api-error.ts";
import { lockCatalogueEntry } from "./catalogue.ts";
import { getSite } from "./queries.ts";
import type { Site } from "./schemas.ts";

/** Every scan at a site checks each of its requirements. */
const MAX_REQUIREMENT_COUNT = 30;

/** Changes nothing if the site already requires `name`, in any spelling. */
export async function addSiteRequirement(
	transaction: Transaction,
	actor: AuditActor,
	siteId: string,
	name: string,
): Promise<Site> {
	await lockCatalogueEntry(transaction, actor.organisationId, "site", siteId);
	const insertedCount = await executeStatement(
		transaction,
		sql`
			insert into site_requirements (org_id, site_id, name)
			values (${actor.organisationId}, ${siteId}, ${name}) on conflict do nothing`,
	);
	const site = await getSite(transaction, siteId);
	if (insertedCount === 0) return site;
	if (site.requirements.length > MAX_REQUIREMENT_COUNT) {
		const message = `A site has at most ${MAX_REQUIREMENT_COUNT} requirements`;
		throw createValidationError({ field: "name", code: "too_many_requirements", message });
	}
	await recordAuditEntry(transaction, actor, {
		action: "site.add_requirement",
		target: { type: "site", id: siteId },
		details: { requirementName: name },
	});
	return site;
}

/** Changes nothing if another request has already removed the requirement. */
export async function removeSiteRequirement(
	transaction: Transaction,
	actor: AuditActor,
	siteId: string,
	requirementId: string,
): Promise<Site> {
	await lockCatalogueEntry(transaction, actor.organisationId, "site", siteId);
	const removed = await queryOptionalRow<{ name: string }>(
		transaction,
		sql`
			delete from site_requirements where site_id = ${siteId} and id = ${requirementId}
			returning name`,
	);
	if (removed) {
		await recordAuditEntry(transaction, actor, {
			action: "site.remove_requirement",
			target: { type: "site", id: siteId },
			details: { requirementName: removed.name },
		});
	}
	return getSite(transaction, siteId);
}
