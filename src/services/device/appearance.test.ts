import { preventAutoHideAsync } from "expo-splash-screen";
import { Appearance } from "react-native";
import { createAppearance } from "./appearance";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock("expo-system-ui", () => ({}));

it("keeps the splash screen past the first render", () => {
	createAppearance();

	expect(preventAutoHideAsync).toHaveBeenCalled();
});

it.each([
	["dark", "dark"],
	["system", "unspecified"],
])("applies the theme %s as the colour scheme %s", (theme, expectedScheme) => {
	const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

	createAppearance().setTheme(theme);

	expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
