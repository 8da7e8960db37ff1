import type { LocalAuthenticationService, ScreenCaptureService } from "@/services/Services";

export interface FakeLocalAuthentication extends LocalAuthenticationService {
	isPasscodeSet: boolean;
	isUnlockSuccessful: boolean;
	promptMessages: string[];
}

export function createFakeLocalAuthentication({
	isPasscodeSet = true,
	isUnlockSuccessful = true,
} = {}): FakeLocalAuthentication {
	const localAuthentication: FakeLocalAuthentication = {
		isPasscodeSet,
		isUnlockSuccessful,
		promptMessages: [],
		hasPasscode: async () => localAuthentication.isPasscodeSet,
		async authenticate(promptMessage) {
			localAuthentication.promptMessages.push(promptMessage);
			return localAuthentication.isPasscodeSet && localAuthentication.isUnlockSuccessful;
		},
	};
	return localAuthentication;
}

export interface ScreenCaptureCall {
	action: "block" | "unblock";
	key: string;
}

export interface FakeScreenCapture extends ScreenCaptureService {
	calls: ScreenCaptureCall[];
	isBlocked(): boolean;
}

export function createFakeScreenCapture(): FakeScreenCapture {
	const calls: ScreenCaptureCall[] = [];
	const heldKeys = new Set<string>();
	return {
		calls,
		isBlocked: () => heldKeys.size > 0,
		async block(key) {
			calls.push({ action: "block", key });
			heldKeys.add(key);
		},
		async unblock(key) {
			calls.push({ action: "unblock", key });
			heldKeys.delete(key);
		},
	};
}
