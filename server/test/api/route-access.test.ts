import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { beforeAll, describe, expect, it } from "vitest";
import { createTestOrganisation, createTestSession, insertRow, queryAsOwner } from "../fixtures.ts";
import { insertSampleData, type SampleData } from "../sample-data.ts";
import { dumpRows } from "../tables.ts";
import { setUpTestServer } from "../test-server.ts";
import { operations, sendRequest } from "./operations.ts";
import { createSampleRequest } from "./sample-requests.ts";

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const server = setUpTestServer();
let data: SampleData;

beforeAll(async () => {
	data = await insertSampleData(server.dependencies);
});

function listOperations(...accesses) {
	return operations.filter(({ access }) => accesses.includes(access));
}
const privateOperations = operations.filter(({ access }) => access !== "public");

/** Sends the sample request, which holds the sample organisation's real ids. */
async function sendSample(operation, accessToken) {
	const request = await createSampleRequest(operation, data, server);
	return { request, ...(await sendRequest(server.url, operation, request, accessToken)) };
}

/** What only the person and their organisation's admins may learn. */
function listPrivateValues() {
	const people = [data.admin, data.holder, data.memberWithoutCard, data.applicant];
	return [
		...people.flatMap(({ userId, email, membershipId, sessionId, photoId }) => [
			userId,
			email,
			membershipId,
			sessionId,
			photoId,
		]),
		...Object.values(data.invitation),
		data.deletionRequestId,
		data.adminInvitation.id,
		data.organisation.inviteCode,
	];
}

/** An error may repeat an id of the request. */
function expectNoLeak({ request, text, headers }, secretValues) {
	const requestText = JSON.stringify(request);
	const leaks = secretValues.filter(
		(value) => text.includes(value) && !requestText.includes(value),
	);
	expect(leaks).toEqual([]);
	expect(headers.get("Content-Type")).not.toBe("image/jpeg");
}

describe("without an access token", () => {
	it.each(privateOperations)("$operationId answers 401", async (operation) => {
		expect((await sendSample(operation)).status).toBe(401);
	});
});

describe("with the access token of an admin's revoked session", () => {
	let accessToken: string;

	beforeAll(async () => {
		const admin = await (await createTestOrganisation(server)).createAdmin();
		accessToken = admin.accessToken;
		await queryAsOwner(
			server,
			sql`update sessions set revoked_at = get_current_time() where id = ${admin.sessionId}`,
		);
	});

	it.each(privateOperations)("$operationId answers 401", async (operation) => {
		expect((await sendSample(operation, accessToken)).status).toBe(401);
	});
});

describe.each([
	{ appRole: "holder", state: "approved", permittedAccesses: ["user", "holder"] },
	{ appRole: "verifier", state: "approved", permittedAccesses: ["user", "holder", "verifier"] },
	{ appRole: "admin", state: "pending", permittedAccesses: ["user"] },
	{ appRole: "admin", state: "rejected", permittedAccesses: ["user"] },
	{ appRole: "admin", state: "removed", permittedAccesses: ["user"] },
])("as a colleague who is $appRole and $state", ({ appRole, state, permittedAccesses }) => {
	const permittedOperations = listOperations(...permittedAccesses);
	const refusedOperations = privateOperations.filter((item) => !permittedOperations.includes(item));
	let accessToken: string;

	beforeAll(async () => {
		const { email, userId } = await insertRow(server, "profiles", {
			email: `${appRole}.${state}@example.com`,
		});
		await insertRow(server, "memberships", {
			org_id: data.organisation.id,
			user_id: userId,
			email,
			full_name: "Grace Mensah",
			app_role: appRole,
			state,
			reject_reason: "Not on the roster",
		});
		({ accessToken } = await createTestSession(server, userId, data.organisation.id));
	});

	it.each(refusedOperations)("$operationId answers 403", async (operation) => {
		expect((await sendSample(operation, accessToken)).status).toBe(403);
	});

	it.each(permittedOperations)("$operationId reaches nobody else's data", async (operation) => {
		// A scan's audit entry names the holder.
		const dumpPeopleRows = async () =>
			(await dumpRows(server, listPrivateValues())).filter((row) => !row.includes("verify.scan"));
		const rowsBefore = await dumpPeopleRows();

		const response = await sendSample(operation, accessToken);

		expectNoLeak(response, listPrivateValues());
		expect(await dumpPeopleRows()).toEqual(rowsBefore);
	});
});

describe("as another organisation's admin", () => {
	let accessToken: string;

	beforeAll(async () => {
		({ accessToken } = (await insertSampleData(server.dependencies)).admin);
	});

	function listOrganisationValues() {
		const { id, name, siteId, roleId } = data.organisation;
		const { cardId, fullName } = data.holder;
		return [
			...listPrivateValues(),
			id,
			name,
			siteId,
			roleId,
			cardId,
			fullName,
			data.accreditationId,
		];
	}

	it.each(privateOperations)("$operationId leaks and changes nothing", async (operation) => {
		const rowsBefore = await dumpRows(server, listOrganisationValues());

		const response = await sendSample(operation, accessToken);

		expect(response.status).toBeLessThan(500);
		expectNoLeak(response, listOrganisationValues());
		expect(await dumpRows(server, listOrganisationValues())).toEqual(rowsBefore);
	});

	it.each(privateOperations.filter(({ path }) => path.includes("{")))(
		"$operationId answers a real id as it does an unknown one",
		async (operation) => {
			const { request, ...realResponse } = await sendSample(operation, accessToken);
			const params = JSON.parse(JSON.stringify(request.params).replace(UUID, () => randomUUID()));

			const response = await sendRequest(
				server.url,
				operation,
				{ ...request, params },
				accessToken,
			);

			expect(realResponse.status).toBe(response.status);
			expect(realResponse.text.replace(UUID, "")).toBe(response.text.replace(UUID, ""));
		},
	);
});
