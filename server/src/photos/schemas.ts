import { z } from "zod";
import { idSchema } from "../http/fields.ts";

export const photoQuerySchema = z.object({ size: z.enum(["full", "thumbnail"]).default("full") });
export type PhotoSize = z.output<typeof photoQuerySchema>["size"];

export const storedPhotoSchema = z
	.object({ photoId: idSchema, photoPath: z.string() })
	.meta({ id: "StoredPhoto" });
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;
