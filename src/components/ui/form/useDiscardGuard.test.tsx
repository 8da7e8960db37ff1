import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { Button, StackHeader, useDiscardGuard } from "..";

const Stack = createNativeStackNavigator();
const ListScreen = () => null;

function EditorScreen({ route }) {
	const { discardSheet, leaveScreen } = useDiscardGuard(route.params.hasChanges);
	return (
		<StackHeader actions={<Button label="Save" onPress={leaveScreen} />}>
			{discardSheet}
		</StackHeader>
	);
}

it.each([
	{ hasChanges: false, buttonNames: ["Back"], expectedRoute: "List" },
	{ hasChanges: true, buttonNames: ["Back", "Keep editing"], expectedRoute: "Editor" },
	{ hasChanges: true, buttonNames: ["Back", "Discard changes"], expectedRoute: "List" },
	{ hasChanges: true, buttonNames: ["Save"], expectedRoute: "List" },
])(
	"shows $expectedRoute after $buttonNames when hasChanges is $hasChanges",
	async ({ hasChanges, buttonNames, expectedRoute }) => {
		const navigationRef = createNavigationContainerRef();
		const routes = [{ name: "List" }, { name: "Editor", params: { hasChanges } }];
		await renderUi(
			<NavigationContainer ref={navigationRef} initialState={{ routes }}>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="List" component={ListScreen} />
					<Stack.Screen name="Editor" component={EditorScreen} />
				</Stack.Navigator>
			</NavigationContainer>,
		);

		for (const name of buttonNames) await fireEvent.press(screen.getByRole("button", { name }));

		expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
	},
);
