import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { createLocalAuthentication } from "./localAuthentication";

jest.mock("expo-local-authentication", () => ({
	SecurityLevel: { NONE: 0, SECRET: 1 },
	authenticateAsync: jest.fn(),
	getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
	["a PIN and no biometrics", SecurityLevel.SECRET, true],
	["no screen lock", SecurityLevel.NONE, false],
])("reports the passcode of a device with %s", async (_description, level, expected) => {
	getEnrolledLevelAsync.mockResolvedValue(level);

	expect(await createLocalAuthentication().hasPasscode()).toBe(expected);
});

it("resolves false when the user cancels", async () => {
	authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

	expect(await createLocalAuthentication().authenticate("Unlock")).toBe(false);
});

it("shares one prompt between concurrent calls", async () => {
	authenticateAsync.mockResolvedValue({ success: true });
	const { authenticate } = createLocalAuthentication();

	expect(await Promise.all([authenticate("Unlock"), authenticate("Unlock")])).toEqual([true, true]);
	expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

it("prompts again after a prompt has ended", async () => {
	authenticateAsync.mockResolvedValueOnce({ success: true }).mockResolvedValue({ success: false });
	const { authenticate } = createLocalAuthentication();
	await authenticate("Unlock");

	expect(await authenticate("Unlock")).toBe(false);
});
