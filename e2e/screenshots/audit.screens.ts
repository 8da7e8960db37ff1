import { randomUUID } from "node:crypto";
import { insertScanEntry } from "../support/auditEntries";
import { executeSql } from "../support/database";
import { expect, SMALL_VIEWPORT, test } from "../support/fixtures";
import { openTab, pressButton } from "../support/phone";
import { captureScreen } from "./captureScreen";
import { disableTimeout, REQUEST_TIMEOUT_MS } from "./timeouts";

const AUDIT_URL = /\/audit(\?|$)/;

async function insertUnusualEntries(organisation) {
	const uploadedAt = new Date().toISOString();
	const offline = { action: "verify.scan_offline", details: { uploadedAt } };
	await insertScanEntry(organisation, "dev", { target_id: randomUUID() });
	await insertScanEntry(organisation, "holder", {
		details: { missingAccreditations: ["Confined spaces"] },
	});
	await insertScanEntry(organisation, "bartosz", offline);
	await insertScanEntry(organisation, "farid", {
		...offline,
		is_flagged: true,
		details: { uploadedAt, flagReason: "revoked" },
	});
}

test("log and entry details", async ({ organisation, openPhone }) => {
	await insertUnusualEntries(organisation);
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Log");
	await expect(page.getByText("Valid scan · Deleted user")).toBeVisible();
	await captureScreen(page, "audit-log");

	await pressButton(page, /^Valid scan · Farid Haddad/);
	await captureScreen(page, "audit-flagged-entry");
	await pressButton(page, "Show this person’s history");
	await captureScreen(page, "audit-filtered");
	await pressButton(page, /^Revoked · Farid Haddad/);
	await captureScreen(page, "audit-entry");
});

test("filters", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "Log");
	await pressButton(page, "Filter the log");
	await captureScreen(page, "audit-filter");
	await pressButton(page, "Person, Anyone");
	await captureScreen(page, "audit-filter-person");
	await page.getByRole("searchbox").fill("hugo");
	await pressButton(page, /^Hugo Berg/);
	await pressButton(page, "Action, Any action");
	await captureScreen(page, "audit-filter-action");
	await page.getByRole("radio", { name: "Revoked" }).click();
	await pressButton(page, "Show entries");
	await expect(page.getByText("No matching entries")).toBeVisible();
	await captureScreen(page, "audit-no-matches");
});

test("loading, failed and empty log", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await disableTimeout(page, REQUEST_TIMEOUT_MS);
	const routes = [];
	await page.route(AUDIT_URL, (route) => void routes.push(route));
	await openTab(page, "Log");
	await captureScreen(page, "audit-loading");

	await routes[0].abort();
	await expect(page.getByText("Couldn’t load this")).toBeVisible();
	await captureScreen(page, "audit-error");

	await page.route(AUDIT_URL, async (route) => {
		const response = await route.fetch();
		await route.fulfill({
			response,
			json: { ...(await response.json()), items: [], nextCursor: null },
		});
	});
	await page.getByRole("button", { name: "Retry" }).last().click();
	await expect(page.getByText("Nothing logged yet")).toBeVisible();
	await captureScreen(page, "audit-empty");
});

test("log in French on a small phone, with a long name", async ({ organisation, openPhone }) => {
	await insertUnusualEntries(organisation);
	await executeSql("update memberships set full_name = $1 where id = $2", [
		"Wolfeschlegelsteinhausen ".repeat(4).trim(),
		organisation.people.bartosz.membershipId,
	]);
	const page = await openPhone({
		email: organisation.people.admin.email,
		locale: "fr-FR",
		viewport: SMALL_VIEWPORT,
	});
	await openTab(page, "Journal");
	await expect(page.getByText("Signalé")).toBeVisible();
	await captureScreen(page, "audit-log-small-fr");
	await pressButton(page, "Filtrer le journal");
	await captureScreen(page, "audit-filter-small-fr");
});

test("a person's history", async ({ organisation, openPhone }) => {
	const page = await openPhone({ email: organisation.people.admin.email });
	await openTab(page, "People");
	await pressButton(page, /Chloé Marchand/);
	await pressButton(page, "History");
	await expect(page.getByText("Suspended · Chloé Marchand")).toBeVisible();
	await captureScreen(page, "audit-person-history");
});
