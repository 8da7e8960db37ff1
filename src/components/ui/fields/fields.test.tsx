import { fireEvent, screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { CodeInput, DateField, SelectField, TextField } from "..";

it("reveals a password on request", async () => {
	await renderUi(<TextField isPassword label="Password" />);
	expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

	await fireEvent.press(screen.getByRole("button", { name: "Show password" }));

	expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it("completes a code that is pasted with spaces", async () => {
	const onComplete = jest.fn();
	await renderUi(<CodeInput label="Code" autoFocus={false} onComplete={onComplete} />);

	await fireEvent.changeText(screen.getByLabelText("Code"), " 123 456\n");

	expect(onComplete).toHaveBeenCalledWith("123456");
});

it("opens the date picker on minimumDate when the value is earlier", async () => {
	const Dialog = jest.fn(() => null);
	await renderUi(
		<DateField label="Expires" value="2026-03-31" minimumDate="2027-01-10" onChange={jest.fn()} />,
		{ ...createFakeServices(), datePicker: { Dialog } },
	);

	await fireEvent.press(screen.getByRole("button", { name: "Expires, 31 Mar 2026" }));

	expect(Dialog.mock.lastCall[0].initialDate).toBe("2027-01-10");
});

describe("SelectField", () => {
	async function openSelectField(labels) {
		const onChange = jest.fn();
		const options = labels.map((label, index) => ({ value: `site-${index}`, label }));
		await renderUi(<SelectField label="Site" options={options} value={null} onChange={onChange} />);
		await fireEvent.press(screen.getByRole("button", { name: "Site, Choose" }));
		return onChange;
	}

	it("reports the chosen option and closes", async () => {
		const onChange = await openSelectField(["North Depot", "East Yard"]);

		await fireEvent.press(screen.getByRole("radio", { name: "East Yard" }));

		expect(onChange).toHaveBeenCalledWith("site-1");
		expect(screen.queryAllByRole("radio")).toHaveLength(0);
	});

	it("searches a long list regardless of case, accents and word order", async () => {
		await openSelectField([...Array(60).fill("East Yard"), "Dépôt Nord"]);

		await fireEvent.changeText(screen.getByLabelText("Search"), "NORD depot");

		expect(screen.getByRole("radio")).toHaveAccessibleName("Dépôt Nord");
	});
});
