import type { Services } from "@/services/Services";
import { type ApiClient, addAuthentication, createApiClient } from "./client";
import { hasErrorCode } from "./problem";
import { createTokenManager, type TokenManager } from "./tokenManager";
import { createTransport, type TransportListener } from "./transport";

export interface Api {
	/** Sends no access token. */
	publicClient: ApiClient;
	/** Every request acts in `organisationId`, whichever organisation the user switches to. */
	createClient(organisationId: string | null): ApiClient;
	tokenManager: TokenManager;
}

interface ApiListener extends TransportListener {
	onSessionExpired(): void;
	/** The server's answer shows that the stored memberships are out of date. */
	onMembershipChanged(): void;
}

export function createApi({ appInfo, keychain, network }: Services, listener: ApiListener): Api {
	const sendRequest = createTransport(listener, network);
	const publicClient = createApiClient(appInfo.apiUrl, sendRequest);
	const tokenManager = createTokenManager({
		publicClient,
		keychain,
		onSessionExpired: listener.onSessionExpired,
		onMembershipMissing: listener.onMembershipChanged,
	});

	function createClient(organisationId: string | null): ApiClient {
		const sendAuthenticated = addAuthentication(sendRequest, (rejectedToken) =>
			tokenManager.getAccessToken(organisationId, rejectedToken),
		);
		return createApiClient(appInfo.apiUrl, (config) =>
			sendAuthenticated(config).catch((error: unknown) => {
				if (hasErrorCode(error, "membership_not_approved", "forbidden")) {
					listener.onMembershipChanged();
				}
				throw error;
			}),
		);
	}

	return { publicClient, createClient, tokenManager };
}
