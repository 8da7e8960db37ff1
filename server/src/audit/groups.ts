import { z } from "zod";
import { type AuditAction, auditActionSchema } from "./actions.ts";

export const auditGroupSchema = z
	.enum(["scans", "cards", "approvals", "people", "settings", "data"])
	.meta({ id: "AuditGroup" });
type AuditGroup = z.infer<typeof auditGroupSchema>;

// card.view_qr is in no group: its entries would far outnumber the changes to cards.
const ACTION_PATTERN_BY_GROUP: Record<AuditGroup, RegExp> = {
	scans: /^verify\./,
	cards: /^(card\.(?!view_qr)|photo\.|accreditation\.)/,
	approvals: /^(membership\.(request|approve|reject)|invitation\.)/,
	people: /^(membership\.(?!request|approve|reject)|deletion\.)/,
	settings: /^(organisation|site|role)\./,
	data: /^(import|export)\./,
};

/** The actions that satisfy both criteria. An absent criterion admits every action. */
export function listMatchingActions(criteria: {
	action?: AuditAction;
	group?: AuditGroup;
}): AuditAction[] {
	const { action, group } = criteria;
	const actions = action ? [action] : auditActionSchema.options;
	return group ? actions.filter((name) => ACTION_PATTERN_BY_GROUP[group].test(name)) : actions;
}
