import { z } from "zod";
import { employmentTypeSchema } from "../cards/schemas.ts";
import { calendarDateSchema } from "../http/fields.ts";

export const IMPORT_COLUMNS = [
	"email",
	"full_name",
	"employment_type",
	"role",
	"site",
	"expires_on",
	"card_number",
] as const;
const importColumnSchema = z.enum(IMPORT_COLUMNS).meta({ id: "ImportColumn" });
export type ImportColumn = z.infer<typeof importColumnSchema>;

const dateOrderSchema = z.enum(["dayFirst", "monthFirst"]).meta({ id: "DateOrder" });
export type DateOrder = z.infer<typeof dateOrderSchema>;

const dateOrderQuestionSchema = z
	.object({
		value: z.string(),
		dayFirst: calendarDateSchema.nullable(),
		monthFirst: calendarDateSchema.nullable(),
	})
	.meta({ id: "DateOrderQuestion", description: "A date of the file, as each order reads it." });
export type DateOrderQuestion = z.infer<typeof dateOrderQuestionSchema>;

export const MESSAGE_BY_ROW_ERROR_CODE = {
	required: "Expected a value",
	extra_cells: "The row has more cells than the header: quote a value that holds the delimiter",
	email_invalid: "Expected an e-mail address",
	name_invalid: "Expected 2 to 100 characters",
	name_incomplete: "Expected both the first and the last name, to change the stored name",
	employment_type_invalid: "Expected employee or contractor",
	label_invalid: "Expected a name of 1 to 100 characters",
	archived: "The site or role is archived",
	date_invalid: "Expected a date, such as 2028-03-31",
	date_ambiguous: "The day and month order is ambiguous: pass dateOrder=dayFirst or monthFirst",
	expiry_in_past: "Expected today or a later date",
	expiry_too_far: "Expected a date at most 10 years ahead",
	card_number_invalid: "Expected 1 to 20 printable ASCII characters",
	card_number_rounded: "A spreadsheet rounded the number: format the column as text",
	card_number_taken: "Another card or invitation has this number",
	duplicate: "The row otherRowNumber has the same value",
} as const;
export type RowErrorCode = keyof typeof MESSAGE_BY_ROW_ERROR_CODE;

const rowErrorSchema = z
	.object({
		rowNumber: z.int(),
		column: z.union([importColumnSchema, z.null()]).describe("Null for a fault of the whole row."),
		code: z.enum(Object.keys(MESSAGE_BY_ROW_ERROR_CODE) as RowErrorCode[]),
		value: z.string(),
		otherRowNumber: z.int().optional(),
		message: z.string(),
	})
	.meta({ id: "ImportRowError" });
export type RowError = z.infer<typeof rowErrorSchema>;

const actionSchema = z
	.enum(["invite", "update", "unchanged", "skip", "error"])
	.meta({ id: "ImportAction" });

const skipReasonSchema = z.enum(["removed", "rejected", "revoked", "declined", "no_card"]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const previewRowSchema = z
	.object({
		rowNumber: z.int(),
		action: actionSchema,
		email: z.string(),
		fullName: z.string().nullable(),
		employmentType: z.union([employmentTypeSchema, z.null()]),
		role: z.string().nullable(),
		site: z.string().nullable(),
		expiresOn: z.string().nullable(),
		cardNumber: z.string().nullable(),
		changes: z
			.array(z.object({ column: importColumnSchema, from: z.string().nullable(), to: z.string() }))
			.describe("The stored values that would change."),
		skipReason: skipReasonSchema.nullable(),
		errors: z.array(rowErrorSchema),
	})
	.meta({
		id: "ImportRow",
		description: "The file's values: null for a blank or unreadable cell.",
	});
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const importPreviewSchema = z
	.object({
		previewHash: z.string().describe("Pass it to POST /imports to apply exactly this preview."),
		counts: z.object({
			invite: z.int(),
			update: z.int(),
			unchanged: z.int(),
			skip: z.int(),
			error: z.int(),
		}),
		newSites: z.array(z.string()),
		newRoles: z.array(z.string()),
		ignoredColumns: z.array(z.string()),
		ignoredSheets: z.array(z.string()),
		dateOrder: z
			.union([dateOrderSchema, z.null()])
			.describe("Null if no date depends on it, or unsettled."),
		dateOrderQuestion: z.union([dateOrderQuestionSchema, z.null()]),
		rows: z.array(previewRowSchema),
	})
	.meta({ id: "ImportPreview" });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const previewQuerySchema = z.object({ dateOrder: dateOrderSchema.optional() });

export const applyQuerySchema = previewQuerySchema.extend({
	previewHash: z.string().max(100).optional(),
	rowsWithErrors: z.enum(["refuse", "skip"]).default("refuse"),
});
export type ApplyQuery = z.output<typeof applyQuerySchema>;

export const importProgressSchema = z
	.object({
		writtenCount: z.int(),
		totalCount: z.int().describe("The rows to invite or update."),
		isCommitted: z.boolean().describe("True on the last line of an import that succeeded."),
	})
	.meta({ id: "ImportProgress", description: "One line of the response." });
export type ImportProgress = z.infer<typeof importProgressSchema>;
