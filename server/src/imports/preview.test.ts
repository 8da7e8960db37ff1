import { describe, expect, it } from "vitest";
import { createTestOrganisation, insertRow, listAuditEntries } from "../../test/fixtures.ts";
import { createCsv, createImporter, createLine } from "../../test/rosters.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

async function previewHolder(cells, cardColumns = {}, memberColumns = {}) {
	const { organisation, preview } = await createImporter(server);
	const { email } = await organisation.createHolder(cardColumns, memberColumns);
	const { rows } = await preview(
		createCsv(createLine({ email, full_name: "Amara Okafor", ...cells })),
	);
	return rows[0];
}

async function previewFirstName(firstName, storedName) {
	const { organisation, preview } = await createImporter(server);
	const { email } = await organisation.createHolder({}, { full_name: storedName });
	const { rows } = await preview(
		`email,first name,last name,type,role,site,expiry\n${email},${firstName}`,
	);
	return rows[0];
}

describe("POST /imports/preview", () => {
	it("writes nothing", async () => {
		const { organisation, admin, preview } = await createImporter(server);

		await preview(createCsv(createLine({ site: "Quay" })));

		expect((await admin.client.get("/invitations")).body.items).toEqual([]);
		expect((await admin.client.get("/sites")).body.items).toHaveLength(1);
		expect(await listAuditEntries(server, organisation.id)).toEqual([]);
	});

	it("lists each new site and role once, in its first spelling", async () => {
		const { preview } = await createImporter(server);

		const result = await preview(
			createCsv(
				createLine({ email: "a@example.com", site: "Quai Est", role: "ENGINEER" }),
				createLine({ email: "b@example.com", site: "quai-est", role: "Welder" }),
			),
		);

		expect(result).toMatchObject({ newSites: ["Quai Est"], newRoles: ["Welder"] });
	});

	it("creates no site for a row with an error", async () => {
		const { preview } = await createImporter(server);

		const result = await preview(createCsv(createLine({ email: "none", site: "Quay" })));

		expect(result.newSites).toEqual([]);
	});

	it("treats another organisation's member as a new person", async () => {
		const { preview } = await createImporter(server);
		const { email } = await (await createTestOrganisation(server)).createHolder();

		expect((await preview(createCsv(createLine({ email })))).rows[0].action).toBe("invite");
	});

	it.each(["ä".repeat(100), "Sukarno"])("accepts the name %s", async (name) => {
		const { preview } = await createImporter(server);

		expect((await preview(createCsv(createLine({ full_name: name })))).counts.invite).toBe(1);
	});
});

describe("a new person's row", () => {
	it.each([
		["email", "", "required"],
		["email", "zoe@example", "email_invalid"],
		["full_name", "Z", "name_invalid"],
		["employment_type", "visitor", "employment_type_invalid"],
		["role", "", "required"],
		["site", "-", "label_invalid"],
		["expires_on", "2027-02-30", "date_invalid"],
		["expires_on", "2027-03-09", "expiry_in_past"],
		["expires_on", "2037-03-11", "expiry_too_far"],
		["card_number", "N°1", "card_number_invalid"],
		["card_number", "1.23E+15", "card_number_rounded"],
	])("with %s '%s' has the error %s", async (column, value, code) => {
		const { preview } = await createImporter(server);

		const { rows } = await preview(createCsv(createLine({ [column]: value })));

		expect(rows).toMatchObject([
			{ action: "error", errors: [{ rowNumber: 2, column, value, code }] },
		]);
	});

	it("is in error on both rows of a duplicate e-mail address", async () => {
		const { preview } = await createImporter(server);

		const { rows } = await preview(
			createCsv(createLine(), createLine({ email: "ZOE@example.com" })),
		);

		expect(rows.flatMap(({ errors }) => errors)).toMatchObject([
			{ rowNumber: 2, column: "email", code: "duplicate", otherRowNumber: 3 },
			{ rowNumber: 3, column: "email", code: "duplicate", otherRowNumber: 2 },
		]);
	});

	it("is in error when another row has its card number", async () => {
		const { preview } = await createImporter(server);
		const lines = ["a@example.com", "b@example.com"].map((email) =>
			createLine({ email, card_number: "7" }),
		);

		const { rows } = await preview(createCsv(...lines));

		expect(rows[1].errors).toMatchObject([{ column: "card_number", code: "duplicate" }]);
	});

	it("is in error when a card has its card number", async () => {
		const { organisation, preview } = await createImporter(server);
		const { cardNumber } = await organisation.createHolder();

		const { rows } = await preview(createCsv(createLine({ card_number: cardNumber })));

		expect(rows[0].errors).toMatchObject([{ code: "card_number_taken" }]);
	});

	it("is in error when its site is archived", async () => {
		const { organisation, preview } = await createImporter(server);
		await insertRow(server, "sites", { org_id: organisation.id, name: "Quay", archived: true });

		const { rows } = await preview(createCsv(createLine({ site: "quay" })));

		expect(rows[0].errors).toMatchObject([{ column: "site", code: "archived" }]);
	});

	it("is in error when it has more cells than the header", async () => {
		const { preview } = await createImporter(server);

		const { rows } = await preview(createCsv(createLine({ card_number: "12,345" })));

		expect(rows[0].errors).toMatchObject([{ column: null, code: "extra_cells" }]);
	});
});

describe("a member's row", () => {
	it("lists each change with the stored value", async () => {
		expect(await previewHolder({ expires_on: "2029-01-31" })).toMatchObject({
			action: "update",
			changes: [{ column: "expires_on", from: "2028-03-31", to: "2029-01-31" }],
		});
	});

	it("is unchanged when its cells are blank", async () => {
		const row = await previewHolder({ full_name: "", role: "", site: "", expires_on: "" });

		expect(row.action).toBe("unchanged");
	});

	it("keeps a past expiry without validating it", async () => {
		const pastExpiry = { expires_on: "2020-01-31" };

		expect((await previewHolder({ ...pastExpiry, role: "Welder" }, pastExpiry)).action).toBe(
			"update",
		);
	});

	it("keeps a card number whose leading zeros a spreadsheet dropped", async () => {
		const row = await previewHolder({ card_number: "123" }, { card_number: "000123" });

		expect(row.action).toBe("unchanged");
	});

	it.each(["Amara", "AMARA"])("keeps the name for %s with a blank last name", async (firstName) => {
		expect((await previewFirstName(firstName, "Amara Okafor")).action).toBe("unchanged");
	});

	it("is in error when a new first name would replace the whole name", async () => {
		expect((await previewFirstName("Amy", "Amara Okafor")).errors).toMatchObject([
			{ column: "full_name", code: "name_incomplete" },
		]);
	});

	it("changes a one-word name although the last name is blank", async () => {
		expect((await previewFirstName("Soekarno", "Sukarno")).action).toBe("update");
	});

	it.each([
		["removed", {}, { state: "removed" }],
		["rejected", {}, { state: "rejected", reject_reason: "Unknown" }],
		["revoked", { status: "revoked" }, {}],
	])("is skipped when the person is %s", async (skipReason, cardColumns, memberColumns) => {
		const row = await previewHolder({ role: "Welder" }, cardColumns, memberColumns);

		expect(row).toMatchObject({ action: "skip", skipReason });
	});

	it("is skipped when it has card details and the member has no card", async () => {
		const { admin, preview } = await createImporter(server);

		const { rows } = await preview(createCsv(createLine({ email: admin.email })));

		expect(rows[0]).toMatchObject({ action: "skip", skipReason: "no_card" });
	});
});
