import { z } from "zod";

export const publicKeysSchema = z
	.array(z.object({ keyId: z.int(), publicKey: z.string() }))
	.describe("The keys that verify QR tokens, in base64url.");
