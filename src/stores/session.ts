import { createStore, type StoreApi } from "zustand";
import type { Api } from "@/api/createApi";
import { getMe, signOut } from "@/api/generated/sdk.gen";
import type { GetMeResponse } from "@/api/generated/types.gen";
import type { Tokens } from "@/api/tokenManager";
import type { Services } from "@/services/Services";
import { createEncryptedFile } from "./encryptedFile";
import { wipeMembershipFiles } from "./membershipFiles";

const SESSION_FORMAT_VERSION = 1;

export type Account = GetMeResponse;
export type Membership = Account["memberships"][number];

/** Stored encrypted, so that a cold start needs no network. */
interface SignedInSession {
	account: Account;
	/** The active organisation; null for a user without a membership. */
	organisationId: string | null;
}

export type SessionState =
	| { status: "restoring" | "restoreFailed" }
	| { status: "signedOut"; hasExpired: boolean }
	| ({ status: "signedIn" } & SignedInSession);

export interface Session {
	store: StoreApi<SessionState>;
	/** Resumes the stored session. On failure, which a locked keychain causes, call it again. */
	restore(): Promise<void>;
	/** Takes the reply of a sign-in call. */
	start(tokens: Tokens): Promise<void>;
	/** Fetches the account, and switches to `organisationId` if one is given. */
	reloadAccount(organisationId?: string): Promise<void>;
	/** As `reloadAccount`, for a caller that ignores a failure: the stored account then stands. */
	reloadAccountSilently(): void;
	/** Works offline: the new organisation's access token is fetched with its first request. */
	switchOrganisation(organisationId: string): Promise<void>;
	/** Wipes the local data at once, and tells the server if it is reachable. */
	signOut(): Promise<void>;
	/** As `signOut`, for a session that the server has already ended. */
	expire(): Promise<void>;
}

function selectOrganisationId({ memberships }: Account, preferredId: string | null): string | null {
	const membership =
		memberships.find(({ organisationId }) => organisationId === preferredId) ??
		memberships.find(({ state }) => state === "approved") ??
		memberships[0];
	return membership?.organisationId ?? null;
}

export function createSession(services: Services, api: Api): Session {
	const store = createStore<SessionState>(() => ({ status: "restoring" }));
	const file = createEncryptedFile<SignedInSession>(services, "session", SESSION_FORMAT_VERSION);
	const client = api.createClient(null);
	// A reply is ignored once a later request's reply has been applied, or the session has ended.
	let requestCount = 0;
	let lastAppliedRequestNumber = 0;

	async function saveSession(session: SignedInSession): Promise<void> {
		store.setState({ status: "signedIn", ...session }, true);
		const approvedIds = session.account.memberships
			.filter(({ state }) => state === "approved")
			.map(({ id }) => id);
		await Promise.all([file.write(session), wipeMembershipFiles(services, approvedIds)]);
	}

	async function loadAccount(preferredOrganisationId: string | null): Promise<void> {
		const requestNumber = ++requestCount;
		const { data: account } = await getMe({ client });
		if (requestNumber < lastAppliedRequestNumber) {
			if (preferredOrganisationId) await switchOrganisation(preferredOrganisationId);
			return;
		}
		lastAppliedRequestNumber = requestNumber;
		const state = store.getState();
		const activeId = state.status === "signedIn" ? state.organisationId : null;
		const organisationId = selectOrganisationId(account, preferredOrganisationId ?? activeId);
		await saveSession({ account, organisationId });
	}

	async function reloadAccount(organisationId?: string): Promise<void> {
		if (store.getState().status === "signedIn") await loadAccount(organisationId ?? null);
	}

	function reloadAccountSilently(): void {
		reloadAccount().catch(() => {});
	}

	async function switchOrganisation(organisationId: string): Promise<void> {
		const state = store.getState();
		if (state.status !== "signedIn") return;
		const { account } = state;
		await saveSession({ account, organisationId: selectOrganisationId(account, organisationId) });
	}

	/** Returns the refresh token that was stored. */
	async function endSession(hasExpired: boolean): Promise<string | null> {
		lastAppliedRequestNumber = ++requestCount;
		store.setState({ status: "signedOut", hasExpired }, true);
		const [refreshToken] = await Promise.all([
			api.tokenManager.clearTokens(),
			file.wipe(),
			wipeMembershipFiles(services, []),
		]);
		return refreshToken;
	}

	async function restoreSession(): Promise<void> {
		if (!(await api.tokenManager.hasRefreshToken())) {
			await endSession(false);
			return;
		}
		// A file of another formatVersion is replaced from the server.
		const storedSession = await file.read().catch(() => null);
		if (!storedSession) return loadAccount(null);
		store.setState({ status: "signedIn", ...storedSession }, true);
		reloadAccountSilently();
	}

	return {
		store,
		reloadAccount,
		reloadAccountSilently,
		switchOrganisation,
		restore: () =>
			restoreSession().catch(() => {
				if (store.getState().status === "restoring") store.setState({ status: "restoreFailed" });
			}),
		async start(tokens) {
			await api.tokenManager.storeTokens(tokens);
			try {
				await loadAccount(tokens.organisationId);
			} finally {
				// The next launch must not resume a sign-in that the user saw fail.
				if (store.getState().status === "signedOut") await api.tokenManager.clearTokens();
			}
		},
		async signOut() {
			const refreshToken = await endSession(false);
			if (refreshToken === null) return;
			// If this fails, the session, whose only token is now erased, expires after 30 days.
			signOut({ client: api.publicClient, body: { refreshToken } }).catch(() => {});
		},
		async expire() {
			if (store.getState().status !== "signedOut") await endSession(true);
		},
	};
}
