import { createJpeg, createTestOrganisation, insertRow } from "./fixtures.ts";
import type { TestServer } from "./test-server.ts";

type Columns = Record<string, unknown>;

/** A test organisation with an `admin`, and helpers that act as that admin. */
export async function createAdministeredOrganisation(server: TestServer, columns: Columns = {}) {
	const organisation = await createTestOrganisation(server, columns);
	const admin = await organisation.createAdmin();
	const { id: organisationId, roleId, siteId } = organisation;

	async function createPhoto(membershipId: string) {
		const jpeg = await createJpeg();
		const owner = { org_id: organisationId, membership_id: membershipId };
		return (await insertRow(server, "photos", { ...owner, jpeg, thumbnail_jpeg: jpeg })).id;
	}

	/** A valid request body for a card of `membershipId`. */
	async function createNewCard(membershipId: string) {
		const photoId = await createPhoto(membershipId);
		return { photoId, employmentType: "contractor", roleId, siteId, expiresOn: "2029-01-31" };
	}

	/** A pending member with a complete proposal, unless `proposalColumns` says otherwise. */
	async function createApplicant(proposalColumns: Columns = {}) {
		const member = await organisation.createMember({ state: "pending" });
		const photoId = await createPhoto(member.membershipId);
		await insertRow(server, "card_proposals", {
			org_id: organisationId,
			membership_id: member.membershipId,
			photo_id: photoId,
			employment_type: "employee",
			role_id: roleId,
			site_id: siteId,
			expires_on: "2028-06-30",
			...proposalColumns,
		});
		return { ...member, photoId };
	}

	async function getPerson(membershipId: string) {
		return (await admin.client.get(`/people/${membershipId}`)).body.person;
	}

	return { ...organisation, admin, createPhoto, createNewCard, createApplicant, getPerson };
}
