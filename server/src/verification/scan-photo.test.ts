import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createScanFixture } from "../../test/scan-fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";

const server = setUpTestServer();

describe("GET /scans/:scanId/photo", () => {
	async function createPhotoFixture(cardColumns = {}) {
		const fixture = await createScanFixture(server, cardColumns);
		const scanId = randomUUID();
		await fixture.verify({ scanId });
		const getPhoto = (caller = fixture.verifier) => caller.client.get(`/scans/${scanId}/photo`);
		return { ...fixture, getPhoto };
	}

	it("returns the holder's photo to the scan's verifier", async () => {
		const { holder, getPhoto } = await createPhotoFixture();

		const { body } = await getPhoto();

		expect(body).toEqual((await holder.client.get(`/photos/${holder.photoId}`)).body);
	});

	it("returns 404 after two minutes", async () => {
		const { getPhoto } = await createPhotoFixture();
		server.clock.advance(120_001);

		expect((await getPhoto()).status).toBe(404);
	});

	it("returns 404 to another verifier", async () => {
		const { organisation, getPhoto } = await createPhotoFixture();

		expect((await getPhoto(await organisation.createVerifier())).status).toBe(404);
	});

	it("returns 404 for an invalid result", async () => {
		const { getPhoto } = await createPhotoFixture({ status: "suspended" });

		expect((await getPhoto()).status).toBe(404);
	});
});
