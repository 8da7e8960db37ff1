import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { renderUi } from "@/test/renderUi";
import { motion } from "@/theme";
import { ConfirmationSheet, Sheet, Text, TextField } from "..";

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

describe("Sheet", () => {
	function createSheet(props, content = "Sheet content") {
		return (
			<>
				<Text>Screen content</Text>
				<Sheet isOpen title="Details" onClose={jest.fn()} {...props}>
					<Text>{content}</Text>
				</Sheet>
			</>
		);
	}
	const countMounted = (text) =>
		screen.queryAllByText(text, { includeHiddenElements: true }).length;

	it("mounts no content while closed", async () => {
		await renderUi(createSheet({ isOpen: false }));

		expect(countMounted("Sheet content")).toBe(0);
	});

	it("hides the screen behind it from screen readers", async () => {
		await renderUi(createSheet());

		expect(screen.queryAllByText(/content/)).toEqual([screen.getByText("Sheet content")]);
	});

	it("leaves the screen readable when it is not modal", async () => {
		await renderUi(createSheet({ isModal: false }));

		expect(screen.queryAllByText(/content/)).toHaveLength(2);
	});

	it("keeps its last content for the duration of the exit animation", async () => {
		jest.useFakeTimers();
		await renderUi(createSheet());

		await screen.rerender(createSheet({ isOpen: false }, ""));
		expect(countMounted("Sheet content")).toBe(1);

		await act(() => jest.advanceTimersByTime(motion.timing.duration));
		expect(countMounted("Sheet content")).toBe(0);
	});

	it("disappears with the component that declares it", async () => {
		await renderUi(createSheet());

		await screen.rerender(<Text>Sign in</Text>);

		expect(countMounted("Sheet content")).toBe(0);
	});

	it("keeps its state when a sheet that opened earlier is removed", async () => {
		const createSheets = (hasFirstSheet) => (
			<>
				{hasFirstSheet && createSheet()}
				<Sheet isOpen title="Second" onClose={jest.fn()}>
					<TextField isPassword label="Password" />
				</Sheet>
			</>
		);
		await renderUi(createSheets(true));
		await pressButton("Show password");

		await screen.rerender(createSheets(false));

		expect(screen.getByRole("button", { name: "Hide password" })).toBeOnTheScreen();
	});

	it("closes on Android's back button", async () => {
		jest.replaceProperty(Platform, "OS", "android");
		const addEventListener = jest.spyOn(BackHandler, "addEventListener");
		const onClose = jest.fn();
		await renderUi(createSheet({ onClose }));

		await act(() => addEventListener.mock.lastCall[1]());

		expect(onClose).toHaveBeenCalledTimes(1);
	});

	it("closes with changes only after the discard is confirmed", async () => {
		const onClose = jest.fn();
		await renderUi(createSheet({ onClose, hasChanges: true }));

		await pressButton("Close");
		expect(onClose).not.toHaveBeenCalled();

		await pressButton("Discard changes");
		expect(onClose).toHaveBeenCalledTimes(1);
	});
});

describe("ConfirmationSheet", () => {
	async function renderConfirmation(props) {
		const onConfirm = jest.fn();
		await renderUi(
			<ConfirmationSheet
				isOpen
				title="Revoke this card?"
				message="This is final."
				confirmLabel="Revoke"
				onConfirm={onConfirm}
				onClose={jest.fn()}
				{...props}
			/>,
		);
		return onConfirm;
	}

	it("confirms at once when it requires no reason", async () => {
		const onConfirm = await renderConfirmation();

		await pressButton("Revoke");

		expect(onConfirm).toHaveBeenCalledTimes(1);
	});

	it("refuses a blank reason", async () => {
		const onConfirm = await renderConfirmation({ reason: {} });

		await fireEvent.changeText(screen.getByLabelText("Reason"), "   ");
		await pressButton("Revoke");

		expect(await screen.findByText("This is required.")).toBeOnTheScreen();
		expect(onConfirm).not.toHaveBeenCalled();
	});

	it("passes the trimmed reason", async () => {
		const onConfirm = await renderConfirmation({ reason: {} });

		await fireEvent.changeText(screen.getByLabelText("Reason"), " Contract ended ");
		await pressButton("Revoke");

		expect(onConfirm).toHaveBeenCalledWith("Contract ended");
	});

	it("asks before a dismissal discards the reason", async () => {
		await renderConfirmation({ reason: {} });

		await fireEvent.changeText(screen.getByLabelText("Reason"), "Contract ended");
		await pressButton("Close");

		expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
	});
});
