import { consumeCode } from "../auth/codes.ts";
import { assertPassword } from "../auth/passwords.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError, createValidationError } from "../http/api-error.ts";
import type { PasswordChange } from "./schemas.ts";

/** Checks `code` or `currentPassword` under the same lockout as sign-in. */
export async function confirmIdentity(
	dependencies: Dependencies,
	email: string,
	{ code, currentPassword }: PasswordChange,
): Promise<void> {
	try {
		if (code !== undefined) return await consumeCode(dependencies, email, code);
		if (currentPassword !== undefined) {
			return await assertPassword(dependencies, email, currentPassword);
		}
	} catch (error) {
		// Not invalid_credentials: its 401 would tell the client that the session has expired.
		if (error instanceof ApiError && error.code === "invalid_credentials") {
			throw new ApiError(
				"confirmation_failed",
				"currentPassword or code is wrong",
				error.extensions,
			);
		}
		throw error;
	}
	throw createValidationError({
		field: "currentPassword",
		code: "invalid_type",
		message: "Expected currentPassword or code",
	});
}
