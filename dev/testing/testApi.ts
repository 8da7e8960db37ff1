import axios from "axios";
import { type Client, createClient } from "@/api/generated/client";
import { signInWithPassword } from "@/api/generated/sdk.gen";
import { TEST_PASSWORD } from "../logins";
import type { SeededOrganisation } from "../seed/types";

export function getTestApiUrl(): string {
	const apiUrl = process.env.TEST_API_URL;
	if (!apiUrl) throw new Error("TEST_API_URL is not set: startTestApi() must run first");
	return apiUrl;
}

/** Seeds a copy of an organisation under a unique e-mail domain. Everyone has TEST_PASSWORD. */
export async function createSeededOrganisation(
	seedName: "harbourLine" | "northgate" = "harbourLine",
): Promise<SeededOrganisation> {
	return (await axios.post(`${getTestApiUrl()}/dev/organisations/${seedName}`)).data;
}

/** A signed-in client for the generated SDK, with which a test acts as another person. */
export async function createSignedInClient(email: string): Promise<Client> {
	const client = createClient({ baseURL: getTestApiUrl(), throwOnError: true });
	const { data } = await signInWithPassword({ client, body: { email, password: TEST_PASSWORD } });
	client.setConfig({ auth: data.accessToken });
	return client;
}

export async function fetchCardToken(
	cardId: string,
	variant: "current" | "old" | "forged" = "current",
): Promise<string> {
	const url = `${getTestApiUrl()}/dev/cards/${cardId}/token`;
	return (await axios.get(url, { params: { variant } })).data.token;
}

/** Newest first. */
export async function fetchMailbox(email: string): Promise<{ subject: string; text: string }[]> {
	return (await axios.get(`${getTestApiUrl()}/dev/mailbox`, { params: { email } })).data.items;
}

export async function fetchSignInCode(email: string): Promise<string> {
	const code = (await fetchMailbox(email))[0]?.text.match(/\b\d{6}\b/)?.[0];
	if (!code) throw new Error(`The latest mail to ${email} contains no six-digit code`);
	return code;
}
