import { useRef } from "react";
import { signInWithCode, signInWithPassword } from "@/api/generated/sdk.gen";
import type { SessionTokens } from "@/api/generated/types.gen";
import { getLanguage } from "@/i18n";
import { useServices } from "@/services/ServicesContext";
import { getDevicePublicKey } from "@/stores/deviceKey";
import { useStores } from "@/stores/StoresContext";

type Credentials = { email: string } & ({ password: string } | { code: string });

/** Returns a function that starts a session, which replaces the calling screen. */
export function useSignIn(): (credentials: Credentials) => Promise<void> {
	const services = useServices();
	const { api, session } = useStores();
	// A code works once: if loading the account fails after it, a retry needs these tokens.
	const codeTokensRef = useRef<SessionTokens | null>(null);

	return async function signIn(credentials) {
		const client = api.publicClient;
		const device = {
			deviceName: services.appInfo.deviceName,
			devicePublicKey: await getDevicePublicKey(services),
			language: getLanguage(),
		};
		if ("password" in credentials) {
			const { data } = await signInWithPassword({ client, body: { ...credentials, ...device } });
			return session.start(data);
		}
		if (!codeTokensRef.current) {
			const { data } = await signInWithCode({ client, body: { ...credentials, ...device } });
			codeTokensRef.current = data;
		}
		return session.start(codeTokensRef.current);
	};
}
