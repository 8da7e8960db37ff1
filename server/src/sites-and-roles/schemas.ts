import { z } from "zod";
import { namedReferenceSchema } from "../cards/schemas.ts";
import { idSchema, labelSchema } from "../http/fields.ts";

const catalogueEntrySchema = z.object({
	id: idSchema,
	name: z.string(),
	archived: z.boolean().describe("An archived entry stays on cards, and no other card can get it."),
});
/** What a site and a role have in common. */
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;

export const roleSchema = catalogueEntrySchema.meta({ id: "Role" });

export const siteSchema = catalogueEntrySchema
	.extend({
		requirements: z.array(namedReferenceSchema).describe("The accreditations that it requires."),
	})
	.meta({ id: "Site" });
export type Site = z.infer<typeof siteSchema>;

export const nameInputSchema = z.object({ name: labelSchema }).meta({ id: "NameInput" });

export const catalogueChangesSchema = z
	.object({ name: labelSchema.optional(), archived: z.boolean().optional() })
	.meta({ id: "CatalogueChanges" });
export type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;

export const requirementParamsSchema = z.object({ id: idSchema, requirementId: idSchema });
