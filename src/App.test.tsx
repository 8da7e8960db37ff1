import { act, screen } from "@testing-library/react-native";
import { createPreferencesStore } from "@/stores/preferencesStore";
import { createTestServices, renderApp } from "@/test/renderApp";
import { colorsByScheme } from "@/theme/colors";

it("keeps the splash screen while the session is being restored", async () => {
	const services = createTestServices();
	services.keychain.getItem = () => new Promise(() => {});

	await renderApp(services);
	await act(() => new Promise(setImmediate));

	expect(services.appearance.isSplashScreenVisible).toBe(true);
});

it("hides the splash screen with the first screen", async () => {
	const { services } = await renderApp();

	await screen.findByText("Sign in to Crewmark");

	expect(services.appearance.isSplashScreenVisible).toBe(false);
});

it("applies the chosen theme to the system's views", async () => {
	const services = createTestServices();
	createPreferencesStore(services.preferences).setState({ theme: "dark" });

	await renderApp(services);

	expect(services.appearance).toMatchObject({
		theme: "dark",
		rootBackgroundColor: colorsByScheme.dark.background,
	});
});
