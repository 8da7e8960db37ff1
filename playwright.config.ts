import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium";

export default defineConfig({
	globalSetup: "./e2e/support/globalSetup.ts",
	fullyParallel: true,
	workers: 2,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	use: {
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
	},
	projects: [
		{ name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
		{ name: "bench", testDir: "e2e/bench", testMatch: "*.bench.ts", timeout: 240_000 },
		{
			name: "screenshots",
			testDir: "e2e/screenshots",
			testMatch: "*.screens.ts",
			timeout: 240_000,
		},
	],
});
