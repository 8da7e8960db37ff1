import { isAxiosError } from "axios";
import { createSerialQueue } from "@/services/createSerialQueue";
import type { KeychainService } from "@/services/Services";
import type { ApiClient } from "./client";
import { refreshSession } from "./generated/sdk.gen";
import type { RefreshSessionResponse } from "./generated/types.gen";

const REFRESH_TOKEN_KEY = "refreshToken";

export type Tokens = RefreshSessionResponse;

export interface TokenManager {
	hasRefreshToken(): Promise<boolean>;
	storeTokens(tokens: Tokens): Promise<void>;
	/** Does not wait for a refresh in flight. Returns the refresh token that was stored. */
	clearTokens(): Promise<string | null>;
	/** A null `organisationId` accepts a token for any organisation, or for none. */
	getAccessToken(organisationId: string | null, rejectedToken?: string): Promise<string>;
}

interface TokenManagerOptions {
	publicClient: ApiClient;
	keychain: KeychainService;
	onSessionExpired(): void;
	/** The user no longer has a membership in an organisation that a token was requested for. */
	onMembershipMissing(): void;
}

/** Keeps the refresh token in the keychain, and one access token per organisation in memory. */
export function createTokenManager(options: TokenManagerOptions): TokenManager {
	const { publicClient, keychain } = options;
	const accessTokens = new Map<string | null, string>();
	const pendingRefreshes = new Map<string | null, Promise<string>>();
	// Serialises every use of the refresh token: sending a superseded one revokes the session.
	const enqueueTask = createSerialQueue();
	/** True from `clearTokens` to the next `storeTokens`. */
	let isCleared = false;

	function assertNotCleared(): void {
		if (isCleared) throw new Error("The session ended: clearTokens() was called");
	}

	async function saveTokens(tokens: Tokens): Promise<void> {
		await keychain.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
		accessTokens.set(tokens.organisationId, tokens.accessToken).set(null, tokens.accessToken);
	}

	async function requestTokens(organisationId: string | null): Promise<Tokens> {
		const refreshToken = await keychain.getItem(REFRESH_TOKEN_KEY);
		if (refreshToken === null) {
			options.onSessionExpired();
			throw new Error("The keychain has no refreshToken");
		}
		const body = { refreshToken, organisationId: organisationId ?? undefined };
		try {
			return (await refreshSession({ client: publicClient, body })).data;
		} catch (error) {
			if (isAxiosError(error) && error.response?.status === 401) options.onSessionExpired();
			throw error;
		}
	}

	function findUsableToken(organisationId: string | null, rejectedToken?: string): string | null {
		const accessToken = accessTokens.get(organisationId);
		return accessToken !== undefined && accessToken !== rejectedToken ? accessToken : null;
	}

	async function refreshAccessToken(organisationId: string | null): Promise<string> {
		const tokens = await requestTokens(organisationId);
		assertNotCleared();
		await saveTokens(tokens);
		if (organisationId !== null && tokens.organisationId !== organisationId) {
			options.onMembershipMissing();
			throw new Error(`The user has no membership with organisationId ${organisationId}`);
		}
		return tokens.accessToken;
	}

	return {
		hasRefreshToken: async () => (await keychain.getItem(REFRESH_TOKEN_KEY)) !== null,
		storeTokens: (tokens) =>
			enqueueTask(() => {
				isCleared = false;
				accessTokens.clear();
				return saveTokens(tokens);
			}),
		async clearTokens() {
			isCleared = true;
			accessTokens.clear();
			const refreshToken = await keychain.getItem(REFRESH_TOKEN_KEY);
			await keychain.removeItem(REFRESH_TOKEN_KEY);
			return refreshToken;
		},

		async getAccessToken(organisationId, rejectedToken) {
			assertNotCleared();
			const accessToken = findUsableToken(organisationId, rejectedToken);
			if (accessToken !== null) return accessToken;
			// Concurrent callers share one refresh and its outcome.
			const refresh =
				pendingRefreshes.get(organisationId) ??
				enqueueTask(
					async () =>
						findUsableToken(organisationId, rejectedToken) ?? refreshAccessToken(organisationId),
				).finally(() => pendingRefreshes.delete(organisationId));
			pendingRefreshes.set(organisationId, refresh);
			return refresh;
		},
	};
}
