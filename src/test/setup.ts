jest.mock("@gorhom/bottom-sheet", () => ({
	...require("@gorhom/bottom-sheet/mock"),
	__esModule: true,
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

require("react-native-reanimated").setUpTests();

globalThis.WebSocket = require("ws");
