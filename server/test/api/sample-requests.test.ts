import { describe, expect, it } from "vitest";
import { listAuditEntries } from "../fixtures.ts";
import { insertSampleData } from "../sample-data.ts";
import { setUpTestServer } from "../test-server.ts";
import { operations, sendRequest } from "./operations.ts";
import { createSampleRequest, SAMPLES_BY_ACCESS } from "./sample-requests.ts";

const server = setUpTestServer();

async function sendSample(operation, data) {
	const request = await createSampleRequest(operation, data, server);
	return sendRequest(server.url, operation, request, data.admin.accessToken);
}

describe("the sample requests", () => {
	it("cover every route of openapi.json, each under the access that it declares", () => {
		const sampledRoutes = Object.entries(SAMPLES_BY_ACCESS).flatMap(([access, samples]) =>
			Object.keys(samples).map((operationId) => `${operationId} ${access}`),
		);
		const declaredRoutes = operations.map(({ operationId, access }) => `${operationId} ${access}`);

		expect(sampledRoutes.sort()).toEqual(declaredRoutes.sort());
	});

	it.each(operations)("$operationId succeeds and may not be cached", async (operation) => {
		const response = await sendSample(operation, await insertSampleData(server.dependencies));

		expect(response.status, response.text).toBe(operation.successStatus);
		expect(response.headers.get("Cache-Control")).toBe("no-store");
	});
});

describe("an admin's write or export", () => {
	// A preview is a POST only because it uploads a file.
	const auditedOperations = operations.filter(({ access, method, operationId }) =>
		method === "get"
			? operationId.startsWith("export")
			: access === "admin" && operationId !== "previewImport",
	);

	it.each(auditedOperations)("$operationId leaves an audit entry", async (operation) => {
		const data = await insertSampleData(server.dependencies);
		const earlierEntries = await listAuditEntries(server, data.organisation.id);

		await sendSample(operation, data);

		const entries = await listAuditEntries(server, data.organisation.id);
		const newActorIds = entries.slice(earlierEntries.length).map(({ actorId }) => actorId);
		expect(new Set(newActorIds)).toEqual(new Set([data.admin.membershipId]));
	});
});
