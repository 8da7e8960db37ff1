import { hashPassword } from "../auth/passwords.ts";
import { emptyResponseSchema, idParamsSchema } from "../http/fields.ts";
import { defineRoute, type Route } from "../http/route.ts";
import { confirmIdentity } from "./confirm-identity.ts";
import {
	getMe,
	getOwnProfile,
	listOwnSessions,
	revokeOwnSession,
	setPasswordHash,
	updateLanguage,
} from "./queries.ts";
import {
	deviceSessionListSchema,
	meSchema,
	passwordChangeSchema,
	profileUpdateSchema,
} from "./schemas.ts";

export const accountRoutes: Route[] = [
	defineRoute({
		operationId: "getMe",
		summary: "Get the caller's profile and memberships, and the keys that verify QR tokens",
		method: "get",
		path: "/me",
		access: "user",
		response: meSchema,
		handler: ({ dependencies, runTransaction }) =>
			runTransaction((transaction) => getMe(transaction, dependencies)),
	}),
	defineRoute({
		operationId: "updateMe",
		summary: "Set the language of the caller's e-mails",
		method: "patch",
		path: "/me",
		access: "user",
		body: profileUpdateSchema,
		response: meSchema,
		handler: ({ body, dependencies, runTransaction }) =>
			runTransaction(async (transaction) => {
				await updateLanguage(transaction, body.language);
				return getMe(transaction, dependencies);
			}),
	}),
	defineRoute({
		operationId: "setPassword",
		summary: "Set or change the caller's password and revoke their other sessions",
		method: "put",
		path: "/me/password",
		access: "user",
		body: passwordChangeSchema,
		response: emptyResponseSchema,
		async handler({ body, caller, dependencies, runTransaction }) {
			const { email } = await runTransaction(getOwnProfile);
			await confirmIdentity(dependencies, email, body);
			const passwordHash = await hashPassword(body.newPassword);
			await runTransaction((transaction) =>
				setPasswordHash(transaction, passwordHash, caller.sessionId),
			);
			return {};
		},
	}),
	defineRoute({
		operationId: "listSessions",
		summary: "List the devices on which the caller is signed in",
		method: "get",
		path: "/me/sessions",
		access: "user",
		response: deviceSessionListSchema,
		handler: ({ caller, runTransaction }) =>
			runTransaction(async (transaction) => ({
				items: await listOwnSessions(transaction, caller.sessionId),
			})),
	}),
	defineRoute({
		operationId: "revokeSession",
		summary: "Sign one of the caller's devices out and invalidate the QR tokens that it holds",
		method: "delete",
		path: "/me/sessions/:id",
		access: "user",
		params: idParamsSchema,
		response: emptyResponseSchema,
		async handler({ params, runTransaction }) {
			await runTransaction((transaction) => revokeOwnSession(transaction, params.id));
			return {};
		},
	}),
];
