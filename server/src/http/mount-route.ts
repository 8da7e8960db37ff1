import { promisify } from "node:util";
import express, { type Express, type Request, type Response } from "express";
import { z } from "zod";
import type { Dependencies } from "../dependencies.ts";
import { createTooLargeError } from "./api-error.ts";
import { createConcurrencyLimit } from "./concurrency-limit.ts";
import { isRawBody } from "./input.ts";
import type { Route } from "./route.ts";

const DEFAULT_MAX_JSON_BYTES = 64 * 1024;

type BodyReader = (request: Request, response: Response) => Promise<void>;

function createBodyReader({ body, maxJsonBytes = DEFAULT_MAX_JSON_BYTES }: Route): BodyReader {
	if (body === undefined) return async () => {};
	const limit = isRawBody(body) ? body.maxBytes : maxJsonBytes;
	const parseBody = promisify(
		isRawBody(body) ? express.raw({ type: body.contentTypes, limit }) : express.json({ limit }),
	);
	return (request, response) => {
		// body-parser reports an oversized body only once all of it has arrived.
		if (Number(request.headers["content-length"]) > limit) throw createTooLargeError(limit);
		return parseBody(request, response);
	};
}

export function mountRoute(app: Express, route: Route, dependencies: Dependencies): void {
	const readBody = createBodyReader(route);
	const { method, path, status = 200, response: responseSchema } = route;
	// Each route has a limit of its own, so that a burst of sign-ins or exports sheds no scan.
	const limit = createConcurrencyLimit(dependencies.config.routeConcurrencyLimit);

	async function handleWithinLimit(request: Request, response: Response): Promise<unknown> {
		limit.acquire(request);
		try {
			return await route.handle({ request, response, dependencies }, async () => {
				// Not counted meanwhile: clients that send their bodies slowly would use up the limit.
				limit.release(request);
				await readBody(request, response);
				limit.acquire(request);
			});
		} finally {
			limit.release(request);
		}
	}

	app[method](path, async (request, response) => {
		const result = await handleWithinLimit(request, response);
		if (responseSchema instanceof z.ZodType) {
			// Parsing drops any field that the contract does not list.
			response.status(status).json(responseSchema.parse(result));
		} else if (result !== undefined) {
			response.status(status).type(responseSchema.contentType).send(result);
		}
	});
}
