import {
	OpenAPIRegistry,
	OpenApiGeneratorV31,
	type RouteConfig,
	type ZodContentObject,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { serverEventSchema } from "../events/schemas.ts";
import { problemSchema } from "./api-error.ts";
import { isRawBody } from "./input.ts";
import type { Route } from "./route.ts";

const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

function describeBinaryContent(contentTypes: string[]): ZodContentObject {
	return Object.fromEntries(
		contentTypes.map((contentType) => [contentType, { schema: BINARY_SCHEMA }]),
	);
}

function describeRoute(route: Route): RouteConfig {
	const { operationId, summary, method, access, params, query, body, response } = route;
	const requestContent = isRawBody(body)
		? describeBinaryContent(body.contentTypes)
		: body && { "application/json": { schema: body } };
	const responseContent =
		response instanceof z.ZodType
			? { "application/json": { schema: response } }
			: { [response.contentType]: { schema: response.lineSchema ?? BINARY_SCHEMA } };

	return {
		operationId,
		summary,
		method,
		path: route.path.replace(/:(\w+)/g, "{$1}"),
		"x-access": access,
		security: access === "public" ? [] : [{ accessToken: [] }],
		request: { params, query, body: requestContent && { required: true, content: requestContent } },
		responses: {
			[route.status ?? 200]: { description: "Success", content: responseContent },
			default: {
				description: "Failure",
				content: { "application/problem+json": { schema: problemSchema } },
			},
		},
	};
}

export function createOpenApiDocument(routes: Route[]): object {
	const registry = new OpenAPIRegistry();
	registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
	for (const route of routes) registry.registerPath(describeRoute(route));
	return new OpenApiGeneratorV31([...registry.definitions, serverEventSchema], {
		sortComponents: "alphabetically",
	}).generateDocument({ openapi: "3.1.0", info: { title: "Crewmark API", version: "1.0.0" } });
}
