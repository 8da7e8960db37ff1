import type { Request } from "express";
import { ApiError } from "./api-error.ts";

const OVERLOAD_RETRY_SECONDS = 1;

export interface ConcurrencyLimit {
	/** Counts `request`, or throws service_unavailable if the limit is reached. */
	acquire(request: Request): void;
	/** Does nothing if `request` is not counted. */
	release(request: Request): void;
}

export function createConcurrencyLimit(maxRequestCount: number): ConcurrencyLimit {
	const activeRequests = new Set<Request>();
	return {
		acquire(request) {
			if (activeRequests.size >= maxRequestCount) {
				const detail = `The route is processing its limit of ${maxRequestCount} requests`;
				throw new ApiError("service_unavailable", detail, {
					retryAfterSeconds: OVERLOAD_RETRY_SECONDS,
				});
			}
			activeRequests.add(request);
		},
		release(request) {
			activeRequests.delete(request);
		},
	};
}
