import { fireEvent, screen } from "@testing-library/react-native";

/** Presses the last match: an open sheet is rendered after the screen that it covers. */
export async function pressButton(name: string | RegExp) {
	await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
}

export async function fillField(label: string, text: string) {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}
