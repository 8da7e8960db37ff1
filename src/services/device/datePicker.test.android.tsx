import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { datePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: require("react-native").View,
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const LABELS = { title: "Expiry date", confirmLabel: "Done", cancelLabel: "Cancel" };

function createDialog(onConfirm = jest.fn()) {
	return (
		<datePicker.Dialog
			{...LABELS}
			initialDate="2027-06-30"
			onConfirm={onConfirm}
			onCancel={jest.fn()}
		/>
	);
}

beforeEach(() => jest.clearAllMocks());

it("opens at local midnight of initialDate", async () => {
	await render(createDialog());

	expect(DateTimePickerAndroid.open.mock.calls[0][0].value).toEqual(new Date(2027, 5, 30));
});

it("does not reopen when the callbacks change identity", async () => {
	await render(createDialog());
	await screen.rerender(createDialog());

	expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it("passes the local calendar date to the latest onConfirm", async () => {
	const onConfirm = jest.fn();
	await render(createDialog());
	await screen.rerender(createDialog(onConfirm));

	DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2028, 0, 1, 0, 30));

	expect(onConfirm).toHaveBeenCalledWith("2028-01-01");
});

it("dismisses the dialog on unmount", async () => {
	await render(createDialog());
	await screen.unmount();

	expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
});
