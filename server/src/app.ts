import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies.ts";
import { ApiError } from "./http/api-error.ts";
import { createErrorHandler } from "./http/error-handler.ts";
import { mountRoute } from "./http/mount-route.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { routes } from "./routes.ts";

export function createApp(dependencies: Dependencies): Express {
	const app = express();
	app.disable("etag");
	app.disable("x-powered-by");
	app.set("trust proxy", dependencies.config.trustedProxyCount);

	app.use(createRequestLogger(dependencies));
	// The API serves no HTML, so helmet's other headers would have no effect.
	app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
	app.use((_request, response, next) => {
		response.setHeader("Cache-Control", "no-store");
		next();
	});

	for (const route of routes) mountRoute(app, route, dependencies);

	app.use((request) => {
		throw new ApiError("not_found", `No route matches ${request.method} ${request.path}`);
	});
	app.use(createErrorHandler(dependencies.logger));
	return app;
}
