import type { TFunction } from "i18next";
import type { AppRole, AuditEntry } from "@/api/generated";
import { zAppRole, zScanReason } from "@/api/generated/zod.gen";

type ScanOutcome = "valid" | "invalid" | "notCleared";

/** Null for an entry that is not a scan. */
export function getScanOutcome({ action, result, details }: AuditEntry): ScanOutcome | null {
	if (!action.startsWith("verify.")) return null;
	if (result !== "valid") return "invalid";
	return details.missingAccreditations?.length ? "notCleared" : "valid";
}

export function getActionText(entry: AuditEntry, t: TFunction): string {
	const outcome = getScanOutcome(entry);
	return outcome ? t(`audit.scanOutcomes.${outcome}`) : t(`audit.actions.${entry.action}`);
}

export function getActorName({ actor }: AuditEntry, t: TFunction): string {
	return actor ? (actor.name ?? t("audit.deletedUser")) : t("audit.system");
}

/** Undefined without a target, and for an invitation that no longer exists. */
export function getTargetName({ target }: AuditEntry, t: TFunction): string | undefined {
	return target?.name ?? (target?.type === "person" ? t("audit.deletedUser") : undefined);
}

export function getScanReasonText(reason: string | undefined, t: TFunction): string {
	return t(`audit.scanReasons.${zScanReason.catch("unknown").parse(reason)}`);
}

export function getAppRole({ details }: AuditEntry): AppRole | undefined {
	return zAppRole.safeParse(details.appRole).data;
}

export function getChangedFieldsText({ details }: AuditEntry, t: TFunction): string | undefined {
	const labels: Record<string, string> = t("audit.fields", { returnObjects: true });
	return details.changedFields?.map((field) => labels[field] ?? field).join(", ");
}

export function getRowCountText({ details }: AuditEntry, t: TFunction): string | undefined {
	const count = details.rowCount;
	return count === undefined ? undefined : t("audit.rowCount", { count });
}

function joinParts(parts: (string | false | undefined)[]): string {
	return parts.filter(Boolean).join(" · ");
}

/** Such as "Suspended · Chloé Marchand". */
export function getEntryTitle(entry: AuditEntry, t: TFunction): string {
	return joinParts([getActionText(entry, t), getTargetName(entry, t)]);
}

function getSummary(entry: AuditEntry, t: TFunction): string | undefined {
	const { reason, details } = entry;
	const outcome = getScanOutcome(entry);
	const appRole = getAppRole(entry);
	if (outcome === "invalid") return getScanReasonText(details.scanReason, t);
	if (outcome === "notCleared") {
		return t("audit.missing", { names: details.missingAccreditations?.join(", ") });
	}
	if (reason) return t("audit.quotedReason", { reason: reason.replace(/\s+/g, " ") });
	if (appRole) return t(`audit.asAppRole.${appRole}`);
	return details.requirementName ?? getChangedFieldsText(entry, t) ?? getRowCountText(entry, t);
}

/** Such as "Grace Mensah at North Depot · offline". */
export function getEntrySubtitle(entry: AuditEntry, t: TFunction): string {
	const actor = getActorName(entry, t);
	const summary = getSummary(entry, t);
	const isOffline = entry.action === "verify.scan_offline";
	// One line has room for the site or for the rest. The detail sheet shows both.
	if (entry.site && !summary && !isOffline) {
		return t("audit.actorAtSite", { actor, site: entry.site.name });
	}
	return joinParts([actor, isOffline && t("audit.offline"), summary]);
}
