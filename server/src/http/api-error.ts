import { z } from "zod";

/** Every problem `code` with its HTTP status. The app translates each code. */
export const STATUS_BY_ERROR_CODE = {
	// Any route
	validation_failed: 400,
	unauthenticated: 401,
	forbidden: 403,
	membership_not_approved: 403,
	not_found: 404,
	payload_too_large: 413,
	unsupported_media_type: 415,
	rate_limited: 429,
	internal_error: 500,
	service_unavailable: 503,

	// Sign-in and memberships
	invalid_credentials: 401,
	invite_code_invalid: 404,
	membership_not_pending: 409,
	confirmation_failed: 422,
	sign_in_locked: 429,
	mail_unavailable: 503,

	// Cards and verification
	card_not_active: 409,
	scan_already_recorded: 409,
	scan_site_unknown: 422,

	// Photos
	photo_invalid: 422,

	// People
	request_already_decided: 409,
	person_changed: 409,
	person_not_approved: 409,
	last_admin: 409,
	card_not_issued: 409,
	card_already_issued: 409,
	card_revoked: 409,
	card_status_unchanged: 409,

	// Organisation, sites and roles
	name_taken: 409,

	// Invitations and imports
	invitation_unavailable: 404,
	import_changed: 409,
	import_too_many_rows: 413,
	import_workbook_too_large: 413,
	import_not_utf8: 422,
	import_unreadable: 422,
	import_unclosed_quote: 422,
	import_no_rows: 422,
	import_missing_columns: 422,
	import_duplicate_column: 422,
	import_date_order_required: 422,
	import_has_errors: 422,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z
	.object({
		field: z.string().describe("Dotted path of the request field."),
		code: z.string().describe("A zod issue code, or a rule's own code such as expiry_in_past."),
		message: z.string(),
	})
	.meta({ id: "FieldError" });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
	.object({
		title: z.string(),
		status: z.int(),
		code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: "ErrorCode" }),
		detail: z.string(),
		errors: z.array(fieldErrorSchema).optional(),
		retryAfterSeconds: z.int().optional(),
		rowNumber: z.int().optional().describe("The row at which an uploaded file cannot be read."),
	})
	.meta({ id: "Problem", description: "RFC 9457 problem details." });
export type Problem = z.infer<typeof problemSchema>;

type ProblemExtensions = Pick<Problem, "errors" | "retryAfterSeconds" | "rowNumber">;

export class ApiError extends Error {
	readonly code: ErrorCode;
	readonly extensions: ProblemExtensions;

	constructor(code: ErrorCode, detail: string, extensions: ProblemExtensions = {}) {
		super(detail);
		this.code = code;
		this.extensions = extensions;
	}
}

/** For a rule that a schema cannot check, such as one that depends on stored data. */
export function createValidationError(...errors: FieldError[]): ApiError {
	const detail = errors.map(({ field, message }) => `${field}: ${message}`).join("; ");
	return new ApiError("validation_failed", detail, { errors });
}

export function createTooLargeError(maxBytes: number): ApiError {
	return new ApiError("payload_too_large", `The request body exceeds ${maxBytes} bytes`);
}
