import type { Transaction } from "../../server/src/database/transaction.ts";
import { generateInviteCode } from "../../server/src/memberships/invite-code.ts";
import { insertTableRow } from "../../server/test/insert-table-row.ts";
import { seedHistory } from "./seedHistory";
import { seedPerson } from "./seedPerson";
import type { SeededOrganisation, SeedOrganisation } from "./types";

export async function seedOrganisation(
	transaction: Transaction,
	seed: SeedOrganisation,
	emailDomain: string,
): Promise<SeededOrganisation> {
	const inviteCode = generateInviteCode();
	const { id } = await insertTableRow(transaction, "organisations", {
		name: seed.name,
		time_zone: seed.timeZone,
		invite_code: inviteCode,
	});
	const organisation: SeededOrganisation = { id, inviteCode, siteIds: {}, roleIds: {}, people: {} };

	for (const [siteName, requirements] of Object.entries(seed.sites)) {
		const site = await insertTableRow(transaction, "sites", { org_id: id, name: siteName });
		organisation.siteIds[siteName] = site.id;
		for (const name of requirements) {
			await insertTableRow(transaction, "site_requirements", {
				org_id: id,
				site_id: site.id,
				name,
			});
		}
	}
	for (const name of new Set(seed.people.flatMap(({ card }) => card?.role ?? []))) {
		organisation.roleIds[name] = (
			await insertTableRow(transaction, "roles", { org_id: id, name })
		).id;
	}
	for (const [index, person] of seed.people.entries()) {
		const context = { organisation, emailDomain, index, cardNumber: seed.firstCardNumber + index };
		organisation.people[person.key] = await seedPerson(transaction, person, context);
	}
	await seedHistory(transaction, seed, organisation);
	return organisation;
}
