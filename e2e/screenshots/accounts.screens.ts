import { createSignedInClient, fetchCardToken } from "../../dev/testing/testApi";
import {
	createNewEmail,
	enterMailedCode,
	requestAccess,
	submitPassword,
} from "../support/accounts";
import { executeSql } from "../support/database";
import { SMALL_VIEWPORT, test } from "../support/fixtures";
import { getField } from "../support/forms";
import { openTab, pressButton, scanCode, setAirplaneMode } from "../support/phone";
import { captureScreen } from "./captureScreen";

/** Captures the screen once it shows `text`. */
async function captureWithText(page, text: string | RegExp, name: string) {
	await page.getByText(text).filter({ visible: true }).first().waitFor();
	await captureScreen(page, name);
}

test("sign in", async ({ openPhone }) => {
	const page = await openPhone();
	const email = createNewEmail();
	await captureWithText(page, "Sign in to Crewmark", "auth-sign-in");
	await pressButton(page, "Sign in");
	await captureWithText(page, "This is required.", "auth-validation");
	await submitPassword(page, email, "wrong");
	await captureWithText(page, "Wrong e-mail or password", "auth-wrong-password");
	for (let index = 0; index < 4; index++) await submitPassword(page, email, "wrong");
	await captureWithText(page, "Locked after", "auth-locked");
});

test("code, Activate and Pending", async ({ openPhone, organisation }) => {
	const page = await openPhone({ device: { cameraPermission: "denied" } });
	const email = createNewEmail();
	await getField(page, "E-mail").fill(email);
	await pressButton(page, "E-mail me a code");
	await getField(page, "Code").fill("000");
	await captureScreen(page, "auth-code");
	await getField(page, "Code").fill("000000");
	await captureWithText(page, "That code is wrong", "auth-wrong-code");

	await enterMailedCode(page, email);
	await captureWithText(page, "Activate your card", "membership-activate");
	await pressButton(page, "Camera");
	await requestAccess(page, "ZZZZZZZZ", "Mei Lin");
	await captureWithText(page, "No organisation uses", "membership-activate-errors");
	await page.evaluate(() => window.crewmarkPreview.setCameraPermission("granted"));
	await pressButton(page, "Camera");
	await captureWithText(page, "Fit your face", "membership-photo-guide");
	await pressButton(page, "Take photo");
	await captureWithText(page, "Retake", "membership-photo-review");
	await pressButton(page, "Use photo");

	await requestAccess(page, organisation.inviteCode, "Mei Lin");
	await captureWithText(page, "Awaiting administrator approval", "membership-pending");
	await setAirplaneMode(page, true);
	await pressButton(page, "Check again");
	await captureWithText(page, "Can’t reach Crewmark", "membership-pending-offline");
});

test("rejected and removed", async ({ openPhone, organisation: { people } }) => {
	const page = await openPhone({ email: people.harriet.email });
	await captureWithText(page, "Your request was declined", "membership-rejected");
	await pressButton(page, "Apply again");
	await captureWithText(page, "Enter the invite code again", "membership-reapply");
	const removedPage = await openPhone({ email: people.ivan.email });
	await captureWithText(removedPage, "Your access was removed", "membership-removed");
});

test("Settings", async ({ openPhone, organisation: { people } }) => {
	await createSignedInClient(people.admin.email);
	const page = await openPhone({ email: people.admin.email });
	await openTab(page, "Settings");
	await captureWithText(page, "Administration", "settings-admin");

	await pressButton(page, /Switch organisation$/);
	await captureWithText(page, "Your organisations", "membership-switcher");
	await pressButton(page, "Join another organisation");
	await captureWithText(page, "You keep the cards", "membership-join");
	await pressButton(page, "Back");

	await pressButton(page, "Password");
	await pressButton(page, "Save password");
	await captureWithText(page, "This is required.", "settings-password");
	await pressButton(page, "Back");

	await pressButton(page, "Devices");
	await captureWithText(page, "This device", "settings-devices");
	await pressButton(page, "Sign out Unknown device");
	await captureWithText(page, "It loses access", "settings-devices-confirm");
	await pressButton(page, "Cancel");
	await pressButton(page, "Back");

	await pressButton(page, "Privacy");
	await captureWithText(page, "What is stored", "settings-privacy");
	await pressButton(page, "Back");

	await pressButton(page, /^Theme/);
	await captureWithText(page, "Dark", "settings-theme");
	await pressButton(page, "Close");
	await pressButton(page, "Sign out");
	await captureWithText(page, "Sign out of Crewmark?", "settings-sign-out");
});

test("sign-out with an unsent scan", async ({ openPhone, organisation: { people } }) => {
	const page = await openPhone({ email: people.verifier.email });
	await Promise.all([page.waitForResponse("**/revocation-list*"), openTab(page, "Scan")]);
	await setAirplaneMode(page, true);
	await scanCode(page, await fetchCardToken(people.holder.cardId));
	await pressButton(page, "Scan next");
	await openTab(page, "Settings");
	await pressButton(page, "Sign out");
	await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
	await captureWithText(page, "1 scan hasn’t been sent", "settings-unsent-scans");
});

test("small screen in French with long names", async ({ openPhone, organisation }) => {
	const options = { viewport: SMALL_VIEWPORT, locale: "fr-FR" };
	await captureWithText(await openPhone(options), "Connexion à Crewmark", "auth-small-fr");

	const { email, membershipId } = organisation.people.tomas;
	const name = "Maximiliana Featherstonehaugh-Cholmondeley ".repeat(3).slice(0, 100);
	await executeSql("update memberships set full_name = $1 where id = $2", [name, membershipId]);
	await executeSql("update organisations set name = $1 where id = $2", [name, organisation.id]);
	const page = await openPhone({ ...options, email });
	await captureWithText(page, "En attente d’approbation", "membership-pending-small-fr");
	await pressButton(page, "Caméra");
	await captureWithText(page, "Placez votre visage", "membership-photo-small-fr");
	await pressButton(page, "Fermer");
	await pressButton(page, "Réglages");
	await captureWithText(page, "Appareils", "settings-small-fr");
	await setAirplaneMode(page, true);
	await pressButton(page, "Appareils");
	await captureWithText(page, "Réessayer", "settings-devices-error-small-fr");
});
