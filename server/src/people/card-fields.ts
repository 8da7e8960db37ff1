import { addYears, formatISO, parseISO } from "date-fns";
import sql from "sql-template-tag";
import { z } from "zod";
import { employmentTypeSchema } from "../cards/schemas.ts";
import { queryRow } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { createValidationError, type FieldError } from "../http/api-error.ts";
import { calendarDateSchema, idSchema } from "../http/fields.ts";

const MAX_VALIDITY_YEARS = 10;

/** The fields that an approval, an edit and an invitation have in common. */
export const cardFieldsSchema = z.object({
	employmentType: employmentTypeSchema,
	roleId: idSchema,
	siteId: idSchema,
	expiresOn: calendarDateSchema.describe("From today to 10 years ahead, when it changes."),
});
type CardFields = z.infer<typeof cardFieldsSchema>;

/** The organisation's data that card fields are validated against. */
export interface CardFieldContext {
	/** In the organisation's time zone. */
	today: string;
	activeRoleIds: string[];
	activeSiteIds: string[];
}

export function getCardFieldContext(
	transaction: Transaction,
	organisationId: string,
): Promise<CardFieldContext> {
	return queryRow(
		transaction,
		sql`
			select get_local_date(o.time_zone, get_current_time()) as today,
				array(select id from roles where org_id = o.id and not archived) as active_role_ids,
				array(select id from sites where org_id = o.id and not archived) as active_site_ids
			from organisations o where o.id = ${organisationId}`,
	);
}

function getLatestExpiry(today: string): string {
	return formatISO(addYears(parseISO(today), MAX_VALIDITY_YEARS), { representation: "date" });
}

interface ExpiryError extends FieldError {
	code: "expiry_in_past" | "expiry_too_far";
}

/** Returns null if `expiresOn` is from `today` to 10 years later. */
export function getExpiryError(expiresOn: string, today: string): ExpiryError | null {
	const latestExpiry = getLatestExpiry(today);
	if (expiresOn >= today && expiresOn <= latestExpiry) return null;
	return {
		field: "expiresOn",
		code: expiresOn < today ? "expiry_in_past" : "expiry_too_far",
		message: `Expected a date from ${today} to ${latestExpiry}, got ${expiresOn}`,
	};
}

function getChoiceError(field: string, id: string, activeIds: string[]): FieldError | null {
	if (activeIds.includes(id)) return null;
	return { field, code: "choice_unavailable", message: `${id} is archived or does not exist` };
}

/**
 * Validates each of `fields` that differs from `storedFields`, so that a card keeps a past expiry
 * or an archived role or site through an edit of another field.
 */
export function listCardFieldErrors(
	context: CardFieldContext,
	fields: Partial<CardFields>,
	storedFields: Partial<CardFields> = {},
): FieldError[] {
	const getChangedValue = (field: keyof CardFields): string | undefined =>
		fields[field] === storedFields[field] ? undefined : fields[field];
	const roleId = getChangedValue("roleId");
	const siteId = getChangedValue("siteId");
	const expiresOn = getChangedValue("expiresOn");
	return [
		roleId ? getChoiceError("roleId", roleId, context.activeRoleIds) : null,
		siteId ? getChoiceError("siteId", siteId, context.activeSiteIds) : null,
		expiresOn ? getExpiryError(expiresOn, context.today) : null,
	].filter((error) => error !== null);
}

/** Throws validation_failed with the errors of listCardFieldErrors. */
export async function assertValidCardFields(
	transaction: Transaction,
	organisationId: string,
	fields: Partial<CardFields>,
	storedFields?: Partial<CardFields>,
): Promise<void> {
	const context = await getCardFieldContext(transaction, organisationId);
	const errors = listCardFieldErrors(context, fields, storedFields);
	if (errors.length > 0) throw createValidationError(...errors);
}
