import { AxiosError } from "axios";
import { createFakeKeychain } from "../../dev/fakes/storage";
import { addAuthentication, createApiClient } from "./client";
import { createTokenManager } from "./tokenManager";

function createHttpError(status, code) {
	return new AxiosError(code, undefined, undefined, undefined, { status, data: { code } });
}

/** A token manager whose refresh call number n returns access-n and refresh-n. */
async function createSignedInManager() {
	const sendRefresh = jest.fn(async ({ body }) => {
		const callNumber = sendRefresh.mock.calls.length;
		const organisationId = body.organisationId ?? null;
		return {
			data: {
				accessToken: `access-${callNumber}`,
				refreshToken: `refresh-${callNumber}`,
				organisationId,
			},
		};
	});
	const listener = { onSessionExpired: jest.fn(), onMembershipMissing: jest.fn() };
	const keychain = createFakeKeychain();
	const publicClient = createApiClient("http://api.test", sendRefresh);
	const manager = createTokenManager({ publicClient, keychain, ...listener });
	await manager.storeTokens({
		accessToken: "access-0",
		refreshToken: "refresh-0",
		organisationId: "a",
	});
	return { manager, sendRefresh, keychain, ...listener };
}

it("answers five concurrent 401s with one refresh", async () => {
	const { manager, sendRefresh } = await createSignedInManager();
	const sendRequest = addAuthentication(
		async ({ headers }) => {
			if (headers.Authorization === "Bearer access-0")
				throw createHttpError(401, "unauthenticated");
			return { status: 200 };
		},
		(rejectedToken) => manager.getAccessToken("a", rejectedToken),
	);

	const responses = await Promise.all(Array.from({ length: 5 }, () => sendRequest({})));

	expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
	expect(sendRefresh).toHaveBeenCalledTimes(1);
});

it("sends the rotated refreshToken in a concurrent refresh for another organisation", async () => {
	const { manager, sendRefresh } = await createSignedInManager();

	await Promise.all([manager.getAccessToken("a", "access-0"), manager.getAccessToken("b")]);

	expect(sendRefresh.mock.calls.map(([{ body }]) => body)).toEqual([
		{ refreshToken: "refresh-0", organisationId: "a" },
		{ refreshToken: "refresh-1", organisationId: "b" },
	]);
});

it("never returns an access token of another organisation", async () => {
	const { manager, sendRefresh, onMembershipMissing } = await createSignedInManager();
	sendRefresh.mockResolvedValueOnce({
		data: { accessToken: "access-1", refreshToken: "refresh-1", organisationId: "a" },
	});

	await expect(manager.getAccessToken("b")).rejects.toThrow("no membership");

	expect(onMembershipMissing).toHaveBeenCalled();
});

it("reports an expired session after a 401 on refresh", async () => {
	const { manager, sendRefresh, onSessionExpired } = await createSignedInManager();
	sendRefresh.mockRejectedValueOnce(createHttpError(401, "unauthenticated"));

	await expect(manager.getAccessToken("a", "access-0")).rejects.toThrow();

	expect(onSessionExpired).toHaveBeenCalled();
});

it("keeps the session after a network failure on refresh", async () => {
	const { manager, sendRefresh, onSessionExpired } = await createSignedInManager();
	sendRefresh.mockRejectedValueOnce(new AxiosError("Network Error", AxiosError.ERR_NETWORK));

	await expect(manager.getAccessToken("a", "access-0")).rejects.toThrow("Network Error");

	expect(onSessionExpired).not.toHaveBeenCalled();
});

it("keeps the session while the keychain is locked", async () => {
	const { manager, keychain, onSessionExpired } = await createSignedInManager();
	keychain.isLocked = true;

	await expect(manager.getAccessToken("a", "access-0")).rejects.toThrow("locked");

	expect(onSessionExpired).not.toHaveBeenCalled();
});

describe("clearTokens during a refresh", () => {
	async function clearDuringRefresh() {
		const { manager, sendRefresh } = await createSignedInManager();
		let refresh: Promise<unknown>;
		const resolveRequest = await new Promise((reportRequest) => {
			sendRefresh.mockImplementationOnce(() => new Promise(reportRequest));
			refresh = manager.getAccessToken("a", "access-0").catch(() => {});
		});
		void manager.clearTokens();
		await new Promise(setImmediate);

		function finishRefresh() {
			resolveRequest({ data: { accessToken: "late", refreshToken: "late", organisationId: "a" } });
			return refresh;
		}
		return { manager, finishRefresh };
	}

	it("removes the refreshToken without waiting for the response", async () => {
		const { manager } = await clearDuringRefresh();

		expect(await manager.hasRefreshToken()).toBe(false);
	});

	it("discards the response's refreshToken", async () => {
		const { manager, finishRefresh } = await clearDuringRefresh();

		await finishRefresh();

		expect(await manager.hasRefreshToken()).toBe(false);
	});
});
