import { utf8 } from "@scure/base";
import axios, {
	AxiosError,
	type AxiosRequestConfig,
	type AxiosResponse,
	isAxiosError,
	isCancel,
} from "axios";
import type { NetworkService } from "@/services/Services";
import { isServerUnreachable } from "./problem";

const REQUEST_TIMEOUT_MS = 10_000;

export type SendRequest = (config: AxiosRequestConfig) => Promise<AxiosResponse>;

export interface TransportListener {
	/** Called after every request that the caller did not cancel. */
	onReachabilityChange(isReachable: boolean): void;
	/** Called for every response that has a `serverTime` field and is recent. */
	onServerTime(serverTimeMs: number): void;
}

/** Enforces `timeout` by an abort signal: Android's own is not a deadline for the whole request. */
async function sendWithDeadline(config: AxiosRequestConfig): Promise<AxiosResponse> {
	const { timeout = REQUEST_TIMEOUT_MS, signal } = config;
	const controller = new AbortController();
	const abort = (): void => controller.abort();
	const timer = setTimeout(abort, timeout);
	if (signal?.aborted) abort();
	signal?.addEventListener?.("abort", abort);
	try {
		return await axios.request({ ...config, timeout: 0, signal: controller.signal });
	} catch (error) {
		if (!isCancel(error) || signal?.aborted) throw error;
		throw new AxiosError(`No response within ${timeout} ms`, AxiosError.ETIMEDOUT);
	} finally {
		clearTimeout(timer);
		signal?.removeEventListener?.("abort", abort);
	}
}

/** Reads a download as an ArrayBuffer, since React Native's Blob has no bytes in JavaScript. */
async function sendDownload(config: AxiosRequestConfig): Promise<AxiosResponse> {
	try {
		return await sendWithDeadline({ ...config, responseType: "arraybuffer" });
	} catch (error) {
		const response = isAxiosError(error) ? error.response : undefined;
		if (response && String(response.headers["content-type"]).includes("problem+json")) {
			response.data = JSON.parse(utf8.encode(new Uint8Array(response.data)));
		}
		throw error;
	}
}

export function createTransport(listener: TransportListener, network: NetworkService): SendRequest {
	return async function sendRequest(config) {
		try {
			const startMs = Date.now();
			const wasConnected = network.isConnected();
			const isDownload = config.responseType === "blob";
			const response = await (isDownload ? sendDownload(config) : sendWithDeadline(config));
			const serverTime: unknown = response.data?.serverTime;
			// iOS can deliver a response hours later, when the suspended app resumes.
			const isRecent = Date.now() - startMs <= REQUEST_TIMEOUT_MS;
			if (typeof serverTime === "string" && isRecent) listener.onServerTime(Date.parse(serverTime));
			// A response that was in flight at a disconnection says nothing about the present.
			const hasDisconnected = wasConnected && !network.isConnected();
			listener.onReachabilityChange(!hasDisconnected);
			return response;
		} catch (error) {
			if (!isCancel(error)) listener.onReachabilityChange(!isServerUnreachable(error));
			throw error;
		}
	};
}
