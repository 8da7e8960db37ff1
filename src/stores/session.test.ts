import { removePerson, signOutPerson } from "@/api/generated/sdk.gen";
import { createSignedInStores, createTestServices } from "@/test/renderApp";
import { createSeededOrganisation, createSignedInClient } from "../../dev/testing/testApi";
import { createStores } from "./createStores";
import { createEncryptedFile } from "./encryptedFile";
import { createMembershipFile } from "./membershipFiles";

async function signInHolder() {
	const { people } = await createSeededOrganisation();
	const services = createTestServices();
	const { session } = await createSignedInStores(services, people.holder.email);
	const cacheFile = createMembershipFile(services, people.holder.membershipId, "test", 1);
	await cacheFile.write("cached");
	const adminRequest = {
		client: await createSignedInClient(people.admin.email),
		path: { id: people.holder.membershipId },
	};
	return { services, session, cacheFile, adminRequest, holder: people.holder };
}

it("restores the account on a cold start without the server", async () => {
	const { services, holder } = await signInHolder();
	const appInfo = { ...services.appInfo, apiUrl: "unsupported://offline" };
	const { session } = createStores({ ...services, appInfo });

	await session.restore();

	expect(session.store.getState()).toMatchObject({ account: { email: holder.email } });
});

it("restores the session on a second attempt after the keychain was locked", async () => {
	const { services } = await signInHolder();
	const { session } = createStores(services);
	services.keychain.isLocked = true;
	await session.restore();
	expect(session.store.getState().status).toBe("restoreFailed");

	services.keychain.isLocked = false;
	await session.restore();

	expect(session.store.getState().status).toBe("signedIn");
});

it("loads the account from the server when the session file has another formatVersion", async () => {
	const { services, holder } = await signInHolder();
	await createEncryptedFile(services, "session", 0).write({});
	const { session } = createStores(services);

	await session.restore();

	expect(session.store.getState()).toMatchObject({ account: { email: holder.email } });
});

it("keeps no refreshToken after a sign-in that could not load the account", async () => {
	const { api, session } = createStores(createTestServices({ apiUrl: "unsupported://offline" }));
	await session.restore();
	const tokens = { accessToken: "access", refreshToken: "refresh", organisationId: null };

	await expect(session.start(tokens)).rejects.toThrow();

	expect(await api.tokenManager.hasRefreshToken()).toBe(false);
});

it("leaves no file after sign-out", async () => {
	const { services, session } = await signInHolder();

	await session.signOut();

	expect(await services.files.listNames()).toEqual([]);
});

it("stays signed out when an account reload finishes after sign-out", async () => {
	const { session } = await signInHolder();
	const reload = session.reloadAccount().catch(() => {});

	await session.signOut();
	await reload;

	expect(session.store.getState()).toEqual({ status: "signedOut", hasExpired: false });
});

it("expires when an admin has signed the user out", async () => {
	const { session, adminRequest } = await signInHolder();
	await signOutPerson(adminRequest);

	await expect(session.reloadAccount()).rejects.toThrow();

	expect(session.store.getState()).toEqual({ status: "signedOut", hasExpired: true });
});

it("wipes the files of a membership that was removed", async () => {
	const { session, cacheFile, adminRequest } = await signInHolder();
	await removePerson({ ...adminRequest, body: { reason: "Contract ended" } });

	await session.reloadAccount();

	expect(await cacheFile.read()).toBeNull();
});
