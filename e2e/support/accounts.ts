import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { fetchSignInCode } from "../../dev/testing/testApi";
import { getField } from "./forms";
import { pressButton } from "./phone";

export function createNewEmail() {
	return `worker.${randomUUID().slice(0, 8)}@example.com`;
}

export async function enterMailedCode(page: Page, email: string) {
	await getField(page, "Code").waitFor();
	await getField(page, "Code").fill(await fetchSignInCode(email));
}

export async function signInWithMailedCode(page: Page, email: string) {
	await getField(page, "E-mail").fill(email);
	await pressButton(page, "E-mail me a code");
	await enterMailedCode(page, email);
}

export async function submitPassword(page: Page, email: string, password: string) {
	await getField(page, "E-mail").fill(email);
	await getField(page, "Password").fill(password);
	const response = page.waitForResponse("**/auth/login");
	await pressButton(page, "Sign in");
	await response;
}

export async function requestAccess(page: Page, inviteCode: string, fullName: string) {
	await getField(page, "Invite code").fill(inviteCode);
	await getField(page, "Full name").fill(fullName);
	await pressButton(page, "Request access");
}
