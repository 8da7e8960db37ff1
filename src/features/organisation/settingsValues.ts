import { z } from "zod";
import type { Organisation, OrganisationChanges } from "@/api/generated";
import { zOrganisationChanges } from "@/api/generated/zod.gen";

const { shape } = zOrganisationChanges.required();

export const offlineHoursSchema = z
	.string()
	.trim()
	.min(1)
	.transform((text) => Number(text.replace(",", ".")))
	.pipe(shape.offlineHours);

export const settingsSchema = z.object({
	...shape,
	name: z.string().trim().pipe(shape.name),
	offlineHours: offlineHoursSchema,
});
export type SettingsValues = z.input<typeof settingsSchema>;

export function getSettingsValues(organisation: Organisation): SettingsValues {
	const { name, timeZone, offlineHours, remindersEnabled } = organisation;
	return { name, timeZone, offlineHours: String(offlineHours), remindersEnabled };
}

/** Omits the unedited fields, so that a save keeps another admin's change to them. */
export function getSettingsChanges(
	initialValues: SettingsValues,
	values: SettingsValues,
): OrganisationChanges {
	const initialSettings: Record<string, unknown> = settingsSchema.parse(initialValues);
	const settings = Object.entries(settingsSchema.parse(values));
	return Object.fromEntries(settings.filter(([field, value]) => value !== initialSettings[field]));
}
