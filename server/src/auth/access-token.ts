import type { Request } from "express";
import jwt from "jsonwebtoken";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface AccessClaims {
	userId: string;
	sessionId: string;
	/** Null for a user without a membership. */
	organisationId: string | null;
}

interface AccessTokenPayload {
	sub: string;
	sid: string;
	org: string | null;
	iat: number;
}

type TokenDependencies = Pick<Dependencies, "authKey" | "clock">;

export function signAccessToken(
	claims: AccessClaims,
	{ authKey, clock }: TokenDependencies,
): string {
	const payload: AccessTokenPayload = {
		sub: claims.userId,
		sid: claims.sessionId,
		org: claims.organisationId,
		iat: Math.floor(clock.now().getTime() / 1000),
	};
	return jwt.sign(payload, authKey, {
		algorithm: "HS256",
		expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
	});
}

/** Checks signature and expiry only. Whether the session is revoked is read from the database. */
export function verifyAccessToken(
	token: string,
	{ authKey, clock }: TokenDependencies,
): AccessClaims {
	try {
		const clockTimestamp = clock.now().getTime() / 1000;
		const payload = jwt.verify(token, authKey, { algorithms: ["HS256"], clockTimestamp });
		const { sub, sid, org } = payload as AccessTokenPayload;
		return { userId: sub, sessionId: sid, organisationId: org };
	} catch {
		throw new ApiError("unauthenticated", "The access token is missing, invalid or expired");
	}
}

export function authenticateRequest(
	request: Request,
	dependencies: TokenDependencies,
): AccessClaims {
	const token = request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
	return verifyAccessToken(token, dependencies);
}
