import { screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { Avatar } from ".";

it.each([
	["Amara Okafor", "AO"],
	["Sukarno", "S"],
	[" élise van der Berg ", "ÉB"],
	["𠮷田 花子", "𠮷花"],
])("shows %j without a photo as %s", async (name, expectedInitials) => {
	await renderUi(<Avatar name={name} aria-label="Photo" />);

	expect(screen.getByRole("img", { name: "Photo" })).toHaveTextContent(expectedInitials);
});
