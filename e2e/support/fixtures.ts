import { generateKeyPairSync } from "node:crypto";
import { type BrowserContextOptions, test as base, type Page } from "@playwright/test";
import { createClient } from "@/api/generated/client";
import { signInWithPassword } from "@/api/generated/sdk.gen";
import type { PreviewOptions } from "../../dev/browser/previewApi";
import { TEST_PASSWORD } from "../../dev/logins";
import type { SeededOrganisation } from "../../dev/seed/types";
import { createSeededOrganisation, getTestApiUrl } from "../../dev/testing/testApi";

export { expect } from "@playwright/test";

export const SMALL_VIEWPORT = { width: 360, height: 640 };

interface PhoneOptions extends BrowserContextOptions {
	/** Starts signed in as this person, who must have TEST_PASSWORD. */
	email?: string;
	device?: PreviewOptions;
	/** Runs before the app loads: install a clock or routes here. */
	beforeLoad?(page: Page): Promise<unknown>;
}

interface Fixtures {
	/** A private copy of Harbour Line Rail. */
	organisation: SeededOrganisation;
	/** Opens the app on a new phone with storage of its own. */
	openPhone(options?: PhoneOptions): Promise<Page>;
}

/** The fake keychain's items after a sign-in as `email`. */
async function createKeychainItems(email: string) {
	const { d, x } = generateKeyPairSync("ed25519").privateKey.export({ format: "jwk" });
	const { data } = await signInWithPassword({
		client: createClient({ baseURL: getTestApiUrl(), throwOnError: true }),
		body: { email, password: TEST_PASSWORD, devicePublicKey: x, deviceName: "Preview phone" },
	});
	return [
		{ name: "keychain/refreshToken", value: data.refreshToken },
		{ name: "keychain/deviceSeed", value: Buffer.from(d, "base64url").toString("base64") },
	];
}

export const test = base.extend<Fixtures>({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructured first parameter.
	organisation: async ({}, use) => use(await createSeededOrganisation()),

	async openPhone({ browser }, use) {
		const origin = String(process.env.PREVIEW_URL);
		const contexts = [];
		const pageErrors: Error[] = [];

		await use(async ({ email, device, beforeLoad, ...contextOptions } = {}) => {
			const localStorage = email ? await createKeychainItems(email) : [];
			const context = await browser.newContext({
				viewport: { width: 390, height: 844 },
				deviceScaleFactor: 2,
				hasTouch: true,
				locale: "en-GB",
				timezoneId: "Europe/London",
				storageState: { cookies: [], origins: [{ origin, localStorage }] },
				...contextOptions,
			});
			contexts.push(context);
			await context.addInitScript(
				(options) => {
					window.crewmarkPreviewOptions = options;
				},
				{ cameraPermission: "granted", ...device },
			);
			const page = await context.newPage();
			page.on("pageerror", (error) => pageErrors.push(error));
			await beforeLoad?.(page);
			await page.goto(`${origin}/?api=${getTestApiUrl()}`);
			return page;
		});

		await Promise.all(contexts.map((context) => context.close()));
		base.expect(pageErrors, "uncaught errors in the app").toEqual([]);
	},
});
