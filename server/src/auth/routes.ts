import { hoursToMilliseconds, minutesToMilliseconds } from "date-fns";
import { emptyResponseSchema } from "../http/fields.ts";
import { definePublicRoute, type Route } from "../http/route.ts";
import { consumeRateLimit, type RateLimit } from "../rate-limits/rate-limit.ts";
import { consumeCode, sendCode } from "./codes.ts";
import { assertPassword } from "./passwords.ts";
import {
	codeRequestSchema,
	codeSignInSchema,
	passwordSignInSchema,
	refreshSchema,
	sessionTokensSchema,
	signOutSchema,
} from "./schemas.ts";
import { endSession, refreshSession, startSession } from "./sessions.ts";

// A whole site shares one IP address at the start of a shift, so these limits are high.
const SIGN_IN_IP_LIMIT: RateLimit = {
	name: "sign-ins-per-ip",
	maxRequests: 2000,
	windowMs: minutesToMilliseconds(5),
};
const CODE_REQUEST_IP_LIMIT: RateLimit = {
	name: "code-requests-per-ip",
	maxRequests: 2000,
	windowMs: hoursToMilliseconds(1),
};
const REFRESH_TOKEN_IP_LIMIT: RateLimit = {
	name: "refresh-tokens-per-ip",
	maxRequests: 10_000,
	windowMs: minutesToMilliseconds(1),
};

export const authRoutes: Route[] = [
	definePublicRoute({
		operationId: "signInWithPassword",
		summary: "Start a session with an e-mail address and a password",
		method: "post",
		path: "/auth/login",
		body: passwordSignInSchema,
		response: sessionTokensSchema,
		async handler({ body, request, dependencies }) {
			await consumeRateLimit(dependencies, SIGN_IN_IP_LIMIT, String(request.ip));
			await assertPassword(dependencies, body.email, body.password);
			return startSession(dependencies, body);
		},
	}),
	definePublicRoute({
		operationId: "requestSignInCode",
		summary: "Mail a one-time code to an address, with or without an account",
		method: "post",
		path: "/auth/code/request",
		body: codeRequestSchema,
		response: emptyResponseSchema,
		async handler({ body, request, dependencies }) {
			await consumeRateLimit(dependencies, CODE_REQUEST_IP_LIMIT, String(request.ip));
			await sendCode(dependencies, body.email, body.language);
			return {};
		},
	}),
	definePublicRoute({
		operationId: "signInWithCode",
		summary: "Start a session with a one-time code, which creates the profile of a new address",
		method: "post",
		path: "/auth/code/verify",
		body: codeSignInSchema,
		response: sessionTokensSchema,
		async handler({ body, request, dependencies }) {
			await consumeRateLimit(dependencies, SIGN_IN_IP_LIMIT, String(request.ip));
			await consumeCode(dependencies, body.email, body.code);
			return startSession(dependencies, body);
		},
	}),
	definePublicRoute({
		operationId: "refreshSession",
		summary: "Exchange a refresh token for new tokens, optionally in another organisation",
		method: "post",
		path: "/auth/refresh",
		body: refreshSchema,
		response: sessionTokensSchema,
		async handler({ body, request, dependencies }) {
			await consumeRateLimit(dependencies, REFRESH_TOKEN_IP_LIMIT, String(request.ip));
			return refreshSession(dependencies, body.refreshToken, body.organisationId);
		},
	}),
	definePublicRoute({
		operationId: "signOut",
		summary: "End the session of a refresh token, if it is still active",
		method: "post",
		path: "/auth/logout",
		body: signOutSchema,
		response: emptyResponseSchema,
		async handler({ body, request, dependencies }) {
			await consumeRateLimit(dependencies, REFRESH_TOKEN_IP_LIMIT, String(request.ip));
			await endSession(dependencies, body.refreshToken);
			return {};
		},
	}),
];
