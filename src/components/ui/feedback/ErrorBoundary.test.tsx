import { fireEvent, screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { ErrorBoundary, Text } from "..";

afterEach(() => jest.restoreAllMocks());

it("mounts a screen that threw again on Retry", async () => {
	jest.spyOn(console, "error").mockImplementation(() => {});
	const FailingScreen = jest.fn(() => {
		throw new Error("render failed");
	});
	await renderUi(
		<ErrorBoundary>
			<FailingScreen />
		</ErrorBoundary>,
	);
	FailingScreen.mockImplementation(() => <Text>Card</Text>);

	await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

	expect(screen.getByText("Card")).toBeOnTheScreen();
});
