import { Platform } from "react-native";
import { createFakeAppState } from "../../../dev/fakes/deviceState";

const mockNativeModule = {
	preventScreenCapture: jest.fn(),
	allowScreenCapture: jest.fn(),
	enableAppSwitcherProtection: jest.fn(),
};

// Only the native module is mocked, because the library's own key tracking affects the result.
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => mockNativeModule);

function createService() {
	const appState = createFakeAppState();
	const screenCapture = require("./screenCapture").createScreenCapture(appState);
	async function returnToForeground() {
		appState.setStatus("background");
		appState.setStatus("active");
		await new Promise(setImmediate);
	}
	return { screenCapture, returnToForeground };
}

beforeEach(() => {
	jest.resetModules();
	jest.clearAllMocks();
});

it("keeps blocking while another key is held", async () => {
	const { screenCapture } = createService();
	await screenCapture.block("card");
	await screenCapture.block("scan");

	await screenCapture.unblock("card");

	expect(mockNativeModule.allowScreenCapture).not.toHaveBeenCalled();
});

it("allows capture after the last key is released", async () => {
	const { screenCapture } = createService();
	await screenCapture.block("card");

	await screenCapture.unblock("card");

	expect(mockNativeModule.allowScreenCapture).toHaveBeenCalledTimes(1);
});

it("blocks again on foreground without allowing capture in between", async () => {
	const { screenCapture, returnToForeground } = createService();
	await screenCapture.block("card");

	await returnToForeground();

	expect(mockNativeModule.preventScreenCapture).toHaveBeenCalledTimes(2);
	expect(mockNativeModule.allowScreenCapture).not.toHaveBeenCalled();
});

it("does not block on foreground when no key is held", async () => {
	await createService().returnToForeground();

	expect(mockNativeModule.preventScreenCapture).not.toHaveBeenCalled();
});

it("resolves where blocking is unavailable", async () => {
	jest.spyOn(console, "warn").mockImplementationOnce(() => {});
	mockNativeModule.preventScreenCapture.mockRejectedValueOnce(new Error("No key window"));

	await expect(createService().screenCapture.block("card")).resolves.toBeUndefined();
});

it("enables app-switcher protection on iOS only", () => {
	createService();

	const expectedCalls = Platform.OS === "ios" ? [[1]] : [];
	expect(mockNativeModule.enableAppSwitcherProtection.mock.calls).toEqual(expectedCalls);
});
