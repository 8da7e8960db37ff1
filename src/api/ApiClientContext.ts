import { createContext, use } from "react";
import type { ApiClient } from "./client";

export const ApiClientContext = createContext<ApiClient | null>(null);

/** The client of the active organisation, or the public client while signed out. */
export function useApiClient(): ApiClient {
	const client = use(ApiClientContext);
	if (!client) throw new Error("useApiClient() requires an ApiClientContext ancestor");
	return client;
}
