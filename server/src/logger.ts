import { type DestinationStream, type Logger, pino } from "pino";

/** Omits a PostgreSQL error's `detail` and `where`, which quote row values. */
function serialiseError(error: Error & { code?: string }): object {
	return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
	return pino({ level, serializers: { err: serialiseError } }, destination);
}
