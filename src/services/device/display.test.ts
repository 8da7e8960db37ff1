import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createFakeAppState } from "../../../dev/fakes/deviceState";
import { createDisplay } from "./display";

const USER_BRIGHTNESS = 0.3;
const mockScreen = { brightness: USER_BRIGHTNESS };

jest.mock("expo-brightness", () => ({
	getBrightnessAsync: async () => mockScreen.brightness,
	setBrightnessAsync: async (brightness) => Object.assign(mockScreen, { brightness }),
	restoreSystemBrightnessAsync: async () => {
		if (require("react-native").Platform.OS === "android") mockScreen.brightness = 0.3;
	},
}));
jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(),
	deactivateKeepAwake: jest.fn(),
}));

function flushPromises() {
	return new Promise(setImmediate);
}

async function startFullBrightness() {
	const appState = createFakeAppState();
	const display = createDisplay(appState);
	const releaseRequest = display.requestFullBrightness();
	await flushPromises();
	return { appState, display, releaseRequest };
}

beforeEach(() => {
	jest.clearAllMocks();
	mockScreen.brightness = USER_BRIGHTNESS;
});

it("sets full brightness and keeps the screen awake", async () => {
	await startFullBrightness();

	expect(mockScreen.brightness).toBe(1);
	expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it("restores the user's brightness and sleep on release", async () => {
	const { releaseRequest } = await startFullBrightness();

	releaseRequest();
	await flushPromises();

	expect(mockScreen.brightness).toBe(USER_BRIGHTNESS);
	expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it("restores the user's brightness when the app becomes inactive", async () => {
	const { appState } = await startFullBrightness();

	appState.setStatus("inactive");
	await flushPromises();

	expect(mockScreen.brightness).toBe(USER_BRIGHTNESS);
});

it("sets full brightness again on foreground", async () => {
	const { appState } = await startFullBrightness();
	appState.setStatus("background");
	await flushPromises();

	appState.setStatus("active");
	await flushPromises();

	expect(mockScreen.brightness).toBe(1);
});

it("restores the user's brightness after overlapping requests", async () => {
	const { display, releaseRequest } = await startFullBrightness();
	const releaseSecondRequest = display.requestFullBrightness();
	await flushPromises();

	releaseRequest();
	releaseSecondRequest();
	await flushPromises();

	expect(mockScreen.brightness).toBe(USER_BRIGHTNESS);
});

it("releases the tag that requestKeepAwake activated", async () => {
	const releaseRequest = createDisplay(createFakeAppState()).requestKeepAwake();

	releaseRequest();
	await flushPromises();

	expect(activateKeepAwakeAsync).toHaveBeenCalledWith("keepAwake");
	expect(deactivateKeepAwake).toHaveBeenCalledWith("keepAwake");
});
