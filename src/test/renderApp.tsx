import { configure, render } from "@testing-library/react-native";
import { App } from "@/App";
import { signInWithPassword } from "@/api/generated/sdk.gen";
import { createStores } from "@/stores/createStores";
import { getDevicePublicKey } from "@/stores/deviceKey";
import {
	createFakeServices,
	type FakeServices,
	type FakeServicesOptions,
} from "../../dev/fakes/createFakeServices";
import { TEST_PASSWORD } from "../../dev/logins";
import { getTestApiUrl } from "../../dev/testing/testApi";

// The screens talk to a real server and database.
configure({ asyncUtilTimeout: 10_000 });

/** Fake device services that point at the test API. */
export function createTestServices(options: FakeServicesOptions = {}) {
	return createFakeServices({ apiUrl: getTestApiUrl(), ...options });
}

/** Signs in without rendering, and leaves the session in `services`' storage. */
export async function createSignedInStores(services: FakeServices, email: string) {
	const stores = createStores(services);
	const { data } = await signInWithPassword({
		client: stores.api.publicClient,
		body: { email, password: TEST_PASSWORD, devicePublicKey: await getDevicePublicKey(services) },
	});
	await stores.session.start(data);
	return stores;
}

/** Cold-starts the whole app. Rendering again with the same `services` simulates a restart. */
export async function renderApp(services = createTestServices()) {
	return { services, ...(await render(<App services={services} />)) };
}

export async function renderSignedInApp(email: string, options: FakeServicesOptions = {}) {
	const services = createTestServices(options);
	await createSignedInStores(services, email);
	return renderApp(services);
}
