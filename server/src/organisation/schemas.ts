import { z } from "zod";
import { createLineSchema, idSchema, labelSchema } from "../http/fields.ts";

const offlineHoursSchema = z.int().min(1).max(168);

export const organisationSchema = z
	.object({
		id: idSchema,
		name: z.string(),
		inviteCode: z.string(),
		timeZone: z.string(),
		offlineHours: offlineHoursSchema,
		remindersEnabled: z.boolean(),
	})
	.meta({ id: "Organisation" });
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationChangesSchema = z
	.object({
		name: labelSchema,
		timeZone: createLineSchema(1, 100).describe("An IANA name or its city, in any case."),
		offlineHours: offlineHoursSchema,
		remindersEnabled: z.boolean(),
	})
	.partial()
	.meta({ id: "OrganisationChanges" });
export type OrganisationChanges = z.infer<typeof organisationChangesSchema>;

export const timeZoneSchema = z
	.object({ name: z.string(), utcOffsetMinutes: z.int() })
	.meta({ id: "TimeZone" });
export type TimeZone = z.infer<typeof timeZoneSchema>;
