import type { Page } from "@playwright/test";
import type { SeededOrganisation } from "../../dev/seed/types";
import { executeSql } from "./database";
import { chooseFile } from "./forms";
import { LONGEST_NAME } from "./holder";
import { openTab, pressButton } from "./phone";
import { NEXT_YEAR } from "./time";

export const ROSTER_HEADER = "email,full_name,employment_type,role,site,expires_on";

export function createRosterLine(
	email: string,
	fullName = "Zoë Müller",
	expiresOn = `${NEXT_YEAR}-03-31`,
) {
	return `${email},${fullName},contractor,Diver,South Quay,${expiresOn}`;
}

export async function openImport(page: Page) {
	await openTab(page, "People");
	await pressButton(page, "Import a roster");
}

export function chooseRoster(page: Page, lines: string[], buttonName = "Choose a file") {
	const buffer = Buffer.from(lines.join("\r\n"));
	return chooseFile(page, buttonName, { name: "March roster.csv", mimeType: "text/csv", buffer });
}

export async function chooseGalleryPhoto(page: Page) {
	await chooseFile(page, "Gallery", "dev/seed/portraits/zoe.jpg");
	await page.getByRole("img", { name: "Your photo" }).waitFor();
}

export function insertInvitation(
	{ id, roleIds, siteIds }: SeededOrganisation,
	{ email, fullName = "Zoë Müller", ageInDays = 0, isDeclined = false },
	execute: (text: string, values: unknown[]) => Promise<unknown> = executeSql,
) {
	return execute(
		`insert into invitations
			(org_id, role_id, site_id, email, full_name, sent_at, is_declined, employment_type, expires_on)
		values ($1, $2, $3, $4, $5, now() - $6 * interval '1 day', $7, 'contractor', current_date + 400)`,
		[
			id,
			roleIds["Track operative"],
			siteIds["North Depot"],
			email,
			fullName,
			ageInDays,
			isDeclined,
		],
	);
}

/** Rows to invite, to update, to skip and to correct. */
export function createMixedRoster({ people }) {
	return [
		`${ROSTER_HEADER},Phone`,
		createRosterLine("ines.duarte@example.com", "Inês Duarte"),
		createRosterLine("kofi.boateng@example.com", "Kofi Boateng"),
		createRosterLine("long@example.com", LONGEST_NAME),
		`${people.holder.email},,,Site supervisor,,${NEXT_YEAR + 1}-06-30`,
		`${people.farid.email},,,Diver`,
		people.verifier.email,
		createRosterLine("noah.reid@example", "Noah Reid"),
		"lena.fischer@example.com,Lena Fischer,visitor,Diver,,2020-01-31",
	];
}
