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

// Loading a test file can block the event loop past the server's keep-alive timeout, and the next
// request would then reuse a closed socket.
require("node:http").globalAgent.keepAlive = false;
