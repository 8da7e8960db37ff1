import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import type { LocalAuthenticationService } from "../Services";

export function createLocalAuthentication(): LocalAuthenticationService {
	let pendingPrompt: Promise<boolean> | null = null;
	return {
		// isEnrolledAsync is false on a device with a passcode and no biometrics.
		hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
		authenticate(promptMessage) {
			pendingPrompt ??= authenticateAsync({ promptMessage, disableDeviceFallback: false })
				.then((result) => result.success)
				.catch(() => false)
				.finally(() => {
					pendingPrompt = null;
				});
			return pendingPrompt;
		},
	};
}
