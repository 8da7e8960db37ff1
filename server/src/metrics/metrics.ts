import { Counter, Histogram, Registry } from "prom-client";

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10];

/** The metrics that requests update. No label holds an id or personal data. */
export interface Metrics {
	registry: Registry;
	requestDuration: Histogram<"method" | "route" | "status">;
	scanCount: Counter<"result">;
}

export function createMetrics(): Metrics {
	const registry = new Registry();
	return {
		registry,
		requestDuration: new Histogram({
			name: "crewmark_request_duration_seconds",
			help: "Duration of HTTP requests by route pattern and status.",
			labelNames: ["method", "route", "status"],
			buckets: DURATION_BUCKETS_SECONDS,
			registers: [registry],
		}),
		scanCount: new Counter({
			name: "crewmark_scans_total",
			help: "Online scans by result: valid, or the reason for which the card was invalid.",
			labelNames: ["result"],
			registers: [registry],
		}),
	};
}
