import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern and not the URL, headers or body: those hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
	return (request, response, next) => {
		const startedAtMs = performance.now();
		response.on("close", () => {
			logger.info(
				{
					method: request.method,
					route: request.route?.path,
					status: response.statusCode,
					durationMs: Math.round(performance.now() - startedAtMs),
				},
				"request completed",
			);
		});
		next();
	};
}
