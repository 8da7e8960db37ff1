import { z } from "zod";
import {
	calendarDateSchema,
	createLineSchema,
	createMultilineSchema,
	idParamsSchema,
	idSchema,
	labelSchema,
} from "../http/fields.ts";

export const accreditationParamsSchema = idParamsSchema.extend({ accreditationId: idSchema });
export type AccreditationParams = z.infer<typeof accreditationParamsSchema>;

export const accreditationFieldsSchema = z
	.object({
		name: labelSchema,
		issuer: createLineSchema(0, 100).nullish(),
		number: createLineSchema(0, 50).nullish(),
		expiresOn: calendarDateSchema.nullish(),
		notes: createMultilineSchema(0, 500).nullish(),
	})
	.meta({ id: "AccreditationFields", description: "An absent or blank field is stored as null." });
export type AccreditationFields = z.infer<typeof accreditationFieldsSchema>;
