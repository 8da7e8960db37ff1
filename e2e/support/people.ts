import type { Page } from "@playwright/test";
import type { SeededOrganisation } from "../../dev/seed/types";
import { executeSql } from "./database";
import { chooseFile } from "./forms";
import { openTab, pressButton } from "./phone";

export async function openPerson(page: Page, fullName: string) {
	await openTab(page, "People");
	await page.getByRole("searchbox").fill(fullName);
	await page.getByRole("button", { name: fullName }).click();
	await page.getByRole("heading", { name: "Account" }).waitFor();
}

export async function addPhoto(page: Page) {
	await pressButton(page, "Add a photo");
	await chooseFile(page, "Choose from the gallery", "dev/seed/portraits/tomas.jpg");
	await page.getByRole("button", { name: "Change the photo" }).waitFor();
}

/** Gives the seed's pending requests, which have photos, the details of an accepted invitation. */
export function completeProposals({ id, roleIds, siteIds }: SeededOrganisation) {
	return executeSql(
		`update card_proposals
		set employment_type = 'employee', role_id = $2, site_id = $3, expires_on = current_date + 400
		where org_id = $1`,
		[id, roleIds["Track operative"], siteIds["North Depot"]],
	);
}

/** Adds `count` holders whose cards, copied from the seeded holder's, expire in 20 days. */
export function insertExpiringHolders({ id, people }: SeededOrganisation, count: number) {
	return executeSql(
		`with profile as (
			insert into profiles (email)
			select 'worker' || n || '.' || $2 from generate_series(1, $3) n returning user_id, email
		), membership as (
			insert into memberships (org_id, user_id, email, full_name, state)
			select $1, user_id, email, split_part(email, '.', 1), 'approved' from profile
			returning id, full_name
		), photo as (
			insert into photos (org_id, membership_id, jpeg, thumbnail_jpeg)
			select $1, m.id, p.thumbnail_jpeg, p.thumbnail_jpeg from membership m, photos p
			where p.membership_id = $4 returning id, membership_id
		)
		insert into identity_records
			(org_id, membership_id, photo_id, card_number, employment_type, role_id, site_id, expires_on)
		select $1, m.id, p.id, m.full_name, c.employment_type, c.role_id, c.site_id, current_date + 20
		from membership m join photo p on p.membership_id = m.id, identity_records c
		where c.membership_id = $4`,
		[id, people.holder.email, count, people.holder.membershipId],
	);
}
