import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { createQueryClient } from "@/api/queryClient";
import { ServicesProvider } from "@/services/ServicesContext";
import { createStores } from "@/stores/createStores";
import { StoresContext } from "@/stores/StoresContext";
import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { useSynchronisation } from "./useSynchronisation";

/** `synchronise` counts the runs after the one on mount. */
async function renderSynchronisation() {
	const services = createFakeServices();
	const stores = createStores(services);
	const queryClient = createQueryClient(jest.fn());
	const synchronise = jest.fn(async () => {});
	await renderHook(() => useSynchronisation("test", synchronise), {
		wrapper: ({ children }) => (
			<ServicesProvider services={services}>
				<StoresContext value={stores}>
					<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
				</StoresContext>
			</ServicesProvider>
		),
	});
	await act(() => jest.advanceTimersByTimeAsync(0));
	synchronise.mockClear();

	function reconnectAfter(delayMs) {
		return act(async () => {
			stores.connection.setState({ isServerReachable: false });
			await jest.advanceTimersByTimeAsync(delayMs);
			stores.connection.setState({ isServerReachable: true });
			await jest.advanceTimersByTimeAsync(0);
		});
	}
	return { synchronise, reconnectAfter };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("runs each time the server becomes reachable", async () => {
	const { synchronise, reconnectAfter } = await renderSynchronisation();

	await reconnectAfter(0);
	await reconnectAfter(5000);

	expect(synchronise).toHaveBeenCalledTimes(2);
});

it("runs once when reachability changes ten times in a second", async () => {
	const { synchronise, reconnectAfter } = await renderSynchronisation();

	for (let count = 0; count < 10; count++) await reconnectAfter(100);

	expect(synchronise).toHaveBeenCalledTimes(1);
});
