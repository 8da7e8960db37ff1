import { execFileSync } from "node:child_process";
import { once } from "node:events";
import express from "express";
import { startTestApi } from "../../dev/testing/startTestApi";

/** Exports the preview and serves it at PREVIEW_URL. Returns a function that stops it. */
async function servePreview() {
	execFileSync("npx", ["expo", "export", "dev", "-p", "web"], {
		env: { ...process.env, EXPO_OFFLINE: "1" },
	});
	const server = express().use(express.static("dev/dist")).listen(0, "127.0.0.1");
	await once(server, "listening");
	process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
	return () => server.close();
}

/** With PREVIEW_URL set, the tests use that running preview instead of exporting one. */
export default async function setUpPlaywright() {
	const stopTestApi = await startTestApi();
	const stopPreview = process.env.PREVIEW_URL ? undefined : await servePreview();
	return () => Promise.all([stopTestApi(), stopPreview?.()]);
}
