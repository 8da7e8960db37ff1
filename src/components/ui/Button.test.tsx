import { fireEvent, screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { Button } from ".";

it("calls onPress without the press event", async () => {
	const onPress = jest.fn();
	await renderUi(<Button label="Save" onPress={onPress} />);

	await fireEvent.press(screen.getByRole("button", { name: "Save" }));

	expect(onPress.mock.calls).toEqual([[]]);
});

it("is disabled and busy while loading", async () => {
	await renderUi(<Button isLoading label="Save" onPress={jest.fn()} />);

	expect(screen.getByRole("button", { name: "Save", busy: true })).toBeDisabled();
});
