import { fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { datePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: require("react-native").View,
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const LABELS = { title: "Expiry date", confirmLabel: "Done", cancelLabel: "Cancel" };

async function renderDialog() {
	const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
	await render(<datePicker.Dialog {...LABELS} {...callbacks} initialDate="2027-06-30" />);
	return callbacks;
}

it("confirms initialDate when the selection is unchanged", async () => {
	const { onConfirm } = await renderDialog();

	await fireEvent.press(screen.getByRole("button", { name: "Done" }));

	expect(onConfirm).toHaveBeenCalledWith("2027-06-30");
});

it("confirms the selected local calendar date", async () => {
	const { onConfirm } = await renderDialog();

	await fireEvent(
		screen.getByTestId("date-picker"),
		"valueChange",
		{},
		new Date(2028, 0, 1, 0, 30),
	);
	await fireEvent.press(screen.getByRole("button", { name: "Done" }));

	expect(onConfirm).toHaveBeenCalledWith("2028-01-01");
});

it("cancels when the app enters the background", async () => {
	const { onCancel } = await renderDialog();

	AppState.addEventListener.mock.lastCall[1]("background");

	expect(onCancel).toHaveBeenCalledTimes(1);
});
