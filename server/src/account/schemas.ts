import { z } from "zod";
import { codeSchema, enteredPasswordSchema } from "../auth/schemas.ts";
import { idSchema, instantSchema, languageSchema } from "../http/fields.ts";
import { membershipSchema } from "../memberships/schemas.ts";
import { publicKeysSchema } from "../qr-token/schemas.ts";

export const meSchema = z
	.object({
		userId: idSchema,
		email: z.string(),
		language: languageSchema,
		hasPassword: z.boolean(),
		serverTime: instantSchema,
		publicKeys: publicKeysSchema,
		memberships: z.array(membershipSchema),
	})
	.meta({ id: "Me" });
export type Me = z.infer<typeof meSchema>;

export const profileUpdateSchema = z.object({ language: languageSchema });

export const passwordChangeSchema = z
	.object({
		newPassword: enteredPasswordSchema.min(12),
		currentPassword: enteredPasswordSchema.optional(),
		code: codeSchema.optional().describe("From POST /auth/code/request."),
	})
	.meta({ id: "PasswordChange", description: "Confirmed by currentPassword or by code." });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

const deviceSessionSchema = z
	.object({
		id: idSchema,
		deviceName: z.string().nullable(),
		createdAt: instantSchema,
		lastUsedAt: instantSchema,
		isCurrent: z.boolean(),
	})
	.meta({ id: "DeviceSession" });
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const deviceSessionListSchema = z.object({ items: z.array(deviceSessionSchema) });
