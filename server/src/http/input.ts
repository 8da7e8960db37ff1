import type { Request } from "express";
import { z } from "zod";
import { ApiError, createValidationError } from "./api-error.ts";

const MAX_REPORTED_ISSUES = 50;

/** A request body that is a file's bytes instead of JSON. */
export interface RawBody {
	contentTypes: string[];
	maxBytes: number;
}

export interface InputSchemas<Params, Query, Body> {
	params?: Params;
	query?: Query;
	body?: Body;
	/** For a JSON body larger than the default limit. */
	maxJsonBytes?: number;
}

type Parsed<Schema> = Schema extends z.ZodType
	? z.output<Schema>
	: Schema extends RawBody
		? Buffer
		: undefined;

export interface RouteInput<Params, Query, Body> {
	params: Parsed<Params>;
	query: Parsed<Query>;
	body: Parsed<Body>;
}

type PartSchema = z.ZodType | RawBody | undefined;

export function isRawBody(schema: PartSchema): schema is RawBody {
	return schema !== undefined && !(schema instanceof z.ZodType);
}

function parsePart(schema: PartSchema, value: unknown): unknown {
	if (schema === undefined) return undefined;
	if (isRawBody(schema)) {
		if (Buffer.isBuffer(value)) return value;
		const expectedTypes = schema.contentTypes.join(" or ");
		throw new ApiError("unsupported_media_type", `Expected a body of type ${expectedTypes}`);
	}
	const result = schema.safeParse(value ?? {});
	if (result.success) return result.data;
	throw createValidationError(
		...result.error.issues
			.slice(0, MAX_REPORTED_ISSUES)
			.map(({ path, code, message }) => ({ field: path.join("."), code, message })),
	);
}

export function parseInput<P extends PartSchema, Q extends PartSchema, B extends PartSchema>(
	schemas: InputSchemas<P, Q, B>,
	request: Request,
): RouteInput<P, Q, B> {
	return {
		params: parsePart(schemas.params, request.params),
		// request.query parses the query string on every read.
		query: schemas.query && parsePart(schemas.query, request.query),
		body: parsePart(schemas.body, request.body),
	} as RouteInput<P, Q, B>;
}
