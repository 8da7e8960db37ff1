import { z } from "zod";
import { zMembershipRequest } from "@/api/generated/zod.gen";
import { fullNameSchema } from "@/components/card/fieldSchemas";

/** Applies the server's limits to the text as the server will store it. */
export const activationSchema = z.object({
	inviteCode: z
		.string()
		.overwrite((text) => text.replace(/[^a-z0-9]/gi, "").toUpperCase())
		.pipe(zMembershipRequest.shape.inviteCode),
	fullName: fullNameSchema,
});
