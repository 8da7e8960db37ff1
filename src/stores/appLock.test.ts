import { createStore } from "zustand";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createAppLock } from "./appLock";

const MINUTE_MS = 60_000;

function startApp(services, status = "signedIn") {
	const sessionStore = createStore(() => ({ status: "restoring" }));
	const appLock = createAppLock(services, sessionStore);
	sessionStore.setState({ status });
	return { ...appLock, sessionStore, isLocked: () => appLock.store.getState().isLocked };
}

function signIn() {
	const services = createFakeServices();
	const app = startApp(services, "signedOut");
	app.sessionStore.setState({ status: "signedIn" });
	return { services, app };
}

function leaveApp({ services, app }, durationMs) {
	app.handleAppStatus("background");
	services.clock.advance(durationMs);
	app.handleAppStatus("active");
}

describe("the app lock", () => {
	it.each([
		[4.9, false],
		[5, true],
	])("after %d minutes in the background has isLocked %s", (minuteCount, expected) => {
		const context = signIn();

		leaveApp(context, minuteCount * MINUTE_MS);

		expect(context.app.isLocked()).toBe(expected);
	});

	it.each([
		[4.9, false],
		[5, true],
	])("on a cold start %d minutes later has isLocked %s", (minuteCount, expected) => {
		const { services, app } = signIn();
		app.handleAppStatus("background");

		services.clock.advance(minuteCount * MINUTE_MS);

		expect(startApp(services).isLocked()).toBe(expected);
	});

	it("counts no time in the foreground", () => {
		const context = signIn();
		context.services.clock.advance(60 * MINUTE_MS);

		leaveApp(context, MINUTE_MS);

		expect(context.app.isLocked()).toBe(false);
	});

	it("locks when the clock was set back in the background", () => {
		const { services, app } = signIn();
		app.handleAppStatus("background");

		services.clock.setWallTimeMs(Date.now() - 60 * MINUTE_MS);
		app.handleAppStatus("active");

		expect(app.isLocked()).toBe(true);
	});

	it("stays locked across a restart", () => {
		const context = signIn();
		leaveApp(context, 5 * MINUTE_MS);

		context.app.handleAppStatus("background");

		expect(startApp(context.services).isLocked()).toBe(true);
	});

	it("never locks the sign-in screen", () => {
		const services = createFakeServices();
		const app = startApp(services, "signedOut");

		leaveApp({ services, app }, 10 * MINUTE_MS);

		expect(app.isLocked()).toBe(false);
	});

	it.each([true, false])("unlocks only if the prompt succeeds: %s", async (isSuccessful) => {
		const context = signIn();
		context.services.localAuthentication.isUnlockSuccessful = isSuccessful;
		leaveApp(context, 5 * MINUTE_MS);

		await context.app.requestUnlock("Unlock Crewmark");

		expect(context.app.isLocked()).toBe(!isSuccessful);
	});
});
