import { createSecretKey, type KeyObject } from "node:crypto";
import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { Config } from "./config.ts";
import { createPools, type Pools } from "./database/pools.ts";
import type { Mailer } from "./mail/mailer.ts";
import { createMetrics, type Metrics } from "./metrics/metrics.ts";

/** What an entry point supplies. The dev entry and the tests hand in stand-ins here. */
export interface Environment {
	config: Config;
	clock: Clock;
	logger: Logger;
	mailer: Mailer;
}

export interface Dependencies extends Environment, Pools {
	/** AUTH_SECRET as a KeyObject, with which jsonwebtoken skips parsing the key on each call. */
	authKey: KeyObject;
	metrics: Metrics;
}

export function createDependencies(environment: Environment): Dependencies {
	const { config, logger } = environment;
	return {
		...environment,
		...createPools(config, logger),
		authKey: createSecretKey(config.authSecret, "utf8"),
		metrics: createMetrics(),
	};
}

export async function closeDependencies({
	requestPool,
	ownerPool,
	jobPool,
}: Dependencies): Promise<void> {
	await Promise.all([requestPool.end(), ownerPool.end(), jobPool.end()]);
}
