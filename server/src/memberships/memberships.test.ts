import { describe, expect, it } from "vitest";
import {
	createJpeg,
	createTestOrganisation,
	createTestUser,
	listAuditEntries,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { generateInviteCode } from "./invite-code.ts";

const server = setUpTestServer();

function applyTo({ inviteCode }, { client }, fullName = "Mei Lin") {
	return client.post("/memberships").send({ inviteCode, fullName });
}

async function proposePhoto({ client }, membershipId: string) {
	return client
		.put(`/memberships/${membershipId}/photo`)
		.type("image/jpeg")
		.send(await createJpeg());
}

describe("generateInviteCode", () => {
	it("returns 8 characters without look-alikes", () => {
		const codes = Array.from({ length: 500 }, generateInviteCode);

		expect(codes.filter((code) => !/^[2-9A-HJKMNP-Z]{8}$/.test(code))).toEqual([]);
	});
});

describe("POST /memberships", () => {
	it("creates a pending membership", async () => {
		const organisation = await createTestOrganisation(server);

		const { status, body } = await applyTo(organisation, await createTestUser(server));

		expect(status).toBe(201);
		expect(body).toMatchObject({ state: "pending", organisationName: "Test Rail" });
	});

	it("accepts the invite code in lower case with spaces and a dash", async () => {
		await createTestOrganisation(server, { invite_code: "ABCD2345" });

		const response = await applyTo({ inviteCode: " abcd – 2345 " }, await createTestUser(server));

		expect(response.status).toBe(201);
	});

	it.each([
		["ä".repeat(100), "ä".repeat(100)],
		["ä".normalize("NFD").repeat(100), "ä".repeat(100)],
		["O'Connor-Smith", "O'Connor-Smith"],
		["Sukarno", "Sukarno"],
		["  Mei   Lin ", "Mei Lin"],
	])("stores the name %j", async (fullName, expectedName) => {
		const organisation = await createTestOrganisation(server);

		const { body } = await applyTo(organisation, await createTestUser(server), fullName);

		expect(body.fullName).toBe(expectedName);
	});

	it.each(["A", "a".repeat(101)])("rejects the name %j", async (fullName) => {
		const organisation = await createTestOrganisation(server);

		const { body } = await applyTo(organisation, await createTestUser(server), fullName);

		expect(body.errors).toMatchObject([{ field: "fullName" }]);
	});

	it("returns invite_code_invalid for an unknown code", async () => {
		const { body } = await applyTo({ inviteCode: "ZZZZZZZZ" }, await createTestUser(server));

		expect(body.code).toBe("invite_code_invalid");
	});

	it("refuses the right code after ten guesses", async () => {
		const user = await createTestUser(server);
		for (let index = 0; index < 10; index++) await applyTo({ inviteCode: "ZZZZZZZZ" }, user);

		const { body } = await applyTo(await createTestOrganisation(server), user);

		expect(body.code).toBe("rate_limited");
	});

	it("writes one audit entry for two concurrent requests", async () => {
		const organisation = await createTestOrganisation(server);
		const user = await createTestUser(server);

		const responses = await Promise.all([applyTo(organisation, user), applyTo(organisation, user)]);

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "membership.request", actorId: responses[0].body.id },
		]);
	});

	it.each(["rejected", "removed"])("makes a %s admin a pending holder", async (state) => {
		const organisation = await createTestOrganisation(server);
		const member = await organisation.createMember({
			state,
			app_role: "admin",
			reject_reason: "Unknown",
		});

		const { body } = await applyTo(organisation, member);

		expect(body).toMatchObject({ state: "pending", appRole: "holder", rejectReason: null });
	});

	it.each(["createHolder", "createVerifier"])(
		"does not let a former member from %s rename their audit entries",
		async (factoryName) => {
			const organisation = await createTestOrganisation(server);
			const admin = await organisation.createAdmin();
			const member = await organisation[factoryName]();
			await admin.client.post(`/people/${member.membershipId}/remove`).send({ reason: "Theft" });
			const listRemovals = async () =>
				(await admin.client.get("/audit?action=membership.remove")).body.items;
			const expectedEntries = await listRemovals();

			await applyTo(organisation, member, "Another Name").expect(201);

			expect(await listRemovals()).toEqual(expectedEntries);
		},
	);

	it("takes a rejected applicant's corrected name", async () => {
		const organisation = await createTestOrganisation(server);
		const member = await organisation.createMember({ state: "rejected", reject_reason: "Name" });

		expect((await applyTo(organisation, member, "Mei Lin")).body.fullName).toBe("Mei Lin");
	});

	it("leaves an approved member's name and state unchanged", async () => {
		const organisation = await createTestOrganisation(server);

		const { body } = await applyTo(organisation, await organisation.createHolder(), "Another Name");

		expect(body).toMatchObject({ state: "approved", fullName: "Amara Okafor" });
	});
});

describe("/memberships/:id/photo", () => {
	async function createApplicantWithPhoto() {
		const organisation = await createTestOrganisation(server);
		const applicant = await organisation.createMember({ state: "pending" });
		const { proposedPhotoId } = (await proposePhoto(applicant, applicant.membershipId)).body;
		const photoPath = `/memberships/${applicant.membershipId}/photo`;
		return { organisation, applicant, proposedPhotoId, photoPath };
	}

	it("shows the proposed photo to the applicant", async () => {
		const { applicant, photoPath } = await createApplicantWithPhoto();

		expect((await applicant.client.get(photoPath)).type).toBe("image/jpeg");
	});

	it("shows the proposed photo to an admin", async () => {
		const { organisation, proposedPhotoId } = await createApplicantWithPhoto();
		const admin = await organisation.createAdmin();

		expect((await admin.client.get(`/photos/${proposedPhotoId}`)).type).toBe("image/jpeg");
	});

	it("hides the proposed photo from another member", async () => {
		const { organisation, photoPath } = await createApplicantWithPhoto();
		const verifier = await organisation.createVerifier();

		expect((await verifier.client.get(photoPath)).status).toBe(404);
	});

	it("refuses a photo for another user's membership", async () => {
		const { applicant } = await createApplicantWithPhoto();

		const response = await proposePhoto(await createTestUser(server), applicant.membershipId);

		expect(response.body.code).toBe("membership_not_pending");
	});

	it("refuses a photo from an approved holder", async () => {
		const holder = await (await createTestOrganisation(server)).createHolder();

		const response = await proposePhoto(holder, holder.membershipId);

		expect(response.body.code).toBe("membership_not_pending");
	});
});
