import { beforeEach, describe, expect, it } from "vitest";
import {
	createTestOrganisation,
	createTestUser,
	listAuditEntries,
	type TestMember,
	type TestOrganisation,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();
let organisation: TestOrganisation;
let admin: TestMember;

beforeEach(async () => {
	organisation = await createTestOrganisation(server);
	admin = await organisation.createAdmin();
});

const updateOrganisation = (changes) => admin.client.patch("/organisation").send(changes);

describe("GET /organisation", () => {
	it("returns the invite code and the default settings", async () => {
		const { body } = await admin.client.get("/organisation");

		expect(body).toMatchObject({
			inviteCode: organisation.inviteCode,
			timeZone: "Europe/London",
			offlineHours: 72,
			remindersEnabled: true,
		});
	});
});

describe("PATCH /organisation", () => {
	it("keeps the fields that the request omits", async () => {
		await updateOrganisation({ offlineHours: 8, remindersEnabled: false });

		const { body } = await updateOrganisation({ name: "Harbour Rail" });

		expect(body).toMatchObject({ name: "Harbour Rail", offlineHours: 8, remindersEnabled: false });
	});

	it("audits only the fields whose value changed", async () => {
		await updateOrganisation({ name: "Test Rail", timeZone: "london", offlineHours: 24 });

		expect(await listAuditEntries(server, organisation.id)).toMatchObject([
			{ action: "organisation.update", details: { changedFields: ["offlineHours"] } },
		]);
	});

	it.each([0, 169, 1.5])("refuses offlineHours %s", async (offlineHours) => {
		const { body } = await updateOrganisation({ offlineHours });

		expect(body.errors).toMatchObject([{ field: "offlineHours" }]);
	});

	it.each([
		[" europe / PARIS ", "Europe/Paris"],
		["america/new york", "America/New_York"],
		["São Paulo", "America/Sao_Paulo"],
		["St. John's", "America/St_Johns"],
		["utc", "UTC"],
	])("stores the time zone %j as %s", async (timeZone, expectedName) => {
		const { body } = await updateOrganisation({ timeZone });

		expect(body.timeZone).toBe(expectedName);
	});

	it.each(["Mars/Olympus", "CET", "UTC+2", "Etc/GMT-2", "-"])(
		"refuses the time zone %s",
		async (timeZone) => {
			const { body } = await updateOrganisation({ timeZone });

			expect(body.errors).toMatchObject([{ field: "timeZone", code: "time_zone_unknown" }]);
		},
	);
});

describe("POST /organisation/invite-code", () => {
	async function applyWithCode(inviteCode) {
		const { client } = await createTestUser(server);
		return client.post("/memberships").send({ inviteCode, fullName: "Mei Lin" });
	}

	it("returns a code that admits an applicant", async () => {
		const { body } = await admin.client.post("/organisation/invite-code");

		expect((await applyWithCode(body.inviteCode)).status).toBe(201);
	});

	it("invalidates the previous code", async () => {
		await admin.client.post("/organisation/invite-code");

		expect((await applyWithCode(organisation.inviteCode)).clientError).toBe(true);
	});
});

describe("GET /time-zones", () => {
	it("gives each zone's UTC offset", async () => {
		const { body } = await admin.client.get("/time-zones");

		expect(body.items).toContainEqual({ name: "Asia/Kolkata", utcOffsetMinutes: 330 });
	});
});
