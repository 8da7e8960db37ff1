import { inspect } from "node:util";
import { expect, it } from "vitest";
import { insertSampleData } from "../sample-data.ts";
import { setUpTestServer } from "../test-server.ts";
import { listMutations } from "./generate-requests.ts";
import { operations, sendRequest } from "./operations.ts";
import { createSampleRequest } from "./sample-requests.ts";

const server = setUpTestServer();
const operationsWithInput = operations.filter(
	({ parameters, contentType }) => parameters.length > 0 || contentType,
);

async function prepareSample(operation) {
	const data = await insertSampleData(server.dependencies);
	const { admin, holder, applicant, organisation } = data;
	return {
		request: await createSampleRequest(operation, data, server),
		accessToken: admin.accessToken,
		knownIds: [holder.membershipId, applicant.membershipId, holder.photoId, organisation.siteId],
	};
}

it.each(operationsWithInput)(
	"$operationId answers no generated request with a 5xx",
	async (operation) => {
		let sample = await prepareSample(operation);
		const failures = [];

		for (const mutate of listMutations(operation, sample.knownIds)) {
			const send = () =>
				sendRequest(server.url, operation, mutate(sample.request), sample.accessToken);
			let response = await send();
			// An earlier request may have used up the sample's rows or limits.
			if ([401, 409, 429].includes(response.status)) {
				sample = await prepareSample(operation);
				response = await send();
			}
			if (response.status >= 500) failures.push(inspect(mutate(sample.request), { depth: 4 }));
		}

		expect(failures).toEqual([]);
	},
);
