import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderUi } from "@/test/renderUi";
import { dismissToast, showToast } from "..";

beforeEach(async () => {
	jest.useFakeTimers();
	dismissToast();
	await renderUi(null);
});

afterEach(() => jest.useRealTimers());

it("announces the message", async () => {
	await act(() => showToast({ message: "Card renewed" }));

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Card renewed");
});

it("shows a toast for 4 s from the time that it replaces another", async () => {
	await act(() => showToast({ message: "Saved" }));
	await act(() => jest.advanceTimersByTime(3_000));
	await act(() => showToast({ message: "Sent" }));

	await act(() => jest.advanceTimersByTime(3_999));
	expect(screen.getByRole("alert")).toHaveTextContent("Sent");

	await act(() => jest.advanceTimersByTime(1));
	expect(screen.queryAllByRole("alert")).toHaveLength(0);
});

it("runs the action and disappears", async () => {
	const onPress = jest.fn();
	await act(() => showToast({ message: "No connection", action: { label: "Retry", onPress } }));

	await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

	expect(onPress).toHaveBeenCalledTimes(1);
	expect(screen.queryAllByRole("alert")).toHaveLength(0);
});
