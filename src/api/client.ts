import type { AxiosRequestConfig, AxiosResponse, AxiosStatic } from "axios";
import { type Client, createClient } from "./generated/client";
import { hasErrorCode } from "./problem";
import type { SendRequest } from "./transport";

export type ApiClient = Client;

/** Resolves an access token. Given one that the server rejected, it resolves a newer one. */
export type GetAccessToken = (rejectedToken?: string) => Promise<string>;

/** A client for the generated SDK's functions that sends its requests through `sendRequest`. */
export function createApiClient(baseURL: string, sendRequest: SendRequest): ApiClient {
	// The generated client calls `axios` only as a function of the request's config.
	return createClient({ baseURL, throwOnError: true, axios: sendRequest as AxiosStatic });
}

/** Adds the access token to each request, and repeats the request once after a 401. */
export function addAuthentication(
	sendRequest: SendRequest,
	getAccessToken: GetAccessToken,
): SendRequest {
	function sendWithToken(config: AxiosRequestConfig, token: string): Promise<AxiosResponse> {
		return sendRequest({
			...config,
			headers: { ...config.headers, Authorization: `Bearer ${token}` },
		});
	}

	return async (config) => {
		const accessToken = await getAccessToken();
		try {
			return await sendWithToken(config, accessToken);
		} catch (error) {
			if (!hasErrorCode(error, "unauthenticated")) throw error;
			return sendWithToken(config, await getAccessToken(accessToken));
		}
	};
}
