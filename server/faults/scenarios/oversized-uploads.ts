import assert from "node:assert/strict";
import sharp from "sharp";
import { sendRequest } from "../support/client.ts";
import type { ScenarioContext } from "../support/scenario.ts";
import { PROMPT_DURATION_MS } from "../support/settings.ts";
import { getMaxDurationMs } from "../support/timing.ts";

/** Over the largest limit, which is the 10 MiB of a roster. */
const OVERSIZED_BODY = Buffer.alloc(11 * 1024 * 1024, " ");

/** A valid JPEG under 1 MB that decodes to 300 MB. */
function createImageBomb(): Promise<Buffer> {
	const size = { width: 10_000, height: 10_000 };
	return sharp({ create: { ...size, channels: 3, background: "white" } })
		.jpeg()
		.toBuffer();
}

export async function sendOversizedUploads({ data }: ScenarioContext): Promise<string> {
	const photoPath = `/people/${data.holder.membershipId}/photos`;
	const uploads: [path: string, body: Buffer, contentType: string, expectedCode: string][] = [
		["/auth/login", OVERSIZED_BODY, "application/json", "payload_too_large"],
		["/verify", OVERSIZED_BODY, "application/json", "payload_too_large"],
		["/imports/preview", OVERSIZED_BODY, "text/csv", "payload_too_large"],
		[photoPath, OVERSIZED_BODY, "image/jpeg", "payload_too_large"],
		[photoPath, await createImageBomb(), "image/jpeg", "photo_invalid"],
	];

	const replies = [];
	for (const [path, body, contentType, expectedCode] of uploads) {
		const reply = await sendRequest(data.admin, path, body, contentType);
		assert.ok(
			reply.text.includes(expectedCode),
			`${path}: expected ${expectedCode}, got ${reply.text}`,
		);
		replies.push(reply);
	}

	const slowestMs = getMaxDurationMs(replies);
	assert.ok(slowestMs < PROMPT_DURATION_MS, `Refusing an upload took ${slowestMs} ms`);
	return `refused four 11 MiB bodies and an image bomb within ${slowestMs} ms`;
}
