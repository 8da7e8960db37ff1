import { z } from "zod";
import { parseSigningKeys, type SigningKeys } from "./qr-token/signing-keys.ts";

type Variables = Record<string, string | undefined>;

export interface Config {
	databaseUrl: string;
	databasePoolSize: number;
	host: string;
	port: number;
	metricsHost: string;
	/** Null turns the metrics listener off. */
	metricsPort: number | null;
	routeConcurrencyLimit: number;
	/** The number of reverse proxies in front of the server whose X-Forwarded-For is trusted. */
	trustedProxyCount: number;
	authSecret: string;
	signingKeys: SigningKeys;
	smtpUrl: string;
	mailFrom: string;
	logLevel: string;
}

const signingKeysSchema = z.string().transform((text, context) => {
	try {
		return parseSigningKeys(text);
	} catch (error) {
		context.addIssue((error as Error).message);
		return z.NEVER;
	}
});

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
const portSchema = z.coerce.number().int().min(0).max(65_535);

const variablesSchema = z.object({
	DATABASE_URL: databaseUrlSchema,
	DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
	HOST: z.string().default("127.0.0.1"),
	PORT: portSchema.default(4000),
	METRICS_HOST: z.string().default("127.0.0.1"),
	METRICS_PORT: portSchema.optional(),
	ROUTE_CONCURRENCY_LIMIT: z.coerce.number().int().min(1).default(256),
	TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
	AUTH_SECRET: z.string().min(32),
	QR_SIGNING_KEYS: signingKeysSchema,
	SMTP_URL: z.url({ protocol: /^smtps?$/ }),
	MAIL_FROM: z.string().includes("@"),
	LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

function parseVariables<Schema extends z.ZodType>(
	schema: Schema,
	variables: Variables,
): z.output<Schema> {
	// An empty HOST would otherwise listen on every interface, and an empty PORT on a random one.
	const setVariables = Object.entries(variables).filter(([, value]) => value !== "");
	const result = schema.safeParse(Object.fromEntries(setVariables), {
		error: (issue) => (issue.input === undefined ? "is not set" : undefined),
	});
	if (result.success) return result.data;
	const lines = result.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
	throw new Error(`Invalid configuration:\n${lines.join("\n")}`);
}

/** Throws an error that names each missing or invalid variable, and never its value. */
export function readConfig(variables: Variables): Config {
	const values = parseVariables(variablesSchema, variables);
	return {
		databaseUrl: values.DATABASE_URL,
		databasePoolSize: values.DATABASE_POOL_SIZE,
		host: values.HOST,
		port: values.PORT,
		metricsHost: values.METRICS_HOST,
		metricsPort: values.METRICS_PORT ?? null,
		routeConcurrencyLimit: values.ROUTE_CONCURRENCY_LIMIT,
		trustedProxyCount: values.TRUSTED_PROXY_COUNT,
		authSecret: values.AUTH_SECRET,
		signingKeys: values.QR_SIGNING_KEYS,
		smtpUrl: values.SMTP_URL,
		mailFrom: values.MAIL_FROM,
		logLevel: values.LOG_LEVEL,
	};
}

/** For commands that need the database and no other setting. */
export function readDatabaseUrl(variables: Variables): string {
	return parseVariables(z.object({ DATABASE_URL: databaseUrlSchema }), variables).DATABASE_URL;
}
