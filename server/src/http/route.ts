import type { Request, Response } from "express";
import type { z } from "zod";
import { type AccessClaims, authenticateRequest } from "../auth/access-token.ts";
import {
	type Access,
	authoriseCaller,
	type CallerFor,
	type MemberAccess,
	runAuthorisedTransaction,
} from "../auth/authorisation.ts";
import type { TransactionBody } from "../database/transaction.ts";
import type { Dependencies } from "../dependencies.ts";
import { type InputSchemas, parseInput, type RawBody, type RouteInput } from "./input.ts";

/** A response that is not JSON. The handler returns a Buffer, or streams and returns nothing. */
export interface BinaryResponse {
	contentType: string;
	/** Describes each line of a stream of JSON lines. */
	lineSchema?: z.ZodType;
}

type Schema = z.ZodType | undefined;
type ParamsSchema = z.ZodObject | undefined;
type BodySchema = Schema | RawBody;
type ResponseSchema = z.ZodType | BinaryResponse;
// biome-ignore lint/suspicious/noConfusingVoidType: a streaming handler returns Promise<void>.
type HandlerResult<R> = R extends z.ZodType ? z.input<R> : Buffer | void;

interface RouteContract<P, Q, B, R> extends InputSchemas<P, Q, B> {
	/** Names the generated client's function. */
	operationId: string;
	summary: string;
	method: "get" | "post" | "put" | "patch" | "delete";
	/** In Express syntax: /people/:id. */
	path: string;
	status?: 200 | 201;
	response: R;
}

interface Exchange {
	request: Request;
	response: Response;
	dependencies: Dependencies;
}

export interface Route
	extends RouteContract<ParamsSchema, ParamsSchema, BodySchema, ResponseSchema> {
	access: Access | "public";
	/** `readBody` is called after authorisation, so that a refused upload is never buffered. */
	handle(exchange: Exchange, readBody: () => Promise<void>): Promise<unknown>;
}

type Definition<P, Q, B, R, Context> = RouteContract<P, Q, B, R> & {
	handler(context: Exchange & RouteInput<P, Q, B> & Context): Promise<HandlerResult<NoInfer<R>>>;
};

/** A route that needs no access token. */
export function definePublicRoute<
	R extends ResponseSchema,
	P extends ParamsSchema = undefined,
	Q extends ParamsSchema = undefined,
	B extends BodySchema = undefined,
>(definition: Definition<P, Q, B, R, unknown>): Route {
	return {
		...definition,
		access: "public",
		async handle(exchange, readBody) {
			await readBody();
			return definition.handler({ ...exchange, ...parseInput(definition, exchange.request) });
		},
	};
}

interface AuthorisedContext<A extends Access> {
	caller: CallerFor<A>;
	/** Runs `body` in one transaction under the caller's row-level security policies. */
	runTransaction<Result>(body: TransactionBody<Result>): Promise<Result>;
}

/** A route whose handler runs once the session and membership satisfy `access`. */
export function defineRoute<
	A extends Access,
	R extends ResponseSchema,
	P extends ParamsSchema = undefined,
	Q extends ParamsSchema = undefined,
	B extends BodySchema = undefined,
>(definition: Definition<P, Q, B, R, AuthorisedContext<A>> & { access: A }): Route {
	const { access } = definition;
	return {
		...definition,
		async handle(exchange, readBody) {
			const { request, dependencies } = exchange;
			const claims = authenticateRequest(request, dependencies);
			const caller = await authoriseCaller(dependencies, claims, access);
			await readBody();
			return definition.handler({
				...exchange,
				...parseInput(definition, request),
				caller,
				runTransaction: (body) => runAuthorisedTransaction(dependencies, claims, access, body),
			});
		},
	};
}

/**
 * A route that makes one database call. Only the access token's signature is checked here: the
 * database function that the handler calls must enforce `access` through find_caller().
 */
export function defineSingleCallRoute<
	R extends ResponseSchema,
	P extends ParamsSchema = undefined,
	Q extends ParamsSchema = undefined,
	B extends BodySchema = undefined,
>(definition: Definition<P, Q, B, R, { claims: AccessClaims }> & { access: MemberAccess }): Route {
	return {
		...definition,
		async handle(exchange, readBody) {
			const claims = authenticateRequest(exchange.request, exchange.dependencies);
			await readBody();
			const input = parseInput(definition, exchange.request);
			return definition.handler({ ...exchange, ...input, claims });
		},
	};
}
