import { hoursToMilliseconds } from "date-fns";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createJpeg, createTestOrganisation } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { purgeUnusedPhotosJob } from "./purge-job.ts";

const server = setUpTestServer();

async function uploadPhoto(bytes, contentType = "image/jpeg") {
	const organisation = await createTestOrganisation(server);
	const admin = await organisation.createAdmin();
	const holder = await organisation.createHolder();
	const response = await admin.client
		.post(`/people/${holder.membershipId}/photos`)
		.type(contentType)
		.send(bytes);
	return { admin, holder, response };
}

describe("POST /people/:id/photos", () => {
	it("stores the photo without its EXIF metadata", async () => {
		const jpegWithExif = await sharp(await createJpeg())
			.withExif({ IFD0: { Copyright: "Private" } })
			.toBuffer();
		const { admin, response } = await uploadPhoto(jpegWithExif);

		const stored = await admin.client.get(response.body.photoPath);

		const { width, exif } = await sharp(stored.body).metadata();
		expect({ width, exif }).toEqual({ width: 600, exif: undefined });
	});

	it.each([
		[
			"a PNG",
			async () =>
				sharp(await createJpeg())
					.png()
					.toBuffer(),
		],
		["a truncated JPEG", async () => (await createJpeg()).subarray(0, 900)],
		["a JPEG of another size", () => createJpeg({ width: 4000, height: 3000 })],
	])("returns photo_invalid for %s", async (_description, createBytes) => {
		const { response } = await uploadPhoto(await createBytes());

		expect(response.body).toMatchObject({ status: 422, code: "photo_invalid" });
	});

	it("returns 413 for a body over 1 MB", async () => {
		const { response } = await uploadPhoto(Buffer.alloc(1024 * 1024 + 1));

		expect(response.body).toMatchObject({ status: 413, code: "payload_too_large" });
	});

	it("returns 415 for another content type", async () => {
		const { response } = await uploadPhoto(await createJpeg(), "image/png");

		expect(response.body).toMatchObject({ status: 415, code: "unsupported_media_type" });
	});
});

describe("GET /photos/:id", () => {
	it("returns the holder's own photo", async () => {
		const holder = await (await createTestOrganisation(server)).createHolder();

		const response = await holder.client.get(`/photos/${holder.photoId}`);

		expect(response.body).toEqual(await createJpeg());
	});

	it("returns 404 to a verifier for another member's photo", async () => {
		const organisation = await createTestOrganisation(server);
		const holder = await organisation.createHolder();
		const verifier = await organisation.createVerifier();

		const response = await verifier.client.get(`/photos/${holder.photoId}`);

		expect(response.status).toBe(404);
	});
});

describe("purgeUnusedPhotosJob", () => {
	it("deletes only the photos that nothing references after a day", async () => {
		const { admin, holder, response } = await uploadPhoto(await createJpeg());
		server.clock.advance(hoursToMilliseconds(25));

		await runJob(server.dependencies, purgeUnusedPhotosJob);

		expect((await admin.client.get(response.body.photoPath)).status).toBe(404);
		expect((await admin.client.get(`/photos/${holder.photoId}`)).status).toBe(200);
	});
});
