import { z } from "zod";
import { namedReferenceSchema } from "../cards/schemas.ts";
import { calendarDateSchema, idSchema, instantSchema } from "../http/fields.ts";
import { createPageSchema, pageQuerySchema } from "../http/paging.ts";
import { auditActionSchema, auditDetailsSchema, auditTargetTypeSchema } from "./actions.ts";
import { auditGroupSchema } from "./groups.ts";

const filterFields = {
	action: auditActionSchema.optional(),
	group: auditGroupSchema.optional(),
	personId: idSchema.optional().describe("A membership id, as the actor or the target."),
	siteId: idSchema.optional().describe("Where a scan took place."),
	from: calendarDateSchema.optional().describe("Inclusive, in the organisation's time zone."),
	to: calendarDateSchema.optional().describe("Inclusive, in the organisation's time zone."),
	flagged: z.enum(["true"]).optional().describe("Only scans that the server would have refused."),
};

function isOrderedRange({ from, to }: { from?: string; to?: string }): boolean {
	return from === undefined || to === undefined || from <= to;
}
const RANGE_ISSUE = { path: ["to"], message: "Expected a date on or after from" };

export const auditFilterSchema = z.object(filterFields).refine(isOrderedRange, RANGE_ISSUE);
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditQuerySchema = pageQuerySchema
	.extend(filterFields)
	.refine(isOrderedRange, RANGE_ISSUE);

/** An entry's `at` and `id`. 18 digits fit a bigint. */
export const auditSortKeySchema = z.tuple([instantSchema, z.string().regex(/^\d{1,18}$/)]);
export type AuditSortKey = z.infer<typeof auditSortKeySchema>;

const erasableReferenceSchema = z.object({
	id: idSchema,
	name: z.string().nullable().describe("Null once the person or invitation is deleted."),
});

const auditEntrySchema = z
	.object({
		id: z.string(),
		at: instantSchema,
		localDate: calendarDateSchema.describe("The date of `at` in the organisation's time zone."),
		localTime: z.string().describe("HH:MM:SS in the organisation's time zone."),
		action: auditActionSchema,
		actor: erasableReferenceSchema.nullable().describe("Null for a job or the operator CLI."),
		target: erasableReferenceSchema.extend({ type: auditTargetTypeSchema }).nullable(),
		site: z.union([namedReferenceSchema, z.null()]),
		reason: z.string().nullable(),
		result: z.string().nullable(),
		isFlagged: z.boolean(),
		details: auditDetailsSchema,
	})
	.meta({ id: "AuditEntry" });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditPageSchema = createPageSchema(auditEntrySchema).extend({
	timeZone: z.string(),
	today: calendarDateSchema,
});
export type AuditPage = z.infer<typeof auditPageSchema>;
