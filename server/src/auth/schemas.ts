import { z } from "zod";
import { createLineSchema, emailSchema, idSchema, languageSchema } from "../http/fields.ts";
import { decodeCanonicalBase64url } from "../qr-token/base64url.ts";
import { isValidDevicePublicKey } from "../qr-token/ed25519.ts";

export const enteredPasswordSchema = z.string().min(1).max(128);

export const codeSchema = z
	.string()
	.overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
	.regex(/^\d{6}$/, "Expected six digits");

const devicePublicKeySchema = z
	.string()
	.refine((text) => {
		const bytes = decodeCanonicalBase64url(text);
		return bytes !== null && isValidDevicePublicKey(bytes);
	}, "Expected an Ed25519 public key of prime order in unpadded base64url")
	.describe("The Ed25519 key of this device's proofs, in unpadded base64url.");

const refreshTokenSchema = z.string().min(1).max(200);

export const codeRequestSchema = z
	.object({ email: emailSchema, language: languageSchema.optional() })
	.meta({ id: "CodeRequest" });

const signInSchema = z.object({
	...codeRequestSchema.shape,
	deviceName: createLineSchema(0, 200).optional(),
	devicePublicKey: devicePublicKeySchema.optional(),
});
export type SignInRequest = z.output<typeof signInSchema>;

export const passwordSignInSchema = signInSchema
	.extend({ password: enteredPasswordSchema })
	.meta({ id: "PasswordSignIn" });

export const codeSignInSchema = signInSchema
	.extend({ code: codeSchema })
	.meta({ id: "CodeSignIn" });

export const refreshSchema = z.object({
	refreshToken: refreshTokenSchema,
	organisationId: idSchema
		.optional()
		.describe("Switches organisation. Ignored if the user has no membership there."),
});

export const signOutSchema = z.object({ refreshToken: refreshTokenSchema });

export const sessionTokensSchema = z
	.object({
		accessToken: z.string(),
		refreshToken: z.string(),
		organisationId: idSchema.nullable().describe("The organisation that accessToken acts in."),
	})
	.meta({ id: "SessionTokens" });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
