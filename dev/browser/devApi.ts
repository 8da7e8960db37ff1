import { getApiUrl } from "./apiUrl";

export interface SeededCard {
	cardId: string;
	fullName: string;
	organisationName: string;
	displayStatus: string;
}

export type TokenVariant = "current" | "old" | "forged";

export interface MailMessage {
	subject: string;
	text: string;
}

async function fetchJson<Body>(path: string): Promise<Body> {
	const response = await fetch(getApiUrl() + path);
	if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
	return response.json();
}

export async function fetchCards(): Promise<SeededCard[]> {
	return (await fetchJson<{ items: SeededCard[] }>("/dev/cards")).items;
}

export async function fetchToken(cardId: string, variant: TokenVariant): Promise<string> {
	const path = `/dev/cards/${cardId}/token?variant=${variant}`;
	return (await fetchJson<{ token: string }>(path)).token;
}

export async function fetchLatestMail(email: string): Promise<MailMessage | null> {
	const path = `/dev/mailbox?${new URLSearchParams({ email })}`;
	return (await fetchJson<{ items: MailMessage[] }>(path)).items[0] ?? null;
}
