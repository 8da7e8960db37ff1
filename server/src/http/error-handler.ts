import { STATUS_CODES } from "node:http";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../database/availability.ts";
import { ApiError, createTooLargeError, type Problem, STATUS_BY_ERROR_CODE } from "./api-error.ts";

const UNAVAILABLE_RETRY_SECONDS = 2;

/** The fields that body-parser and the router add to the errors that they throw. */
interface FrameworkError extends Error {
	status?: number;
	limit?: number;
}

function convertToApiError(error: FrameworkError): ApiError {
	if (error instanceof ApiError) return error;
	if (error.status === 413) return createTooLargeError(error.limit ?? 0);
	if (error.status === 415) return new ApiError("unsupported_media_type", error.message);
	// Not error.message: a JSON syntax error quotes the body, which may hold a password.
	if (error.status === 400) {
		return new ApiError("validation_failed", "The request path or body is malformed");
	}
	if (isDatabaseUnavailable(error)) {
		return new ApiError("service_unavailable", "The database is unavailable", {
			retryAfterSeconds: UNAVAILABLE_RETRY_SECONDS,
		});
	}
	return new ApiError("internal_error", "The server failed to process the request");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
	return (error: FrameworkError, _request, response, _next) => {
		const { code, message, extensions } = convertToApiError(error);
		const status = STATUS_BY_ERROR_CODE[code];
		if (status >= 500 && !(error instanceof ApiError))
			logger.error({ err: error }, "request failed");

		// A streamed response that fails midway is aborted, so that it cannot pass for complete.
		if (response.headersSent) {
			response.destroy();
			return;
		}
		if (extensions.retryAfterSeconds !== undefined) {
			response.setHeader("Retry-After", extensions.retryAfterSeconds);
		}
		const title = STATUS_CODES[status] ?? code;
		const problem: Problem = { title, status, code, detail: message, ...extensions };
		response.status(status).type("application/problem+json").json(problem);
	};
}
