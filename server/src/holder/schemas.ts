import { z } from "zod";
import { cardSchema } from "../cards/schemas.ts";
import { instantSchema } from "../http/fields.ts";

const signedTokenSchema = z
	.object({ token: z.string(), expiresAt: instantSchema })
	.meta({ id: "SignedToken" });
export type SignedToken = z.infer<typeof signedTokenSchema>;

export const cardSnapshotSchema = z
	.object({
		card: z.union([cardSchema, z.null()]),
		serverTime: instantSchema,
		offlineUntil: instantSchema.describe("The device may show this snapshot until then."),
		offlineToken: z
			.union([signedTokenSchema, z.null()])
			.describe("Null unless the card is active and unexpired and the session has a device key."),
	})
	.meta({ id: "CardSnapshot" });
export type CardSnapshot = z.infer<typeof cardSnapshotSchema>;

export const liveTokenSchema = z
	.object({ ...signedTokenSchema.shape, serverTime: instantSchema })
	.meta({ id: "LiveToken" });
export type LiveToken = z.infer<typeof liveTokenSchema>;
