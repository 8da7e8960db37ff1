import type { FakeNetwork } from "../fakes/deviceState";

const STORAGE_KEY = "preview/airplaneMode";

export function isAirplaneModeEnabled(): boolean {
	return localStorage.getItem(STORAGE_KEY) === "true";
}

function updateConnection(network: FakeNetwork): void {
	network.setConnected(navigator.onLine && !isAirplaneModeEnabled());
}

export function setAirplaneMode(network: FakeNetwork, isEnabled: boolean): void {
	localStorage.setItem(STORAGE_KEY, String(isEnabled));
	updateConnection(network);
}

export function trackBrowserConnection(network: FakeNetwork): void {
	updateConnection(network);
	window.addEventListener("online", () => updateConnection(network));
	window.addEventListener("offline", () => updateConnection(network));
}

/** Fails requests and API sockets while `network` is disconnected. Metro's sockets stay open. */
export function blockTrafficWhileDisconnected(network: FakeNetwork, apiUrl: string): void {
	window.XMLHttpRequest = class extends XMLHttpRequest {
		override send(body?: XMLHttpRequestBodyInit | null): void {
			if (network.isConnected()) super.send(body);
			else queueMicrotask(() => this.dispatchEvent(new ProgressEvent("error")));
		}
	};

	window.WebSocket = class extends WebSocket {
		constructor(url: string | URL, protocols?: string | string[]) {
			super(url, protocols);
			if (new URL(this.url).host !== new URL(apiUrl).host) return;
			const closeIfDisconnected = (): void => {
				if (!network.isConnected()) this.close();
			};
			this.addEventListener("close", network.subscribe(closeIfDisconnected));
			closeIfDisconnected();
		}
	};
}
