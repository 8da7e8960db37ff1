import { fireEvent, screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { SwitchRow } from "..";

it("reports the opposite value on a press", async () => {
	const onChange = jest.fn();
	await renderUi(<SwitchRow title="Reminders" value onChange={onChange} />);

	await fireEvent.press(screen.getByRole("switch", { name: "Reminders", checked: true }));

	expect(onChange).toHaveBeenCalledWith(false);
});
