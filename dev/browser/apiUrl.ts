import { DEFAULT_API_URL } from "../fakes/createFakeServices";

export function getApiUrl(): string {
	return (
		new URLSearchParams(window.location.search).get("api") ??
		process.env.EXPO_PUBLIC_API_URL ??
		DEFAULT_API_URL
	);
}
