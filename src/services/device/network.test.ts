import NetInfo from "@react-native-community/netinfo";
import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
	configure: jest.fn(),
	addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("disables the reachability probe before subscribing", () => {
	createNetwork();

	expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
	expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
		NetInfo.addEventListener.mock.invocationCallOrder[0],
	);
});

it.each([
	[{ isConnected: false }, false],
	[{ isConnected: null }, true],
	[{ isConnected: true, isInternetReachable: false }, true],
])("maps %j to isConnected %s", (state, expected) => {
	const network = createNetwork();

	NetInfo.addEventListener.mock.calls[0][0](state);

	expect(network.isConnected()).toBe(expected);
});
