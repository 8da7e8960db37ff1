import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";
import { createStore } from "zustand";
import { ApiClientContext } from "@/api/ApiClientContext";
import { createApiClient } from "@/api/client";
import { createQueryClient } from "@/api/queryClient";
import { Text } from "@/components/ui/Text";
import { createStores } from "@/stores/createStores";
import { StoresContext } from "@/stores/StoresContext";
import { createSnapshot } from "@/test/cardFixtures";
import { renderUi } from "@/test/renderUi";
import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { CardContext } from "../CardContext";
import { IssuedCard } from "./IssuedCard";

jest.mock("react-native-qrcode-svg", () => ({ __esModule: true, default: jest.fn(() => null) }));
// Every part of the card renders a Text, so its calls show which parts rendered.
jest.mock("@/components/ui/Text", () => {
	const actual = jest.requireActual("@/components/ui/Text");
	return { ...actual, Text: jest.fn(actual.Text) };
});

async function advanceSeconds(secondCount) {
	for (let count = 0; count < secondCount; count++) {
		await act(() => jest.advanceTimersByTimeAsync(1000));
	}
}

/** Renders an active card whose live tokens are token-1, token-2 and so on. */
async function renderLiveCard() {
	let tokenCount = 0;
	const client = createApiClient("http://api.test", async ({ url }) => ({
		data: url.endsWith("/card/qr") && {
			token: `token-${++tokenCount}`,
			serverTime: new Date().toISOString(),
			expiresAt: new Date(Date.now() + 60_000).toISOString(),
		},
	}));
	const services = createFakeServices();
	const snapshot = createSnapshot();
	const view = { card: snapshot.card, snapshot, photoUri: null };
	await renderUi(
		<StoresContext value={createStores(services)}>
			<ApiClientContext value={client}>
				<QueryClientProvider client={createQueryClient(jest.fn())}>
					<CardContext value={{ store: createStore(() => ({})), reload: jest.fn() }}>
						<NavigationContainer>
							<IssuedCard view={view} onSwitchOrganisation={jest.fn()} />
						</NavigationContainer>
					</CardContext>
				</QueryClientProvider>
			</ApiClientContext>
		</StoresContext>,
		services,
	);
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it("renders the QR once per token", async () => {
	await renderLiveCard();

	await advanceSeconds(65);

	const renderedTokens = jest.mocked(QRCode).mock.calls.map(([{ value }]) => value);
	expect(renderedTokens).toEqual(["token-1", "token-2", "token-3"]);
});

it("renders nothing but the countdown between two tokens", async () => {
	await renderLiveCard();
	await advanceSeconds(5);
	jest.mocked(Text).mockClear();

	await advanceSeconds(5);

	const renderedTexts = jest.mocked(Text).mock.calls.map(([{ children }]) => children);
	expect(renderedTexts.at(-1)).toBe(20);
	expect(renderedTexts.filter((text) => typeof text !== "number")).toEqual([]);
});
