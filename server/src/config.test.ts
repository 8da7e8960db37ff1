import { describe, expect, it } from "vitest";
import { readConfig } from "./config.ts";
import { generateSigningKey } from "./qr-token/signing-keys.ts";

const REQUIRED_VARIABLES = {
	DATABASE_URL: "postgres://crewmark@db.example.com/crewmark",
	AUTH_SECRET: "a".repeat(32),
	QR_SIGNING_KEYS: generateSigningKey(1),
	SMTP_URL: "smtps://smtp.example.com",
	MAIL_FROM: "crewmark@example.com",
};

describe("readConfig", () => {
	it.each(Object.keys(REQUIRED_VARIABLES))("has no default for %s", (name) => {
		expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
			`${name}: is not set`,
		);
	});

	it("names every missing variable at once", () => {
		expect(() => readConfig({})).toThrow(/DATABASE_URL.*AUTH_SECRET.*MAIL_FROM/s);
	});

	it.each([
		["DATABASE_URL", "mysql://user:secret-value@db.example.com"],
		["AUTH_SECRET", "secret-value"],
		["QR_SIGNING_KEYS", "1:secret-value"],
		["SMTP_URL", "user:secret-value@smtp.example.com"],
		["PORT", "secret-value"],
	])("names an invalid %s without quoting its value", (name, value) => {
		const read = () => readConfig({ ...REQUIRED_VARIABLES, [name]: value });

		expect(read).toThrow(`${name}: `);
		expect(read).not.toThrow("secret-value");
	});

	it("listens on loopback, trusts no proxy and serves no metrics by default", () => {
		expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
			host: "127.0.0.1",
			trustedProxyCount: 0,
			metricsHost: "127.0.0.1",
			metricsPort: null,
		});
	});

	it("reads an empty variable as not set", () => {
		const config = readConfig({ ...REQUIRED_VARIABLES, HOST: "", PORT: "", METRICS_PORT: "" });

		expect(config).toMatchObject({ host: "127.0.0.1", port: 4000, metricsPort: null });
	});
});
