import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import axios from "axios";
import { createTestServices, renderApp } from "@/test/renderApp";
import { fillField, pressButton } from "@/test/userActions";
import { TEST_PASSWORD } from "../../../dev/logins";
import {
	createSeededOrganisation,
	fetchSignInCode,
	getTestApiUrl,
} from "../../../dev/testing/testApi";

const createEmail = () => `${randomUUID()}@example.com`;

async function submitPassword(email: string, password: string) {
	await fillField("E-mail", email);
	await fillField("Password", password);
	await pressButton("Sign in");
}

async function renderLockedSignIn() {
	const email = createEmail();
	for (let index = 0; index < 5; index++) {
		const credentials = { email, password: "wrong" };
		await axios.post(`${getTestApiUrl()}/auth/login`, credentials, { validateStatus: null });
	}
	const app = await renderApp();
	await submitPassword(email, "wrong");
	await screen.findByText(/You can try again in 1[45]:\d\d/);
	return app;
}

async function renderCodeScreen(services = createTestServices()) {
	const email = createEmail();
	await renderApp(services);
	await fillField("E-mail", email);
	await pressButton("E-mail me a code");
	await screen.findByText("Check your e-mail");
	return { email, code: await fetchSignInCode(email) };
}

afterEach(() => jest.restoreAllMocks());

describe("sign-in by password", () => {
	it("accepts an address in upper case with spaces around it", async () => {
		const { people } = await createSeededOrganisation();
		await renderApp();

		await submitPassword(` ${people.tomas.email.toUpperCase()} `, TEST_PASSWORD);

		expect(await screen.findByText("Awaiting administrator approval")).toBeOnTheScreen();
	});

	it("shows an inline error for a wrong password", async () => {
		await renderApp();

		await submitPassword(createEmail(), "wrong");

		expect(await screen.findByText(/Wrong e-mail or password/)).toBeOnTheScreen();
	});

	it("enables the form again when the lock ends", async () => {
		const { services } = await renderLockedSignIn();

		services.clock.advance(15 * 60_000);

		expect(await screen.findByRole("button", { name: "Sign in", disabled: false })).toBeTruthy();
	});

	it("does not apply the lock to another address", async () => {
		await renderLockedSignIn();

		await fillField("E-mail", createEmail());

		expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
	});
});

describe("sign-in by code", () => {
	it("asks for an address first", async () => {
		await renderApp();

		await pressButton("E-mail me a code");

		expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
	});

	it("submits a pasted code that contains a space", async () => {
		const { code } = await renderCodeScreen();

		await fillField("Code", `${code.slice(0, 3)} ${code.slice(3)}`);

		expect(await screen.findByText("Activate your card")).toBeOnTheScreen();
	});

	it("shows an inline error for a wrong code", async () => {
		const { code } = await renderCodeScreen();

		await fillField("Code", code === "000000" ? "111111" : "000000");

		expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
	});

	it("offers a new code after 30 seconds", async () => {
		const services = createTestServices();
		await renderCodeScreen(services);

		services.clock.advance(30_000);
		await pressButton("Send a new code");

		expect(await screen.findByText("New code sent.")).toBeOnTheScreen();
	});

	it("completes on Retry when the connection drops after the code was accepted", async () => {
		const { code } = await renderCodeScreen();
		jest
			.spyOn(axios, "request")
			.mockImplementationOnce(axios)
			.mockRejectedValueOnce(new axios.AxiosError("Network Error"));
		await fillField("Code", code);

		await pressButton("Retry");

		expect(await screen.findByText("Activate your card")).toBeOnTheScreen();
	});
});
