import type { RequestHandler } from "express";
import type { Dependencies } from "../dependencies.ts";

/** nginx's status for a connection that closed before the response ended. */
const CONNECTION_CLOSED_STATUS = 499;

/** Records the route pattern and not the URL, headers or body: those hold tokens and personal data. */
export function createRequestLogger({ logger, metrics }: Dependencies): RequestHandler {
	return (request, response, next) => {
		const startedAtMs = performance.now();
		response.on("close", () => {
			const durationMs = performance.now() - startedAtMs;
			const { method } = request;
			const route: string = request.route?.path ?? "unmatched";
			const status = response.writableEnded ? response.statusCode : CONNECTION_CLOSED_STATUS;
			metrics.requestDuration.observe({ method, route, status }, durationMs / 1000);
			logger.info(
				{ method, route, status, durationMs: Math.round(durationMs) },
				"request completed",
			);
		});
		next();
	};
}
